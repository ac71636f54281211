/** Which jobs are a candidate's matches, and in what order. Every list and count follows from this. */
import type { Job } from '../schemas/job';
import { ruleFilter, type RuledJob } from './brief-rules';
import {
  exclusionOf,
  isRecent,
  isWithinCommute,
  scoreTerms,
  type Match,
  type Preferences,
  type Terms,
} from './match';

export const LOWEST_MATCH_SCORE = 50;

/** Among equal matches, this many of one employer come before the rest of any. */
const EMPLOYER_SHARE = 3;

/** All that matching reads of a job. Look-alikes have the same `lookAlikeId`. */
export interface Listing extends RuledJob, Pick<Job, 'id' | 'recruiterId'> {
  postedMs: number;
  lookAlikeId: number;
}

/** A candidate as matching sees them. */
export interface Seeker {
  preferences: Preferences;
  /** The moment by which recency is judged. */
  asOfMs: number;
  /** The `lookAlikeId` of each job that was hidden or applied to. */
  dismissed: ReadonlySet<number>;
  /** Blocked or suspended. */
  barredRecruiters: ReadonlySet<string>;
}

/** Gives the test of whether a job that is not excluded may be shown, whatever it scores. */
export function wantedBy({ preferences, dismissed, barredRecruiters }: Seeker) {
  const passesRules = ruleFilter(preferences);
  return (job: Listing) =>
    passesRules(job) &&
    (dismissed.size === 0 || !dismissed.has(job.lookAlikeId)) &&
    (barredRecruiters.size === 0 || !barredRecruiters.has(job.recruiterId));
}

export const scoreListing = ({ preferences, asOfMs }: Seeker, job: Listing) =>
  scoreTerms(preferences, job, isWithinCommute(preferences, job), isRecent(job.postedMs, asOfMs));

/**
 * The first keys of the order as one number, higher first: score; then, for "travel only", travel
 * jobs; then jobs that earned the distance points. It is 0 for a job that is no match.
 */
export function tierOf(preferences: Preferences, terms: Terms, { score, parts }: Match) {
  if (score < LOWEST_MATCH_SCORE) return 0;
  const wantedTravel = preferences.travelPref === 'travel_only' && terms.jobType === 'travel';
  return score * 4 + (wantedTravel ? 2 : 0) + (parts.distance > 0 ? 1 : 0);
}

export interface Ranked {
  job: Listing;
  tier: number;
}

export const scoreOf = ({ tier }: Ranked) => Math.floor(tier / 4);

export type Dated = Pick<Listing, 'id' | 'postedMs'>;

export const newestFirst = (one: Dated, other: Dated) =>
  other.postedMs - one.postedMs || Number(one.id > other.id) - Number(one.id < other.id);

export const byRank = (one: Ranked, other: Ranked) =>
  other.tier - one.tier || newestFirst(one.job, other.job);

/** The best ranked of each set of look-alikes, by `lookAlikeId`. */
export function bestOfLookAlikes(jobs: Iterable<Ranked>) {
  const best = new Map<number, Ranked>();
  for (const one of jobs) {
    const other = best.get(one.job.lookAlikeId);
    if (!other || byRank(one, other) < 0) best.set(one.job.lookAlikeId, one);
  }
  return best;
}

/**
 * Takes jobs sorted `byRank`, and gives the first `limit` matches: look-alikes as one, and each
 * tier spread across employers. It reads no further than it has to.
 */
export function inMatchOrder(ranked: Iterable<Ranked>, limit = Infinity) {
  const ordered: Ranked[] = [];
  const met = new Set<number>();
  let tier = { value: NaN, perEmployer: new Map<string, number>(), waiting: [] as Ranked[] };
  const endTier = () => {
    for (const one of tier.waiting) ordered.push(one);
  };

  for (const one of ranked) {
    const { lookAlikeId, employerKey } = one.job;
    if (met.has(lookAlikeId)) continue;
    met.add(lookAlikeId);
    if (one.tier !== tier.value) {
      endTier();
      tier = { value: one.tier, perEmployer: new Map(), waiting: [] };
    }
    const before = tier.perEmployer.get(employerKey) ?? 0;
    tier.perEmployer.set(employerKey, before + 1);
    (before < EMPLOYER_SHARE ? ordered : tier.waiting).push(one);
    if (ordered.length >= limit) break;
  }
  endTier();
  return ordered.slice(0, limit);
}

function rankAll(seeker: Seeker, jobs: readonly Listing[]): Ranked[] {
  const { preferences } = seeker;
  const isWanted = wantedBy(seeker);
  return jobs
    .filter((job) => exclusionOf(preferences, job) === null && isWanted(job))
    .map((job) => ({ job, tier: tierOf(preferences, job, scoreListing(seeker, job)) }))
    .sort(byRank);
}

/** The matches among these jobs, in order, found by scoring every one of them. */
export const matchesOf = (seeker: Seeker, jobs: readonly Listing[]) =>
  inMatchOrder(rankAll(seeker, jobs).filter(({ tier }) => tier > 0));

/** Jobs within the commute that are no match only because of what they leave unsaid. */
export function nearbyOf(seeker: Seeker, jobs: readonly Listing[]) {
  // Near home, either one would reach the lowest score if it were the user's.
  const unsaid = jobs.filter(
    (job) =>
      job.specialty === null && job.shifts.length === 0 && isWithinCommute(seeker.preferences, job),
  );
  return inMatchOrder(rankAll(seeker, unsaid)).map(({ job }) => job);
}
