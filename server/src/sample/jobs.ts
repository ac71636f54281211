import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../context';
import { saveJobs } from '../features/job-import/save-jobs';
import { generateSampleJobs } from './generate-jobs';

const BATCH_SIZE = 2000;

/** Safe to repeat: a job that is already there is left as it is. */
export async function loadSampleJobs(ctx: Context, recruiterId: string) {
  const jobs = generateSampleJobs(ctx.clock.now());
  const target = { db: ctx.db, recruiterId, dryRun: false };
  for (let start = 0; start < jobs.length; start += BATCH_SIZE) {
    await saveJobs(target, jobs.slice(start, start + BATCH_SIZE), new Set());
  }
  return jobs.length;
}

/** Recency is part of the score, so a demo that is opened again days later brings its jobs along. */
export async function keepSampleJobsRecent({ db, clock }: Context) {
  const sampleJobs = () => db('jobs').whereLike('importKey', 'sample:%');
  const newest = await sampleJobs().orderBy('postedAt', 'desc').first('postedAt');
  const days = newest
    ? Math.floor((clock.now().getTime() - newest.postedAt.getTime()) / DAY_MS)
    : 0;
  if (days <= 0) return;
  await sampleJobs().update({ postedAt: db.raw('posted_at + make_interval(days => ?)', [days]) });
}
