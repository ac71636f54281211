import type { Condition, Option } from '../jobs/terms/conditions';
import type { SearchIndex } from './search-index';

/** A rank counts half tiers, up to this many. */
export const WORST_RANK = 79;

const UNSURE = WORST_RANK + 1;
const OUT = 2 * UNSURE;

// These loops pass over every job for each search, and `for…of` is several times slower in them.

/** Per slot: how many of the conditions it met before it failed one, and its rank so far. */
class Tally {
  readonly met: Uint8Array;
  readonly ranks: Uint8Array;
  asked = 0;

  constructor(private readonly index: SearchIndex) {
    this.met = new Uint8Array(index.jobs.length);
    this.ranks = new Uint8Array(index.jobs.length);
  }

  ask({ anyOf, noneOf = [] }: Condition) {
    for (const option of [...anyOf].sort((one, other) => one.tier - other.tier)) this.offer(option);
    for (const term of noneOf) {
      for (const slot of this.index.slotsWith([term])) {
        this.met[slot] = Math.min(this.met[slot] as number, this.asked);
      }
    }
    this.asked++;
  }

  private offer({ tier, terms, area }: Option) {
    const { met, ranks, asked } = this;
    const slots = this.index.slotsWith(terms);
    const isInside = area && this.index.areaTest(area);
    const cost = Math.round(2 * tier);
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] as number;
      if (met[slot] !== asked || (isInside && !isInside(slot))) continue;
      met[slot] = asked + 1;
      ranks[slot] = Math.min(WORST_RANK, (ranks[slot] as number) + cost);
    }
  }
}

/** A counting sort, which keeps the order of equals. Slots whose key is `OUT` are left out. */
function sortByKey(slots: Uint32Array, keys: Uint8Array) {
  const starts = new Uint32Array(OUT + 1);
  const kept = new Uint32Array(slots.length);
  let size = 0;
  for (let at = 0; at < slots.length; at++) {
    const slot = slots[at] as number;
    const key = keys[slot] as number;
    if (key === OUT) continue;
    kept[size++] = slot;
    (starts[key + 1] as number)++;
  }
  for (let key = 1; key <= OUT; key++) (starts[key] as number) += starts[key - 1] as number;

  const firstUnsure = starts[UNSURE];
  const sorted = new Uint32Array(size);
  for (let at = 0; at < size; at++) {
    const slot = kept[at] as number;
    sorted[(starts[keys[slot] as number] as number)++] = slot;
  }
  return { sure: sorted.subarray(0, firstUnsure), unsure: sorted.subarray(firstUnsure) };
}

/**
 * The slots whose terms meet every condition, and those that are `unsure`: they miss only
 * conditions that their text may meet. Each list is by rank, and newest first within a rank.
 */
export function tallyConditions(index: SearchIndex, conditions: Condition[]) {
  const tally = new Tally(index);
  for (const condition of conditions) if (!condition.words) tally.ask(condition);
  const required = tally.asked;
  const keys = tally.ranks.slice();
  for (const condition of conditions) if (condition.words) tally.ask(condition);

  const { met, ranks, asked } = tally;
  for (let slot = 0; slot < keys.length; slot++) {
    const count = met[slot] as number;
    if (count === asked) keys[slot] = ranks[slot] as number;
    else keys[slot] = count < required ? OUT : UNSURE + (keys[slot] as number);
  }
  return {
    ...sortByKey(index.newestFirst(), keys),
    rankOf: (slot: number) => (keys[slot] as number) % UNSURE,
  };
}
