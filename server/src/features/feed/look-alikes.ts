import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import type { UserRow } from '../../db/tables/accounts';
import { shownJobs } from '../../db/tables/jobs';
import { requireJob } from '../jobs/policy';
import { presentJob } from '../jobs/presenter';

/** The condition on `jobs` for the job whose id is bound, and its look-alikes, open or not. */
export const LOOKS_LIKE = `(look_alike_key, recruiter_id) =
  (select look_alike_key, recruiter_id from jobs where id = ?)`;

export async function listOtherOpenings(db: Db, user: UserRow, id: string, page: number) {
  await requireJob(db, user, id);
  const others = shownJobs(db)
    .whereRaw(LOOKS_LIKE, [id])
    .where({ status: 'open' })
    .whereNot({ id })
    .orderByRaw('posted_at desc, id');
  const { items, ...paging } = await readPage(others, page);
  return { items: items.map(presentJob), ...paging };
}
