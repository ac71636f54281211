import { mustBeNear } from '@hjs/domain/rules/brief-rules';
import {
  ignoresDistance,
  refusesTravel,
  scoreTerms,
  type Preferences,
  type Terms,
} from '@hjs/domain/rules/match';
import { tierOf } from '@hjs/domain/rules/matches';
import type { Fit } from './cursor';
import { entryOf } from './job-index';

/** All the jobs that the score cannot tell apart. */
export interface Kind extends Fit {
  side: 'travel' | 'local';
  isOwnSpecialty: boolean;
}

const BOTH = [true, false];

const hidesTravel = ({ briefRules }: Preferences) =>
  briefRules.hiddenJobTypes?.includes('travel') ?? false;

function placesFor(preferences: Preferences, terms: Terms) {
  if (refusesTravel(preferences, terms)) return [];
  if (ignoresDistance(preferences, terms)) return hidesTravel(preferences) ? [] : [null];
  return mustBeNear(preferences, terms) ? [true] : BOTH;
}

/** The scoring rule is asked about an example of each kind. */
function listKinds(preferences: Preferences) {
  const tiers = new Map<number, Kind[]>();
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
            const kind = { side, isOwnSpecialty, isOnShift, isNear, isRecent };
            if (tier > 0) entryOf(tiers, tier, () => []).push(kind);
          }
        }
      }
    }
  }
  return [...tiers].sort(([one], [other]) => other - one);
}

const known = new Map<string, [tier: number, Kind[]][]>();

/** The kinds of job that match, by tier, best first. Only these few preferences change them. */
export function matchingKinds(preferences: Preferences) {
  const staysNear = mustBeNear(preferences, { jobType: 'staff' });
  const key = `${preferences.travelPref} ${String(staysNear)} ${String(hidesTravel(preferences))}`;
  return entryOf(known, key, () => listKinds(preferences));
}
