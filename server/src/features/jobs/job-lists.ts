import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import type { Context } from '../../context';
import { acquireLock } from '../../db/locks';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';
import { limitReached } from '../../http/api-error';
import { requireJob } from './policy';

const WHEN_FULL = {
  savedJobs: `You can save up to ${LIMITS.savedJobs} jobs. Remove one first.`,
  hiddenJobs: `You can hide up to ${formatNumber(LIMITS.hiddenJobs)} jobs.`,
};

/** Puts a job on one of the user's lists. Doing it again changes nothing. */
export const addToList = (
  ctx: Context,
  list: keyof typeof WHEN_FULL,
  user: UserRow,
  jobId: string,
) =>
  ctx.db.transaction(async (trx) => {
    await requireJob(trx, user, jobId);
    await acquireLock(trx, `${list}:${user.id}`);
    const others = trx(list).where({ userId: user.id }).whereNot({ jobId });
    if (await others.offset(LIMITS[list] - 1).first('jobId')) {
      throw limitReached(WHEN_FULL[list]);
    }
    await trx(list)
      .insert({ userId: user.id, jobId, markedAt: ctx.clock.now() })
      .onConflict()
      .ignore();
  });

const mark = prepared<{ userId: string; jobId: string; now: Date }>(
  'mark viewed',
  `insert into seen_jobs (user_id, job_id, viewed_at) values (:userId, :jobId, :now)
   on conflict (user_id, job_id) do update set viewed_at = excluded.viewed_at`,
);

export async function markViewed(ctx: Context, user: UserRow, jobId: string) {
  if (user.role !== 'candidate' || ctx.disk.isLow()) return;
  await mark(ctx.db, { userId: user.id, jobId, now: ctx.clock.now() });
}
