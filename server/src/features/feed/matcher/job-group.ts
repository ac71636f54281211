import { SHIFTS, type Shift } from '@hjs/domain/catalog/work';
import type { Box } from '@hjs/domain/rules/distance';
import { newestFirst, type Listing } from '@hjs/domain/rules/matches';
import { emptyBox, stretch } from './boxes';

export const FACTS_PER_JOB = 4;

/** Two lists of shifts have one in common when their bits do. */
export const shiftBits = (shifts: readonly Shift[]) =>
  shifts.reduce((bits, shift) => bits | (1 << SHIFTS.indexOf(shift)), 0);

/** A group's jobs, newest first, packed so that a scan reads memory in sequence. */
export interface PackedJobs {
  extent: Box;
  jobs: Listing[];
  /** For each job: when it was posted, its `shiftBits`, its latitude and its longitude. */
  facts: number[];
}

function pack(jobs: Listing[]) {
  const packed: PackedJobs = { extent: emptyBox(), jobs: jobs.sort(newestFirst), facts: [] };
  for (const job of jobs) {
    packed.facts.push(job.postedMs, shiftBits(job.shifts), job.lat, job.lng);
    stretch(packed.extent, job);
  }
  return packed;
}

/** Open jobs whose scores can differ only by shift, place and age. */
export class JobGroup {
  private readonly members = new Set<Listing>();
  private cached: PackedJobs | null = null;

  add(job: Listing) {
    this.members.add(job);
    this.cached = null;
  }

  remove(job: Listing) {
    this.members.delete(job);
    this.cached = null;
  }

  get packed() {
    return (this.cached ??= pack([...this.members]));
  }
}
