import { compactStatesFor } from '@hjs/domain/catalog/compact';
import type { Preferences } from '@hjs/domain/rules/match';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { barredRecruiters } from '../../db/tables/moderation';
import type { ProfileRow } from '../../db/tables/profiles';
import { profileRequired } from '../profile/service';
import type { JobIndex } from './matcher/job-index';

/** Selects, from `profiles`, what `preferencesOf` needs. JSON arrays parse the quickest. */
export const PREFERENCE_COLUMNS = `
  profiles.profession, to_json(license_states) as license_states, multistate_from,
  to_json(specialties) as specialties, to_json(shifts) as shifts, travel_pref,
  max_commute_miles, home_lat, home_lng`;

export type PreferenceRow = Omit<Preferences, 'compactStates'> & Pick<ProfileRow, 'multistateFrom'>;

export const preferencesOf = (row: PreferenceRow): Preferences => ({
  profession: row.profession,
  licenseStates: row.licenseStates,
  compactStates: compactStatesFor(row.profession, row.multistateFrom),
  specialties: row.specialties,
  shifts: row.shifts,
  travelPref: row.travelPref,
  maxCommuteMiles: row.maxCommuteMiles,
  homeLat: row.homeLat,
  homeLng: row.homeLng,
});

/** The jobs that a row of `profiles` has hidden or applied to; a deleted application counts. */
export const EXCLUDED_JOBS = `
  select job_id from hidden_jobs where user_id = profiles.user_id
  union all
  select job_id from applications where user_id = profiles.user_id and job_id is not null`;

export const CANDIDATE_COLUMNS = `
  profiles.user_id, profiles.match_version, ${PREFERENCE_COLUMNS},
  to_json(array(${EXCLUDED_JOBS})) as excluded_ids,
  to_json(${barredRecruiters('profiles.user_id')}) as barred_recruiter_ids`;

export interface CandidateRow extends PreferenceRow {
  userId: string;
  matchVersion: number;
  excludedIds: string[];
  barredRecruiterIds: string[];
}

/** The jobs that may not enter this candidate's brief, if there are any. */
export function excludedOf(index: JobIndex, { excludedIds, barredRecruiterIds }: CandidateRow) {
  if (excludedIds.length + barredRecruiterIds.length === 0) return undefined;
  const [jobs, recruiters] = [new Set(excludedIds), new Set(barredRecruiterIds)];
  return { has: (jobId: string) => jobs.has(jobId) || recruiters.has(index.recruiterOf(jobId)) };
}

const findCandidate = prepared<{ userId: string }, CandidateRow>(
  'candidate',
  `select ${CANDIDATE_COLUMNS} from profiles where user_id = :userId`,
);

export async function requireCandidate(db: Db, userId: string) {
  const [candidate] = await findCandidate(db, { userId });
  if (!candidate) throw profileRequired();
  return candidate;
}
