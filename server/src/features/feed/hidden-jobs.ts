import type { Db } from '../../db/database';
import { readPage } from '../../db/paging';
import { shownJobs } from '../../db/tables/jobs';
import { notBarred } from '../../db/tables/moderation';
import { presentJob } from '../jobs/presenter';
import { LOOKS_LIKE } from './look-alikes';

const marksOn = (db: Db, userId: string, jobId: string) =>
  db('hiddenJobs')
    .where({ userId })
    .whereIn('jobId', db('jobs').whereRaw(LOOKS_LIKE, [jobId]).select('id'));

export const isHidden = async (db: Db, userId: string, jobId: string) =>
  (await marksOn(db, userId, jobId).first('jobId')) !== undefined;

export const unhideJob = (db: Db, userId: string, jobId: string) =>
  db.transaction(async (trx) => {
    if ((await marksOn(trx, userId, jobId).delete()) === 0) return;
    // A brief built while the job was hidden lacks it. Version 0 fits no profile, so it is rebuilt.
    await trx('briefs')
      .where({ userId })
      .whereRaw('? <> all(job_ids)', [jobId])
      .update({ matchVersion: 0 });
  });

export async function listHiddenJobs(db: Db, userId: string, page: number) {
  const hidden = shownJobs(db)
    .join('hiddenJobs', 'jobs.id', 'jobId')
    .where({ userId })
    .whereRaw(notBarred('?'), [userId])
    .orderByRaw('marked_at desc, job_id');
  const { items, ...paging } = await readPage(hidden, page);
  return { items: items.map(presentJob), ...paging };
}
