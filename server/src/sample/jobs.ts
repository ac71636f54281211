import { randomUUID } from 'node:crypto';
import type { Profile } from '@hjs/domain/schemas/profile';
import type { Context } from '../context';
import { findUserByEmail } from '../features/auth/users';
import { markListed } from '../features/jobs/listings';
import { toRow } from '../features/jobs/service';
import { saveWords } from '../features/jobs/terms/job-words';
import type { DueWork } from '../scheduler/due-work';
import { SAMPLE_RECRUITER } from './accounts';
import { generateJobsFor, generateSampleJobs, type SampleJob } from './generate-jobs';

/** Safe to repeat: a job that is already there is left as it is. */
async function addSampleJobs({ db, clock }: Context, jobs: SampleJob[]) {
  const recruiter = await findUserByEmail(db, SAMPLE_RECRUITER.email);
  if (!recruiter) return;
  const made = jobs.map((job) => ({
    id: randomUUID(),
    ...toRow({ ...job, recruiterId: recruiter.id }),
  }));
  const rows = made.map(({ id, row }) => ({ id, ...row }));
  await db.transaction(async (trx) => {
    const added = await trx('jobs').insert(rows, 'id').onConflict().ignore();
    const ids = added.map(({ id }) => id);
    await saveWords(
      trx,
      made.filter(({ id }) => ids.includes(id)),
    );
    await markListed(trx, ids, clock.now());
  });
}

export const loadSampleJobs = (ctx: Context) =>
  addSampleJobs(ctx, generateSampleJobs(ctx.clock.now()));

/** A few hundred jobs cannot cover every role in every state, so each visitor gets a few more. */
export const loadSampleJobsFor = (ctx: Context, profile: Profile) =>
  addSampleJobs(ctx, generateJobsFor(profile, ctx.clock.now()));

const MOVE_FORWARD = `
  with behind as (
    select id, date_trunc('day', :now::timestamptz - listed_at) as days
    from jobs join job_listings on job_id = id
    where import_key like 'sample:%' and (status = 'open' or closed_by = 'age')
      and listed_at <= :now::timestamptz - interval '1 day'
  ), relisted as (
    update job_listings set listed_at = listed_at + days, has_ended = false
    from behind where job_id = behind.id
  )
  update jobs set posted_at = posted_at + days, status = 'open', closed_by = null
  from behind where jobs.id = behind.id`;

/** Old jobs score less and then close, so the sample ones move along with each day that passes. */
export const keepSampleJobsRecent: DueWork = {
  name: 'sample jobs',
  async run({ db, clock }) {
    await db.raw(MOVE_FORWARD, { now: clock.now() });
  },
};
