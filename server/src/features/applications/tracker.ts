import { LIMITS } from '@hjs/domain/limits';
import { statusAfterDeleting } from '@hjs/domain/rules/application-status';
import {
  externalInputOn,
  type ApplicationChanges,
  type ApplicationDetail,
  type ExternalInput,
} from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { ApplicationRow } from '../../db/tables/applications';
import { shownJobs } from '../../db/tables/jobs';
import { notBarred } from '../../db/tables/moderation';
import { ApiError, found, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';
import { presentJob } from '../jobs/presenter';
import { interviewsOf, presentInterview } from './interviews';
import { lockTracked, requireTrackerRoom, lockTracker, trackedBy } from './policy';
import { presentApplication } from './presenter';
import { changeStatus, firstStatus, refreshRecruiter } from './status';

const LATEST_FIRST = 'applied_at desc, created_at desc, id';

export async function listApplications(db: Db, userId: string) {
  const rows = await trackedBy(db, userId).orderByRaw(LATEST_FIRST);
  const deleted = await db('applications')
    .where({ userId })
    .whereNotNull('hiddenFromStatus')
    .orderByRaw(LATEST_FIRST)
    .limit(LIMITS.applications)
    .select<{ id: string; jobId: string }[]>('id', 'jobId');
  return { items: rows.map(presentApplication), deleted };
}

const externalRules = (ctx: Context, user: UserRow) => externalInputOn(todayOf(ctx, user));

export const addExternal = (ctx: Context, user: UserRow, input: ExternalInput) =>
  ctx.db.transaction(async (trx) => {
    parseInput(externalRules(ctx, user), input);
    await lockTracker(trx, user.id);
    await requireTrackerRoom(trx, user.id);
    const [row] = await trx('applications').insert(
      { ...input, ...firstStatus(trx, ctx.clock.now()), userId: user.id },
      '*',
    );
    return found(row, 'application');
  });

async function update(trx: Db, row: ApplicationRow, changes: Partial<ApplicationRow>) {
  if (!hasChanges(changes)) return row;
  const [changed] = await trx('applications').where({ id: row.id }).update(changes, '*');
  return found(changed, 'application');
}

export const editApplication = (
  ctx: Context,
  user: UserRow,
  id: string,
  { status, notes, ...external }: ApplicationChanges,
) =>
  ctx.db.transaction(async (trx) => {
    const old = await lockTracked(trx, user.id, id);
    if (hasChanges(external) && old.jobId !== null) {
      const message = 'Only the status and notes of this application can change.';
      throw new ApiError(400, 'invalid_request', message);
    }
    if (external.appliedAt !== undefined && external.appliedAt !== old.appliedAt) {
      parseInput(externalRules(ctx, user), { ...old, ...external });
    }
    const row = await update(trx, old, { notes, ...external });
    return changeStatus(ctx, trx, row, { status: status ?? row.status, by: 'candidate' });
  });

export const deleteApplication = (ctx: Context, userId: string, id: string) =>
  ctx.db.transaction(async (trx) => {
    const old = await lockTracked(trx, userId, id);
    if (old.jobId === null) {
      await trx('applications').where({ id }).delete();
      return;
    }
    const row = await update(trx, old, { hiddenFromStatus: old.status });
    await refreshRecruiter(ctx, trx, row);
    await changeStatus(ctx, trx, row, { status: statusAfterDeleting(old.status), by: 'candidate' });
  });

export const restoreApplication = (ctx: Context, userId: string, id: string) =>
  ctx.db.transaction(async (trx) => {
    await lockTracker(trx, userId);
    const own = trx('applications').where({ id, userId });
    const old = found(await own.forUpdate().first(), 'application');
    if (old.hiddenFromStatus === null) return old;
    await requireTrackerRoom(trx, userId);
    const row = await update(trx, old, { hiddenFromStatus: null });
    await refreshRecruiter(ctx, trx, row);
    return changeStatus(ctx, trx, row, { status: old.hiddenFromStatus, by: 'candidate' });
  });

export async function readDetail(db: Db, userId: string, id: string): Promise<ApplicationDetail> {
  const row = found(await trackedBy(db, userId).where({ id }).first(), 'application');
  const job =
    row.jobId &&
    (await shownJobs(db).where({ id: row.jobId }).whereRaw(notBarred('?'), [userId]).first());
  return {
    ...presentApplication(row),
    job: job ? presentJob(job) : null,
    history: row.history,
    interviews: (await interviewsOf(db, id)).map(presentInterview),
  };
}
