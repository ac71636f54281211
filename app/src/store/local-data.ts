export type Clear = () => unknown;

const clears = new Set<Clear>();

/** Has `clear` run at sign-out, and before a different account signs in. */
export function registerLocalData(clear: Clear) {
  clears.add(clear);
}

export function registerFeatureData(features: readonly { clearLocalData?: Clear }[]) {
  for (const { clearLocalData: clear } of features) if (clear) registerLocalData(clear);
}

/** One store that fails to clear does not keep the others from it. */
export async function clearLocalData() {
  await Promise.allSettled([...clears].map(async (clear) => await clear()));
}
