import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';
import { JOB_COLUMNS, type JobRow, type ShownJobRow } from '../../db/tables/jobs';
import { found } from '../../http/api-error';

type Reader = Pick<UserRow, 'id' | 'role'>;

/** Candidates read any job. A recruiter reads and changes only their own. */
const ownerFor = ({ id, role }: Reader) => (role === 'recruiter' ? { recruiterId: id } : {});

export const jobsVisibleTo = (db: Db, user: Reader) => db('jobs').where(ownerFor(user));

const findJob = prepared<
  { id: string; recruiterId?: string },
  ShownJobRow & Pick<JobRow, 'quotes'>
>(
  'job',
  `select ${JOB_COLUMNS}, quotes from jobs
   where id = :id and recruiter_id = coalesce(:recruiterId, recruiter_id)`,
);

export async function requireJob(db: Db, user: Reader, id: string) {
  const [row] = await findJob(db, { id, ...ownerFor(user) });
  return found(row, 'job');
}
