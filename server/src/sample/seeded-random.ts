/** The same numbers for the same seed (Mulberry32), for sample data and benchmarks. Never for secrets. */
export function seededRandom(seed: number) {
  let state = seed;

  /** From 0 up to, but not including, 1. */
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both ends included. */
  const int = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));

  function pick<Item>(items: readonly Item[]) {
    if (items.length === 0) throw new Error('There is nothing to pick from.');
    return items[int(0, items.length - 1)] as Item;
  }

  return { next, int, pick, chance: (probability: number) => next() < probability };
}

export type SeededRandom = ReturnType<typeof seededRandom>;
