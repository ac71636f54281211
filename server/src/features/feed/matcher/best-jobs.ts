import type { StateCode } from '@hjs/domain/catalog/states';
import { isTierBelow, tierOf } from '@hjs/domain/rules/brief';
import { boxAround, type Box } from '@hjs/domain/rules/distance';
import { coveredStates } from '@hjs/domain/rules/license';
import {
  homeOf,
  isRecent,
  isWithinCommute,
  refusesTravel,
  scoreTerms,
  type Preferences,
  type Terms,
} from '@hjs/domain/rules/match';
import { holds, overlaps } from './boxes';
import type { PackedJobs } from './job-group';
import type { JobIndex, Bucket } from './job-index';
import { Shortlist, type Excluded, type Picks } from './shortlist';

interface Search {
  preferences: Preferences;
  nowMs: number;
  /** Holds every place within the commute; null without a home. */
  reach: Box | null;
  shortlist: Shortlist;
}

interface TiersByAge {
  recent: number;
  old: number;
}

/** The four tiers that a job with given terms can be in. */
type Tiers = Record<'near' | 'far', TiersByAge>;

const tierFor = (preferences: Preferences, terms: Terms, near: boolean, recent: boolean) =>
  tierOf(preferences, terms, scoreTerms(preferences, terms, near, recent));

const tiersByAge = (preferences: Preferences, terms: Terms, near: boolean): TiersByAge => ({
  recent: tierFor(preferences, terms, near, true),
  old: tierFor(preferences, terms, near, false),
});

const rankIn = ({ recent, old }: TiersByAge, postedMs: number, nowMs: number) =>
  (isRecent(postedMs, nowMs) ? recent : old) + postedMs;

/** Reads newest first, and leaves once the best that an older job could rank cannot enter. */
function scanGroup(search: Search, { near, far }: Tiers, jobs: PackedJobs) {
  const { preferences, nowMs, reach, shortlist } = search;
  const { ids, facts } = jobs;
  const placeMatters = reach !== null && near.recent > far.recent && overlaps(reach, jobs.extent);
  const best = placeMatters ? near : far;

  for (let at = 0; at < facts.length; at += 3) {
    const postedMs = facts[at] ?? 0;
    const bound = rankIn(best, postedMs, nowMs);
    if (bound < shortlist.floor) return;
    const id = ids[at / 3] ?? '';
    if (!shortlist.admits(bound, id)) return;

    const lat = facts[at + 1] ?? 0;
    const lng = facts[at + 2] ?? 0;
    const isNear =
      placeMatters && holds(reach, lat, lng) && isWithinCommute(preferences, { lat, lng });
    const rank = isNear ? bound : rankIn(far, postedMs, nowMs);
    if (shortlist.admits(rank, id)) shortlist.add(rank, id);
  }
}

/** The part of a bucket that is in the user's specialties, or the rest of it. */
interface Section {
  bucket: Bucket;
  isOwn: boolean;
  terms: Terms;
  /** The highest tier that any of its jobs could be in. */
  ceiling: number;
}

function sectionsOf(buckets: Bucket[], { preferences, reach }: Search) {
  const sections: Section[] = [];
  // The rule tells specialties apart only as the user's or not, so one of each stands for all.
  for (const specialty of [preferences.specialties[0] ?? null, null]) {
    for (const bucket of buckets) {
      const terms = { specialty, shifts: bucket.shifts, jobType: bucket.jobType };
      if (refusesTravel(preferences, terms)) continue;
      const ceiling = tierFor(preferences, terms, reach !== null, true);
      if (ceiling > -Infinity) sections.push({ bucket, isOwn: specialty !== null, terms, ceiling });
    }
  }
  return sections.sort((one, other) => (one.ceiling < other.ceiling ? 1 : -1));
}

function scanState(search: Search, { bucket, isOwn }: Section, tiers: Tiers, state: StateCode) {
  const { specialties } = search.preferences;
  const groups = bucket.states.get(state);
  if (!groups) return;
  for (const specialty of isOwn ? specialties : groups.keys()) {
    if (!isOwn && specialty && specialties.includes(specialty)) continue;
    const group = groups.get(specialty);
    if (group) scanGroup(search, tiers, group.jobs);
  }
}

/** The same brief as `briefOf` gives for all jobs, without reading those that cannot enter it. */
export function bestJobs(
  index: JobIndex,
  preferences: Preferences,
  now: Date,
  excluded?: Excluded,
): Picks {
  const home = homeOf(preferences);
  const reach = home && boxAround(home, preferences.maxCommuteMiles);
  const shortlist = new Shortlist(excluded);
  const search: Search = { preferences, nowMs: now.getTime(), reach, shortlist };
  const [nearStates, farStates]: [StateCode[], StateCode[]] = [[], []];
  for (const state of coveredStates(preferences)) {
    (reach && index.mayHaveJobsIn(reach, state) ? nearStates : farStates).push(state);
  }

  for (const section of sectionsOf(index.bucketsOf(preferences.profession), search)) {
    if (isTierBelow(section.ceiling, shortlist.floor)) break;
    const tiers = {
      near: tiersByAge(preferences, section.terms, true),
      far: tiersByAge(preferences, section.terms, false),
    };
    for (const state of nearStates) scanState(search, section, tiers, state);
    if (isTierBelow(tiers.far.recent, shortlist.floor)) continue;
    for (const state of farStates) scanState(search, section, tiers, state);
  }
  return shortlist.picks();
}
