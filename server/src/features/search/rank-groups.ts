import type { TypedFastBitSet as BitSet } from 'typedfastbitset';
import type { Condition } from '../jobs/terms/conditions';
import { emptyLike } from './postings';
import type { SearchIndex } from './search-index';

/** A rank counts half tiers, up to this many. */
export const WORST_RANK = 79;

export interface Ranked {
  slots: BitSet;
  /** The same slots, split by their rank. */
  groups: Map<number, BitSet>;
}

/** The slots that meet the condition, each in the best tier that it reaches. */
function tiersOf(index: SearchIndex, among: BitSet, { anyOf, noneOf = [] }: Condition) {
  const left = among.clone();
  for (const term of noneOf) left.difference(index.having(left, { terms: [term] }));
  return anyOf
    .toSorted((one, other) => one.tier - other.tier)
    .flatMap((option) => {
      const slots = index.having(left, option);
      if (slots.isEmpty()) return [];
      left.difference(slots);
      return { cost: Math.round(2 * option.tier), slots };
    });
}

/** Those of `given` that meet every condition, each with its tiers added to its rank. */
export function meeting(index: SearchIndex, given: Ranked, conditions: Condition[]): Ranked {
  return conditions.reduce(({ groups: before, slots: among }, condition) => {
    const [groups, slots] = [new Map<number, BitSet>(), emptyLike(among)];
    for (const tier of tiersOf(index, among, condition)) {
      slots.union(tier.slots);
      for (const [rankBefore, group] of before) {
        if (!group.intersects(tier.slots)) continue;
        const rank = Math.min(WORST_RANK, rankBefore + tier.cost);
        const both = group.new_intersection(tier.slots);
        groups.set(rank, groups.get(rank)?.union(both) ?? both);
      }
    }
    return { groups, slots };
  }, given);
}
