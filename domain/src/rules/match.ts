import type { Job } from '../schemas/job';
import type { Profile } from '../schemas/profile';
import { HOUR_MS } from './calendar';
import { milesBetween, type Point } from './distance';
import { coversState } from './license';

/** Each part is earned in full or not at all. */
export const POINTS = { specialty: 40, shift: 25, distance: 25, recency: 10 } as const;
export const RECENT_HOURS = 72;

export type MatchPart = keyof typeof POINTS;
export type MatchParts = Record<MatchPart, number>;

export interface Match {
  score: number;
  parts: MatchParts;
}

/** The part of a profile that decides what matches. */
export type Preferences = Pick<
  Profile,
  | 'profession'
  | 'licenseStates'
  | 'compactStates'
  | 'specialties'
  | 'shifts'
  | 'travelPref'
  | 'maxCommuteMiles'
  | 'homeLat'
  | 'homeLng'
  | 'briefRules'
>;

/** What a job offers, apart from where it is and when it was posted. */
export type Terms = Pick<Job, 'specialty' | 'shifts' | 'jobType'>;

export type MatchableJob = Terms &
  Point &
  Pick<Job, 'profession' | 'licenseStateRequired' | 'status'>;

export type Exclusion = 'closed' | 'profession' | 'license' | 'travel';

export const homeOf = ({ homeLat, homeLng }: Preferences): Point | null =>
  homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };

export function milesFromHome(preferences: Preferences, place: Point) {
  const home = homeOf(preferences);
  return home && milesBetween(home, place);
}

export const isWithinCommute = (preferences: Preferences, place: Point) =>
  (milesFromHome(preferences, place) ?? Infinity) <= preferences.maxCommuteMiles;

export const isRecent = (postedMs: number, nowMs: number) =>
  nowMs - postedMs <= RECENT_HOURS * HOUR_MS;

export const refusesTravel = ({ travelPref }: Preferences, { jobType }: Terms) =>
  jobType === 'travel' && travelPref === 'local_only';

/** A travel job for someone who travels: how far away it is does not matter. */
export const ignoresDistance = ({ travelPref }: Preferences, { jobType }: Terms) =>
  jobType === 'travel' && travelPref !== 'local_only';

/** "Travel only" excludes nothing, but other job types are labeled. */
export const isOutsideTravelPref = ({ travelPref }: Preferences, { jobType }: Terms) =>
  travelPref === 'travel_only' && jobType !== 'travel';

/**
 * The scoring rule. Place and age come in as facts, so that an index can ask it for the best
 * that a whole group of jobs could earn.
 */
export function scoreTerms(
  preferences: Preferences,
  terms: Terms,
  near: boolean,
  recent: boolean,
): Match {
  const { specialties, shifts } = preferences;
  const parts = {
    specialty: terms.specialty && specialties.includes(terms.specialty) ? POINTS.specialty : 0,
    shift: terms.shifts.some((shift) => shifts.includes(shift)) ? POINTS.shift : 0,
    distance: near || ignoresDistance(preferences, terms) ? POINTS.distance : 0,
    recency: recent ? POINTS.recency : 0,
  };
  return { score: parts.specialty + parts.shift + parts.distance + parts.recency, parts };
}

/** Why a job gets no score at all, or null when it gets one. */
export function exclusionOf(preferences: Preferences, job: MatchableJob): Exclusion | null {
  if (job.status !== 'open') return 'closed';
  if (job.profession !== preferences.profession) return 'profession';
  if (!coversState(preferences, job.licenseStateRequired)) return 'license';
  return refusesTravel(preferences, job) ? 'travel' : null;
}

/** The job's score at a moment, or null when it is excluded. */
export function matchJob(
  preferences: Preferences,
  job: MatchableJob & Pick<Job, 'postedAt'>,
  now: Date,
): Match | null {
  if (exclusionOf(preferences, job) !== null) return null;
  const recent = isRecent(Date.parse(job.postedAt), now.getTime());
  return scoreTerms(preferences, job, isWithinCommute(preferences, job), recent);
}
