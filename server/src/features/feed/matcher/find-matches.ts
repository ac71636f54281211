/** What `matchesOf` and `nearbyOf` give for all jobs, without reading those that cannot count. */
import { STATES } from '@hjs/domain/catalog/states';
import { LIMITS } from '@hjs/domain/limits';
import { boxAround } from '@hjs/domain/rules/distance';
import { coveredStates } from '@hjs/domain/rules/license';
import { homeOf, type Preferences } from '@hjs/domain/rules/match';
import {
  inMatchOrder,
  nearbyOf,
  newestFirst,
  wantedBy,
  type Ranked,
  type Seeker,
} from '@hjs/domain/rules/matches';
import { overlaps } from './boxes';
import { Cursor, type Search } from './cursor';
import { shiftBits, stateNumber } from './job-group';
import { NATIONWIDE, type JobIndex, type Region } from './job-index';
import { matchingKinds, type Kind } from './kinds';

/** From this many states on, passing over the others' jobs is quicker than merging one's own. */
const MANY_STATES = 10;

function regionsFor(index: JobIndex, preferences: Preferences) {
  const regions = index.regionsOf(preferences.profession);
  const home = homeOf(preferences);
  const reach = home && boxAround(home, preferences.maxCommuteMiles);
  const covers = new Uint8Array(STATES.length + 1);
  const covered: Region[] = [];
  for (const state of coveredStates(preferences)) {
    covers[stateNumber(state)] = 1;
    const region = regions.get(state);
    if (region) covered.push(region);
  }
  const near = reach ? covered.filter(({ extent }) => overlaps(reach, extent)) : [];
  const nationwide = covered.length >= MANY_STATES && regions.get(NATIONWIDE);
  return { reach, covers, covered, near, anywhere: nationwide ? [nationwide] : covered };
}

function addCursors(cursors: Cursor[], search: Search, kind: Kind, region: Region) {
  const { specialties } = search.seeker.preferences;
  const groups = region[kind.side];
  for (const specialty of kind.isOwnSpecialty ? specialties : groups.keys()) {
    if (!kind.isOwnSpecialty && specialty && specialties.includes(specialty)) continue;
    const group = groups.get(specialty);
    const cursor = group && new Cursor(search, kind, group);
    if (cursor && cursor.postedMs > -Infinity) cursors.push(cursor);
  }
}

/** Each tier, best first, with cursors over its jobs. A tier is opened only once it is asked for. */
function* tiersOf(index: JobIndex, seeker: Seeker) {
  const { preferences } = seeker;
  const { reach, covers, near, anywhere } = regionsFor(index, preferences);
  const search = { seeker, reach, covers, shiftBits: shiftBits(preferences.shifts) };
  for (const [tier, kinds] of matchingKinds(preferences)) {
    const cursors: Cursor[] = [];
    for (const kind of kinds) {
      for (const region of kind.isNear ? near : anywhere) addCursors(cursors, search, kind, region);
    }
    if (cursors.length > 0) yield { tier, cursors };
  }
}

function comesBefore(one: Cursor, other: Cursor) {
  if (one.postedMs !== other.postedMs) return one.postedMs > other.postedMs;
  return one.job !== undefined && other.job !== undefined && newestFirst(one.job, other.job) < 0;
}

function newestOf(cursors: Cursor[]) {
  let newest: Cursor | undefined;
  for (const cursor of cursors) if (!newest || comesBefore(cursor, newest)) newest = cursor;
  return newest;
}

function* inRankOrder(index: JobIndex, seeker: Seeker): Iterable<Ranked> {
  const isWanted = wantedBy(seeker);
  for (const { tier, cursors } of tiersOf(index, seeker)) {
    for (let cursor = newestOf(cursors); cursor?.job; cursor = newestOf(cursors)) {
      if (isWanted(cursor.job)) yield { job: cursor.job, tier };
      cursor.advance();
    }
  }
}

/** The first matches, as many as a brief holds. */
export const bestMatches = (index: JobIndex, seeker: Seeker) =>
  inMatchOrder(inRankOrder(index, seeker), LIMITS.briefJobs);

/** Every job that matches, each look-alike among them, in no order. */
export function matchingJobs(index: JobIndex, seeker: Seeker) {
  const isWanted = wantedBy(seeker);
  const jobs: Ranked[] = [];
  for (const { tier, cursors } of tiersOf(index, seeker)) {
    for (const cursor of cursors) {
      while (cursor.job) {
        if (isWanted(cursor.job)) jobs.push({ job: cursor.job, tier });
        cursor.advance();
      }
    }
  }
  return jobs;
}

export function nearbyJobs(index: JobIndex, seeker: Seeker) {
  const groups = regionsFor(index, seeker.preferences).near.flatMap(({ travel, local }) => [
    travel.get(null),
    local.get(null),
  ]);
  return nearbyOf(
    seeker,
    groups.flatMap((group) => group?.jobs ?? []),
  );
}

/** Whether any job for the role is open in the user's states, whatever it scores. */
export const hasJobsFor = (index: JobIndex, { preferences, barredRecruiters }: Seeker) =>
  regionsFor(index, preferences)
    .covered.flatMap(({ travel, local }) => [...travel.values(), ...local.values()])
    .some(({ jobs }) => jobs.some((job) => !barredRecruiters.has(job.recruiterId)));
