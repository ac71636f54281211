import type { Db } from '../../db/database';

export const isHidden = async (db: Db, userId: string, jobId: string) =>
  (await db('hiddenJobs').where({ userId, jobId }).first('jobId')) !== undefined;

export const unhideJob = (db: Db, userId: string, jobId: string) =>
  db.transaction(async (trx) => {
    if ((await trx('hiddenJobs').where({ userId, jobId }).delete()) === 0) return;
    // A brief built while the job was hidden lacks it. Version 0 fits no profile, so it is rebuilt.
    await trx('briefs')
      .where({ userId })
      .whereRaw('? <> all(job_ids)', [jobId])
      .update({ matchVersion: 0 });
  });
