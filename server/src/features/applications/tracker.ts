import { resumesSharing, statusAfterDeleting } from '@hjs/domain/rules/application-status';
import {
  externalInputOn,
  type ApplicationChanges,
  type ExternalInput,
} from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { ApplicationRow } from '../../db/tables/applications';
import { ApiError, found, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';
import { lockTracked, requireTrackerRoom, lockTracker } from './policy';
import { changeStatus, firstStatus } from './status';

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
  { status, resumeSharing = true, notes, ...external }: ApplicationChanges,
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
    if (!resumeSharing && old.jobId !== null && resumesSharing(old.status, status ?? old.status)) {
      const message = 'This application was withdrawn or set aside. Choose again to share it.';
      throw new ApiError(409, 'confirm_required', message);
    }
    const row = await update(trx, old, { notes, ...external });
    return changeStatus(ctx, trx, row, { status, by: 'candidate' });
  });

export const deleteApplication = (ctx: Context, userId: string, id: string) =>
  ctx.db.transaction(async (trx) => {
    const old = await lockTracked(trx, userId, id);
    if (old.jobId === null) {
      await trx('applications').where({ id }).delete();
      return;
    }
    const status = statusAfterDeleting(old.status);
    await changeStatus(ctx, trx, old, { status, hiddenFromStatus: old.status, by: 'candidate' });
  });

export const restoreApplication = (ctx: Context, userId: string, id: string) =>
  ctx.db.transaction(async (trx) => {
    await lockTracker(trx, userId);
    const own = trx('applications').where({ id, userId });
    const old = found(await own.forUpdate().first(), 'application');
    if (old.hiddenFromStatus === null) return old;
    await requireTrackerRoom(trx, userId);
    const status = old.hiddenFromStatus;
    return changeStatus(ctx, trx, old, { status, hiddenFromStatus: null, by: 'candidate' });
  });
