import { LIMITS } from '../limits';
import { byRank, inMatchOrder, type Ranked } from './matches';

export const BRIEF_HOUR = 6;

/** A brief with fewer jobs than this comes with ways to widen it, and with nearby jobs. */
export const THIN_BRIEF_JOBS = 10;

/**
 * The brief as it is read. The jobs that it was built with keep their places for as long as they
 * match, so it is steady through the day; the best of the other matches take the free places.
 */
export function filledBrief(kept: readonly Ranked[], best: readonly Ranked[]) {
  const keptIds = new Set(kept.map(({ job }) => job.lookAlikeId));
  const others = best.filter(({ job }) => !keptIds.has(job.lookAlikeId));
  return inMatchOrder([...kept, ...others].slice(0, LIMITS.briefJobs).sort(byRank));
}
