import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';

const mark = prepared<{ userId: string; jobId: string; now: Date }>(
  'mark viewed',
  `insert into seen_jobs (user_id, job_id, viewed_at) values (:userId, :jobId, :now)
   on conflict (user_id, job_id) do update set viewed_at = excluded.viewed_at`,
);

export async function markViewed(ctx: Context, user: UserRow, jobId: string) {
  if (user.role !== 'candidate' || ctx.disk.isLow()) return;
  await mark(ctx.db, { userId: user.id, jobId, now: ctx.clock.now() });
}
