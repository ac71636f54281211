import { LIMITS } from '@hjs/domain/limits';
import { applicantProfile, type StatusChange } from '@hjs/domain/schemas/application';
import type { Role } from '@hjs/domain/schemas/user';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ApplicationRow } from '../../db/tables/applications';
import { found } from '../../http/api-error';
import { refreshApps } from '../notifications/changes';
import { requireProfile } from '../profile/service';
import { isShared } from './disclosure';

// The driver would write a bare array as a PostgreSQL array.
const asJson = (db: Db, history: StatusChange[]) => db.raw('?::jsonb', [JSON.stringify(history)]);

/** The columns that every new application starts with. */
export function firstStatus(db: Db, now: Date) {
  const status = 'applied' as const;
  const history = asJson(db, [{ status, by: 'candidate', at: now.toISOString() }]);
  return { status, history, createdAt: now };
}

type Standing = Pick<ApplicationRow, 'status' | 'hiddenFromStatus'>;

/** The profile is kept as it was when sharing ended, so that no later change reaches the recruiter. */
async function profileToKeep(trx: Db, row: ApplicationRow) {
  if (row.jobId === null || isShared(row)) return null;
  return row.lastSharedProfile ?? applicantProfile.parse(await requireProfile(trx, row.userId));
}

/**
 * The one way to change a status, or to delete or restore, so that each change records who and
 * when, and starts or ends sharing. The row is locked.
 */
export async function changeStatus(
  ctx: Context,
  trx: Db,
  row: ApplicationRow,
  { by, ...change }: Partial<Standing> & { by: Role },
) {
  const { status = row.status, hiddenFromStatus = row.hiddenFromStatus } = change;
  if (status === row.status && hiddenFromStatus === row.hiddenFromStatus) return row;
  const entry = status === row.status ? [] : [{ status, by, at: ctx.clock.now().toISOString() }];
  const [changed] = await trx('applications')
    .where({ id: row.id })
    .update(
      {
        status,
        hiddenFromStatus,
        history: asJson(trx, [...row.history, ...entry].slice(-LIMITS.statusChangesKept)),
        lastSharedProfile: await profileToKeep(trx, { ...row, status, hiddenFromStatus }),
      },
      '*',
    );
  const otherSide =
    by === 'recruiter'
      ? [row.userId]
      : await trx('jobs').where('id', row.jobId).pluck('recruiterId');
  await refreshApps(ctx, trx, otherSide);
  return found(changed, 'application');
}
