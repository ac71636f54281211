import { compactStatesFor } from '@hjs/domain/catalog/compact';
import type { Preferences } from '@hjs/domain/rules/match';
import type { Seeker } from '@hjs/domain/rules/matches';
import { barredRecruiters } from '../../db/tables/moderation';
import type { ProfileRow } from '../../db/tables/profiles';
import { LOOK_ALIKE_ID } from './matcher/listing-rows';

const lookAlikeIdsIn = (table: string) => `
  select (select ${LOOK_ALIKE_ID} from jobs where id = job_id)
  from ${table} where user_id = profiles.user_id and job_id is not null`;

/**
 * Selects a `CandidateRow` from `profiles`. JSON arrays parse the quickest. An application counts
 * as dismissing its job also after it is deleted.
 */
export const CANDIDATE_COLUMNS = `
  profiles.user_id, profiles.match_version, profession, to_json(license_states) as license_states,
  multistate_from, to_json(specialties) as specialties, to_json(shifts) as shifts, travel_pref,
  max_commute_miles, home_lat, home_lng, brief_rules,
  to_json(array(
    ${lookAlikeIdsIn('hidden_jobs')} union all ${lookAlikeIdsIn('applications')}
  )) as dismissed,
  to_json(${barredRecruiters('profiles.user_id')}) as barred_recruiters`;

export interface CandidateRow
  extends Omit<Preferences, 'compactStates'>, Pick<ProfileRow, 'userId' | 'multistateFrom'> {
  matchVersion: number;
  dismissed: string[];
  barredRecruiters: string[];
}

const NONE: ReadonlySet<string> = new Set();
const setOf = (ids: string[]) => (ids.length === 0 ? NONE : new Set(ids));

export const seekerOf = (row: CandidateRow, asOf: Date): Seeker => ({
  preferences: {
    profession: row.profession,
    licenseStates: row.licenseStates,
    compactStates: compactStatesFor(row.profession, row.multistateFrom),
    specialties: row.specialties,
    shifts: row.shifts,
    travelPref: row.travelPref,
    maxCommuteMiles: row.maxCommuteMiles,
    homeLat: row.homeLat,
    homeLng: row.homeLng,
    briefRules: row.briefRules,
  },
  asOfMs: asOf.getTime(),
  dismissed: setOf(row.dismissed),
  barredRecruiters: setOf(row.barredRecruiters),
});

export const withoutRules = (seeker: Seeker): Seeker => ({
  ...seeker,
  preferences: { ...seeker.preferences, briefRules: {} },
});
