import { LIMITS } from '../limits';
import { matchJob, type Match, type MatchableJob, type Preferences, type Terms } from './match';

export const BRIEF_HOUR = 6;
export const LOWEST_BRIEF_SCORE = 50;

/** A brief with fewer jobs than this comes with ways to widen it. */
export const THIN_BRIEF_JOBS = 10;

/** Room for every posting time, in milliseconds, below one step of the other keys. */
const TIER_MS = 2 ** 44;

/**
 * The order of a brief as one number, higher first: score; then, for "travel only", travel jobs;
 * then jobs that earned the distance points. Adding a job's posting time gives its rank.
 * Below the lowest score it is -Infinity.
 */
export function tierOf(preferences: Preferences, terms: Terms, { score, parts }: Match) {
  if (score < LOWEST_BRIEF_SCORE) return -Infinity;
  const wantedTravel = preferences.travelPref === 'travel_only' && terms.jobType === 'travel';
  return (score * 4 + (wantedTravel ? 2 : 0) + (parts.distance > 0 ? 1 : 0)) * TIER_MS;
}

export const scoreOfRank = (rank: number) => Math.floor(Math.round(rank / TIER_MS) / 4);

/** No job of this tier reaches the rank, whenever it was posted. */
export const isTierBelow = (tier: number, rank: number) => tier + TIER_MS / 2 < rank;

/** Equal ranks go by id. */
export const outranks = (rank: number, id: string, otherRank: number, otherId: string) =>
  rank > otherRank || (rank === otherRank && id < otherId);

/** The brief that these jobs give, found by scoring every one of them. */
export function briefOf<Job extends MatchableJob & { id: string }>(
  preferences: Preferences,
  jobs: readonly Job[],
  now: Date,
): (Match & { job: Job })[] {
  const ranked = [];
  for (const job of jobs) {
    const match = matchJob(preferences, job, now);
    if (!match) continue;
    const rank = tierOf(preferences, job, match) + Date.parse(job.postedAt);
    if (rank > -Infinity) ranked.push({ job, match, rank });
  }
  return ranked
    .sort((one, other) => (outranks(one.rank, one.job.id, other.rank, other.job.id) ? -1 : 1))
    .slice(0, LIMITS.briefJobs)
    .map(({ job, match }) => ({ job, score: match.score, parts: match.parts }));
}
