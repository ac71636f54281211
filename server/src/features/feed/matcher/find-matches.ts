/** What `matchesOf` and `nearbyOf` give for all jobs, without reading those that cannot count. */
import { LIMITS } from '@hjs/domain/limits';
import { mustBeNear } from '@hjs/domain/rules/brief-rules';
import { boxAround } from '@hjs/domain/rules/distance';
import { coveredStates } from '@hjs/domain/rules/license';
import {
  homeOf,
  ignoresDistance,
  refusesTravel,
  scoreTerms,
  type Preferences,
  type Terms,
} from '@hjs/domain/rules/match';
import {
  inMatchOrder,
  nearbyOf,
  newestFirst,
  tierOf,
  wantedBy,
  type Ranked,
  type Seeker,
} from '@hjs/domain/rules/matches';
import { overlaps } from './boxes';
import { Cursor, type Fit, type Search } from './cursor';
import { shiftBits } from './job-group';
import type { JobIndex, StateJobs } from './job-index';

/** All the jobs that the score cannot tell apart. */
interface Kind extends Fit {
  side: 'travel' | 'local';
  isOwnSpecialty: boolean;
  tier: number;
}

const BOTH = [true, false];

function placesFor(preferences: Preferences, terms: Terms) {
  if (refusesTravel(preferences, terms)) return [];
  if (ignoresDistance(preferences, terms)) return [null];
  return mustBeNear(preferences, terms) ? [true] : BOTH;
}

/** The kinds of job that match, best first. The scoring rule is asked about an example of each. */
function matchingKinds(preferences: Preferences) {
  const kinds: Kind[] = [];
  for (const side of ['travel', 'local'] as const) {
    for (const isOwnSpecialty of BOTH) {
      for (const isOnShift of BOTH) {
        const terms: Terms = {
          jobType: side === 'travel' ? side : 'staff',
          specialty: isOwnSpecialty ? (preferences.specialties[0] ?? null) : null,
          shifts: isOnShift ? preferences.shifts : [],
        };
        for (const isNear of placesFor(preferences, terms)) {
          for (const isRecent of BOTH) {
            const match = scoreTerms(preferences, terms, isNear === true, isRecent);
            const tier = tierOf(preferences, terms, match);
            if (tier > 0) kinds.push({ side, isOwnSpecialty, isOnShift, isNear, isRecent, tier });
          }
        }
      }
    }
  }
  return kinds.sort((one, other) => other.tier - one.tier);
}

function statesFor(index: JobIndex, preferences: Preferences) {
  const states = index.statesOf(preferences.profession);
  const home = homeOf(preferences);
  const reach = home && boxAround(home, preferences.maxCommuteMiles);
  const covered = coveredStates(preferences)
    .map((state) => states.get(state))
    .filter((jobs) => jobs !== undefined);
  const near = reach ? covered.filter(({ extent }) => overlaps(reach, extent)) : [];
  return { reach, covered, near };
}

function addCursors(cursors: Cursor[], search: Search, kind: Kind, state: StateJobs) {
  const { specialties } = search.seeker.preferences;
  const groups = state[kind.side];
  for (const specialty of kind.isOwnSpecialty ? specialties : groups.keys()) {
    if (!kind.isOwnSpecialty && specialty && specialties.includes(specialty)) continue;
    const group = groups.get(specialty);
    const cursor = group && new Cursor(search, kind, group.packed);
    if (cursor?.job) cursors.push(cursor);
  }
}

/** Each tier, best first, with cursors over its jobs. A tier is opened only once it is asked for. */
function* tiersOf(index: JobIndex, seeker: Seeker) {
  const { preferences } = seeker;
  const { reach, covered, near } = statesFor(index, preferences);
  const isWanted = wantedBy(seeker);
  const search = { seeker, reach, isWanted, shiftBits: shiftBits(preferences.shifts) };
  const kinds = matchingKinds(preferences);
  let cursors: Cursor[] = [];
  for (const [at, kind] of kinds.entries()) {
    for (const state of kind.isNear ? near : covered) addCursors(cursors, search, kind, state);
    if (kinds[at + 1]?.tier === kind.tier) continue;
    yield { tier: kind.tier, cursors };
    cursors = [];
  }
}

function newestOf(cursors: Cursor[]) {
  let newest: Cursor | undefined;
  for (const cursor of cursors) {
    if (!cursor.job || (newest && cursor.postedMs < newest.postedMs)) continue;
    const isNewer =
      !newest?.job || cursor.postedMs > newest.postedMs || newestFirst(cursor.job, newest.job) < 0;
    if (isNewer) newest = cursor;
  }
  return newest;
}

function* inRankOrder(index: JobIndex, seeker: Seeker): Iterable<Ranked> {
  for (const { tier, cursors } of tiersOf(index, seeker)) {
    for (let cursor = newestOf(cursors); cursor?.job; cursor = newestOf(cursors)) {
      yield { job: cursor.job, tier };
      cursor.advance();
    }
  }
}

/** The first matches, as many as a brief holds. */
export const bestMatches = (index: JobIndex, seeker: Seeker) =>
  inMatchOrder(inRankOrder(index, seeker), LIMITS.briefJobs);

/** Every job that matches, each look-alike among them, in no order. */
export function matchingJobs(index: JobIndex, seeker: Seeker) {
  const jobs: Ranked[] = [];
  for (const { tier, cursors } of tiersOf(index, seeker)) {
    for (const cursor of cursors) {
      for (; cursor.job; cursor.advance()) jobs.push({ job: cursor.job, tier });
    }
  }
  return jobs;
}

export function nearbyJobs(index: JobIndex, seeker: Seeker) {
  const groups = statesFor(index, seeker.preferences).near.flatMap(({ travel, local }) => [
    travel.get(null),
    local.get(null),
  ]);
  return nearbyOf(
    seeker,
    groups.flatMap((group) => group?.packed.jobs ?? []),
  );
}

/** Whether any job for the role is open in the user's states, whatever it scores. */
export const hasJobsFor = (index: JobIndex, { preferences, barredRecruiters }: Seeker) =>
  statesFor(index, preferences)
    .covered.flatMap(({ travel, local }) => [...travel.values(), ...local.values()])
    .some(({ packed }) => packed.jobs.some((job) => !barredRecruiters.has(job.recruiterId)));
