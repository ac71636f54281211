import { STATES, type StateCode } from '@hjs/domain/catalog/states';
import { SHIFTS, type Shift } from '@hjs/domain/catalog/work';
import { newestFirst, type Listing } from '@hjs/domain/rules/matches';

export const FACTS_PER_JOB = 4;

const STATE_NUMBERS = new Map(STATES.map((state, number) => [state, number]));

export const stateNumber = (state: StateCode) => STATE_NUMBERS.get(state) ?? STATES.length;

/** Two lists of shifts have one in common when their bits do. */
export const shiftBits = (shifts: readonly Shift[]) =>
  shifts.reduce((bits, shift) => bits | (1 << SHIFTS.indexOf(shift)), 0);

/** One number holds a job's `shiftBits`, and above them the number of its required state. */
export const STATE_SHIFT = SHIFTS.length;

const factsOf = (job: Listing) => [
  job.postedMs,
  (stateNumber(job.licenseStateRequired) << STATE_SHIFT) | shiftBits(job.shifts),
  job.lat,
  job.lng,
];

/** Open jobs whose scores can differ only by shift, place and age. */
export class JobGroup {
  /** Newest first, once `facts` has been read. */
  readonly jobs: Listing[] = [];
  private packed: number[] | null = null;

  /**
   * For each job: when it was posted, its state and shifts, its latitude and its longitude, so that
   * a scan reads memory in sequence. A load only appends jobs, and the first read sorts them.
   */
  get facts() {
    if (!this.packed) {
      this.packed = [];
      for (const job of this.jobs.sort(newestFirst)) this.packed.push(...factsOf(job));
    }
    return this.packed;
  }

  add(job: Listing) {
    const at = this.packed ? this.placeOf(job) : this.jobs.length;
    this.packed?.splice(at * FACTS_PER_JOB, 0, ...factsOf(job));
    if (at === this.jobs.length) this.jobs.push(job);
    else this.jobs.splice(at, 0, job);
  }

  remove(job: Listing) {
    const { facts } = this;
    const at = this.placeOf(job);
    facts.splice(at * FACTS_PER_JOB, FACTS_PER_JOB);
    this.jobs.splice(at, 1);
  }

  /** The first place whose job does not come before this one. */
  private placeOf(job: Listing) {
    let [low, high] = [0, this.jobs.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (newestFirst(this.jobs[middle] ?? job, job) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
