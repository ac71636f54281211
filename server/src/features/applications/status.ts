import { LIMITS } from '@hjs/domain/limits';
import type { ApplicationStatus } from '@hjs/domain/rules/application-status';
import type { StatusChange } from '@hjs/domain/schemas/application';
import type { Role } from '@hjs/domain/schemas/user';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ApplicationRow } from '../../db/tables/applications';
import { found } from '../../http/api-error';
import { refreshApps } from '../notifications/changes';

// The driver would write a bare array as a PostgreSQL array.
const asJson = (db: Db, history: StatusChange[]) => db.raw('?::jsonb', [JSON.stringify(history)]);

/** The columns that every new application starts with. */
export function firstStatus(db: Db, now: Date) {
  const status = 'applied' as const;
  const history = asJson(db, [{ status, by: 'candidate', at: now.toISOString() }]);
  return { status, history, createdAt: now };
}

/** The recruiter may have this application on screen. */
export async function refreshRecruiter(ctx: Context, trx: Db, { jobId }: ApplicationRow) {
  if (jobId === null) return;
  await refreshApps(ctx, trx, await trx('jobs').where({ id: jobId }).pluck('recruiterId'));
}

/** The one way to change a status, so that each change records who and when. The row is locked. */
export async function changeStatus(
  ctx: Context,
  trx: Db,
  row: ApplicationRow,
  { status, by }: { status: ApplicationStatus; by: Role },
) {
  if (status === row.status) return row;
  const history = [...row.history, { status, by, at: ctx.clock.now().toISOString() }];
  const [changed] = await trx('applications')
    .where({ id: row.id })
    .update({ status, history: asJson(trx, history.slice(-LIMITS.statusChangesKept)) }, '*');
  if (by === 'recruiter') await refreshApps(ctx, trx, [row.userId]);
  else await refreshRecruiter(ctx, trx, row);
  return found(changed, 'application');
}
