import type { Seeker } from '@hjs/domain/rules/matches';
import { barredRecruiters } from '../../db/tables/moderation';
import { preferencesOf, type PreferencesRow } from '../profile/service';
import type { JobIndex } from './matcher/job-index';
import { LOOK_ALIKE_KEY } from './matcher/listing-rows';

const lookAlikeKeysIn = (table: string) => `
  select (select ${LOOK_ALIKE_KEY} from jobs where id = job_id)
  from ${table} where user_id = profiles.user_id and job_id is not null`;

/**
 * Selects a `CandidateRow` from `profiles`. Its names suit JSON too. An application counts
 * as dismissing its job also after it is deleted.
 */
export const CANDIDATE_COLUMNS = `
  profiles.user_id as "userId", profiles.match_version as "matchVersion", profession,
  license_states as "licenseStates", multistate_from as "multistateFrom", specialties, shifts,
  travel_pref as "travelPref", max_commute_miles as "maxCommuteMiles", home_lat as "homeLat",
  home_lng as "homeLng", brief_rules as "briefRules",
  array(
    ${lookAlikeKeysIn('hidden_jobs')} union all ${lookAlikeKeysIn('applications')}
  ) as dismissed,
  ${barredRecruiters('profiles.user_id')} as "barredRecruiters"`;

export interface CandidateRow extends PreferencesRow {
  userId: string;
  matchVersion: number;
  dismissed: string[];
  barredRecruiters: string[];
}

const NONE: ReadonlySet<never> = new Set();
const setOf = <Id>(ids: Id[]) => (ids.length === 0 ? NONE : new Set(ids));

export const seekerOf = (index: JobIndex, row: CandidateRow, asOf: Date): Seeker => ({
  preferences: preferencesOf(row),
  asOfMs: asOf.getTime(),
  dismissed: setOf(row.dismissed.flatMap((key) => index.lookAlikeIdOf(key) ?? [])),
  barredRecruiters: setOf(row.barredRecruiters),
});

export const withoutRules = (seeker: Seeker): Seeker => ({
  ...seeker,
  preferences: { ...seeker.preferences, briefRules: {} },
});
