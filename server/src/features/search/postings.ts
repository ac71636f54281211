import { TypedFastBitSet as BitSet } from 'typedfastbitset';

/** Up to this many slots take less room, and no more time, as a list than as a bit for every job. */
const LONGEST_LIST = 500;

/** An empty set that has room for the members of `other`. */
export const emptyLike = (other: BitSet) => BitSet.fromWords(new Uint32Array(other.words.length));

/** The slots of the jobs that have one term. */
export class Postings {
  private slots: number[] | BitSet = [];
  size = 0;

  add(slot: number) {
    if (++this.size === LONGEST_LIST) this.slots = new BitSet(this.slots);
    if (Array.isArray(this.slots)) this.slots.push(slot);
    else this.slots.add(slot);
  }

  /** A new set of those that are also in `among`. */
  within(among: BitSet) {
    if (!Array.isArray(this.slots)) return among.new_intersection(this.slots);
    const both = emptyLike(among);
    for (const slot of this.slots) if (among.has(slot)) both.add(slot);
    return both;
  }
}
