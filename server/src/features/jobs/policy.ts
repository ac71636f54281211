import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { found } from '../../http/api-error';

/** Candidates read any job. A recruiter reads and changes only their own. */
export const jobsVisibleTo = (db: Db, user: Pick<UserRow, 'id' | 'role'>) =>
  db('jobs').where(user.role === 'recruiter' ? { recruiterId: user.id } : {});

export const requireJob = async (db: Db, user: Pick<UserRow, 'id' | 'role'>, id: string) =>
  found(await jobsVisibleTo(db, user).where({ id }).first(), 'job');
