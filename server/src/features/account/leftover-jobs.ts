import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { yieldToRequests } from '../../db/yield-to-requests';

/** Far more than one recruiter posts by hand, and few enough to hold up no other request. */
const BATCH_SIZE = 2000;

const batchOf = (db: Db, recruiterId: string) =>
  db('jobs').where({ recruiterId }).limit(BATCH_SIZE);

export const closeSomeJobs = (db: Db, recruiterId: string) =>
  db('jobs')
    .whereIn('id', batchOf(db, recruiterId).where({ status: 'open' }).select('id'))
    .update({ status: 'closed', closedBy: 'person' });

/** Hands the jobs to an owner who is nobody. A description often says whom to call, so it goes. */
async function anonymize({ clock }: Context, trx: Db, ids: string[]) {
  const [id, now] = [randomUUID(), clock.now()];
  await trx('users').insert({ id, role: 'recruiter', email: '', createdAt: now, deletedAt: now });
  await trx('jobs')
    .whereIn('id', ids)
    .update({
      recruiterId: id,
      status: 'closed',
      importKey: null,
      description: null,
      quotes: trx.raw(`'[]'`),
      url: null,
      searchTerms: '',
    });
  await trx('jobHistory').whereIn('jobId', ids).delete();
  await trx('jobWords').whereIn('jobId', ids).delete();
}

const disposeOfBatch = (ctx: Context, recruiterId: string) =>
  ctx.db.transaction(async (trx) => {
    const ids = await batchOf(trx, recruiterId).forUpdate().skipLocked().pluck('id');
    if (ids.length === 0) return 0;
    const kept = await trx('jobs')
      .whereIn('id', ids)
      .whereExists(trx('applications').whereRaw('job_id = jobs.id'))
      .pluck('id');
    if (kept.length > 0) await anonymize(ctx, trx, kept);
    await trx('jobs').whereIn('id', ids).where({ recruiterId }).delete();
    await trx('jobRemovals')
      .insert({ count: 1 })
      .onConflict('singleton')
      .merge({ count: trx.raw('job_removals.count + 1') });
    return ids.length;
  });

/** Keeps the jobs that candidates applied to, and deletes the others. */
export async function disposeOfJobs(ctx: Context, recruiterId: string) {
  while ((await closeSomeJobs(ctx.db, recruiterId)) > 0) await yieldToRequests(ctx.database);
  while ((await disposeOfBatch(ctx, recruiterId)) > 0) await yieldToRequests(ctx.database);
}
