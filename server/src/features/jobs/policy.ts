import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';
import { JOB_COLUMNS, type JobRow, type ShownJobRow } from '../../db/tables/jobs';
import { notBarred } from '../../db/tables/moderation';
import { found } from '../../http/api-error';

type Reader = Pick<UserRow, 'id' | 'role'>;

/** A recruiter reads and changes only their own jobs. A candidate reads any that is not barred. */
const IS_VISIBLE = `case when :isRecruiter then recruiter_id = :userId else ${notBarred(':userId')} end`;

const bindingsOf = ({ id, role }: Reader) => ({ userId: id, isRecruiter: role === 'recruiter' });

export const jobsVisibleTo = (db: Db, user: Reader) =>
  db('jobs').whereRaw(IS_VISIBLE, bindingsOf(user));

const findJob = prepared<
  { id: string } & ReturnType<typeof bindingsOf>,
  ShownJobRow & Pick<JobRow, 'quotes'> & { isViewed: boolean }
>(
  'job',
  `select ${JOB_COLUMNS}, quotes, exists (
     select from seen_jobs where user_id = :userId and job_id = :id and viewed_at is not null
   ) as is_viewed
   from jobs where id = :id and ${IS_VISIBLE}`,
);

export async function requireJob(db: Db, user: Reader, id: string) {
  const [row] = await findJob(db, { id, ...bindingsOf(user) });
  return found(row, 'job');
}
