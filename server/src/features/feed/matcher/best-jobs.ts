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
import type { Columns } from './job-group';
import type { JobIndex } from './job-index';
import { Shortlist, type Picks } from './shortlist';

interface Search {
  preferences: Preferences;
  nowMs: number;
  /** Holds every place within the commute; null without a home. */
  reach: Box | null;
  shortlist: Shortlist;
}

/** The four tiers that a job with given terms can be in. */
interface Tiers {
  nearRecent: number;
  nearOld: number;
  farRecent: number;
  farOld: number;
}

const tierFor = (preferences: Preferences, terms: Terms, near: boolean, recent: boolean) =>
  tierOf(preferences, terms, scoreTerms(preferences, terms, near, recent));

const tiersFor = (preferences: Preferences, terms: Terms): Tiers => ({
  nearRecent: tierFor(preferences, terms, true, true),
  nearOld: tierFor(preferences, terms, true, false),
  farRecent: tierFor(preferences, terms, false, true),
  farOld: tierFor(preferences, terms, false, false),
});

const nearRank = (tiers: Tiers, postedMs: number, nowMs: number) =>
  (isRecent(postedMs, nowMs) ? tiers.nearRecent : tiers.nearOld) + postedMs;

const farRank = (tiers: Tiers, postedMs: number, nowMs: number) =>
  (isRecent(postedMs, nowMs) ? tiers.farRecent : tiers.farOld) + postedMs;

const overlaps = (one: Box, other: Box) =>
  one.south <= other.north &&
  one.north >= other.south &&
  one.west <= other.east &&
  one.east >= other.west;

const holds = ({ south, north, west, east }: Box, lat: number, lng: number) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

/** Reads newest first, and leaves once the best that an older job could rank cannot enter. */
function scanGroup({ preferences, nowMs, reach, shortlist }: Search, tiers: Tiers, jobs: Columns) {
  const placeMatters = reach && tiers.nearRecent > tiers.farRecent && overlaps(reach, jobs);
  const bestRank = placeMatters ? nearRank : farRank;
  if (bestRank(tiers, jobs.newestMs, nowMs) < shortlist.floor) return;

  for (let at = 0; at < jobs.ids.length; at++) {
    const postedMs = jobs.postedMs[at] ?? 0;
    let rank = farRank(tiers, postedMs, nowMs);
    if (placeMatters) {
      const rankIfNear = nearRank(tiers, postedMs, nowMs);
      if (rankIfNear < shortlist.floor) return;
      const lat = jobs.lats[at] ?? 0;
      const lng = jobs.lngs[at] ?? 0;
      if (holds(reach, lat, lng) && isWithinCommute(preferences, { lat, lng })) rank = rankIfNear;
    }
    if (rank >= shortlist.floor) shortlist.offer(rank, jobs.ids[at] ?? '');
    else if (!placeMatters) return;
  }
}

/** The same brief as `briefOf` gives for all jobs, without reading those that cannot enter it. */
export function bestJobs(
  index: JobIndex,
  preferences: Preferences,
  now: Date,
  excluded?: ReadonlySet<string>,
): Picks {
  const home = homeOf(preferences);
  const nowMs = now.getTime();
  const shortlist = new Shortlist(excluded);
  const reach = home && boxAround(home, preferences.maxCommuteMiles);
  const search = { preferences, nowMs, reach, shortlist };

  const promising = [];
  for (const shelf of index.shelvesOf(preferences.profession)) {
    if (refusesTravel(preferences, shelf.terms)) continue;
    const ceiling = tierFor(preferences, shelf.terms, home !== null, true);
    if (ceiling > -Infinity) promising.push({ shelf, ceiling });
  }
  promising.sort((one, other) => other.ceiling - one.ceiling);

  const states = coveredStates(preferences);
  for (const { shelf, ceiling } of promising) {
    if (isTierBelow(ceiling, shortlist.floor)) break;
    const tiers = tiersFor(preferences, shelf.terms);
    for (const state of states) {
      const group = shelf.groups.get(state);
      if (group) scanGroup(search, tiers, group.columns);
    }
  }
  return shortlist.picks();
}
