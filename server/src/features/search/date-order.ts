import { newestFirst, type Dated } from '@hjs/domain/rules/matches';
import { TypedFastBitSet as BitSet } from 'typedfastbitset';

/** The order by date of an index's first `slotCount` slots. It never changes. */
export class DateOrder {
  private readonly placeOf: Uint32Array;

  constructor(
    private readonly slots = new Uint32Array(),
    readonly slotCount = 0,
  ) {
    this.placeOf = new Uint32Array(slotCount);
    for (let place = 0; place < slots.length; place++) this.placeOf[slots[place] as number] = place;
  }

  /** With the slots that `jobs` has gained, and without those that are no longer `open`. */
  updated(jobs: (Dated | undefined)[], open: BitSet) {
    const compare = (one: number, other: number) =>
      newestFirst(jobs[one] as Dated, jobs[other] as Dated);
    const kept = this.slots.filter((slot) => open.has(slot));
    const added = [];
    for (let slot = this.slotCount; slot < jobs.length; slot++) if (jobs[slot]) added.push(slot);

    const merged = new Uint32Array(kept.length + added.length);
    let from = 0;
    added.sort(compare).forEach((slot, at) => {
      let [low, high] = [from, kept.length];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (compare(kept[middle] as number, slot) < 0) low = middle + 1;
        else high = middle;
      }
      if (low > from) merged.set(kept.subarray(from, low), from + at);
      merged[low + at] = slot;
      from = low;
    });
    merged.set(kept.subarray(from), from + added.length);
    return new DateOrder(merged, jobs.length);
  }

  *sort(slots: BitSet) {
    const { placeOf } = this;
    const places = BitSet.fromWords(new Uint32Array(Math.ceil(this.slots.length / 32)));
    slots.forEach((slot) => places.add(placeOf[slot] as number));
    for (const place of places) yield this.slots[place] as number;
  }
}
