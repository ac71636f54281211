import { compactStatesFor } from '@hjs/domain/catalog/compact';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';
import { barredRecruiters } from '../../db/tables/moderation';
import type { ProfileRow } from '../../db/tables/profiles';
import { found } from '../../http/api-error';
import { CANDIDATE_COLUMNS } from '../feed/candidates';

type Profile = Pick<
  ProfileRow,
  'profession' | 'licenseStates' | 'multistateFrom' | 'homeLat' | 'homeLng'
>;

const findSearcher = prepared<
  { id: string },
  Pick<UserRow, 'id' | 'role'> & { barred: string[]; profile: Profile | null }
>(
  'searcher',
  `select id, role, to_json(${barredRecruiters('users.id')}) as barred, (
     select json_build_object(
       'profession', profession, 'licenseStates', license_states, 'multistateFrom', multistate_from,
       'homeLat', home_lat, 'homeLng', home_lng
     ) from profiles where user_id = users.id
   ) as profile
   from users where id = :id`,
);

/** What a search needs to know of its user, who may have no profile. */
export async function loadSearcher(db: Db, userId: string) {
  const { profile, ...user } = found((await findSearcher(db, { id: userId }))[0], 'user');
  const { homeLat: lat = null, homeLng: lng = null } = profile ?? {};
  return {
    ...user,
    profession: profile?.profession ?? null,
    home: lat === null || lng === null ? null : { lat, lng },
    states: profile
      ? [...profile.licenseStates, ...compactStatesFor(profile.profession, profile.multistateFrom)]
      : [],
  };
}

export type Searcher = Awaited<ReturnType<typeof loadSearcher>>;

const findDismissed = prepared<{ userId: string }, { dismissed: string[] }>(
  'dismissed jobs',
  `select dismissed from (select ${CANDIDATE_COLUMNS} from profiles where user_id = :userId) as one`,
);

/** The `lookAlikeKey` of each job that the user has hidden or applied to. */
export const loadDismissed = async (db: Db, userId: string) =>
  new Set((await findDismissed(db, { userId }))[0]?.dismissed);
