import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Profile } from '@hjs/domain/schemas/profile';
import type { Context } from '../context';
import { findUserByEmail } from '../features/auth/users';
import type { ImportedJob } from '../features/job-import/read-row';
import { saveJobs } from '../features/job-import/save-jobs';
import { SAMPLE_RECRUITER } from './accounts';
import { generateJobsFor, generateSampleJobs } from './generate-jobs';

/** Safe to repeat: a job that is already there is left as it is. */
async function addSampleJobs({ db }: Context, jobs: ImportedJob[]) {
  const recruiter = await findUserByEmail(db, SAMPLE_RECRUITER.email);
  if (!recruiter) return;
  const keys = jobs.map((job) => job.importKey);
  const stored = db('jobs').where({ recruiterId: recruiter.id }).whereIn('importKey', keys);
  const known = new Set(await stored.pluck('importKey'));
  const missing = jobs.filter((job) => !known.has(job.importKey));
  if (missing.length === 0) return;
  await saveJobs({ db, recruiterId: recruiter.id, dryRun: false }, missing, new Set());
}

export const loadSampleJobs = (ctx: Context) =>
  addSampleJobs(ctx, generateSampleJobs(ctx.clock.now()));

/** A few hundred jobs cannot cover every role in every state, so each visitor gets a few more. */
export const loadSampleJobsFor = (ctx: Context, profile: Profile) =>
  addSampleJobs(ctx, generateJobsFor(profile, ctx.clock.now()));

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
