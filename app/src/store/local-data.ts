type Clear = () => unknown;

const clears = new Set<Clear>();

/** Has each of them run at sign-out, and before a different account signs in. */
export function registerLocalData(...added: Clear[]) {
  for (const clear of added) clears.add(clear);
}

/** One store that fails to clear does not keep the others from it. */
export async function clearLocalData() {
  await Promise.allSettled([...clears].map(async (clear) => await clear()));
}
