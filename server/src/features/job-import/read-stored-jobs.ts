import { READER_VERSION } from '@hjs/domain/reader/version';
import type { Db } from '../../db/database';
import { keepLogShort } from '../../db/embedded/maintenance';
import { FIRST_ID } from '../../db/paging';
import { yieldToRequests } from '../../db/yield-to-requests';
import type { DueWork } from '../../scheduler/due-work';
import { SEARCH_TERMS_VERSION } from '../jobs/terms/job-terms';
import { readAgain, upgraded } from './read-again';
import { lockJobs, updateJobs, WRITE_BATCH } from './write-jobs';

const VERSION = `${READER_VERSION}.${SEARCH_TERMS_VERSION}`;

/** Whether some stored jobs still have an older release's facts and search terms. */
export async function isReadingStoredJobs(db: Db) {
  const progress = await db('jobReading').first();
  return (progress?.version ?? VERSION) !== VERSION || Boolean(progress?.nextJobId);
}

/** Reads the next few jobs, and returns whether any are left. */
async function readBatch(trx: Db) {
  const progress = await trx('jobReading').forUpdate().first();
  if (progress?.version === VERSION && !progress.nextJobId) return false;
  const isCurrent = (progress?.version ?? VERSION) === VERSION;
  const from = isCurrent ? progress?.nextJobId : FIRST_ID;
  const ids = from
    ? await trx('jobs')
        .where('id', '>=', from)
        .orderBy('id')
        .limit(WRITE_BATCH + 1)
        .pluck('id')
    : [];
  const jobs = await lockJobs(trx, ids.slice(0, WRITE_BATCH));
  // While a reading is under way, the `version_job` trigger takes no change for news.
  if (from) await trx('jobReading').update({ nextJobId: from });
  await updateJobs(trx, jobs.map(upgraded).map(readAgain));
  const nextJobId = ids[WRITE_BATCH] ?? null;
  await trx('jobReading').update({ version: VERSION, nextJobId });
  return nextJobId !== null;
}

/** Gives stored jobs the facts and search terms that this release would, after any change to either. */
export const readStoredJobsAgain: DueWork = {
  name: 'reading stored jobs again',
  async run(ctx, stopping) {
    while (!stopping?.aborted && !ctx.disk.isLow() && (await ctx.db.transaction(readBatch))) {
      await keepLogShort(ctx.database);
      await yieldToRequests(ctx.database);
    }
  },
};
