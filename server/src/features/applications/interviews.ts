import { LIMITS } from '@hjs/domain/limits';
import { ENDED_STATUSES, statusAfterInterview } from '@hjs/domain/rules/application-status';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Interview, InterviewChanges, InterviewInput } from '@hjs/domain/schemas/application';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import type { Db } from '../../db/database';
import type { InterviewRow } from '../../db/tables/applications';
import { found, limitReached } from '../../http/api-error';
import { lockTracked, trackedBy } from './policy';
import { changeStatus } from './status';

export const presentInterview = (row: InterviewRow): Interview => ({
  id: row.id,
  applicationId: row.applicationId,
  startsAt: row.startsAt.toISOString(),
  type: row.type,
  where: row.where,
  notes: row.notes,
});

const ownedBy = (db: Db, userId: string) =>
  db('interviews').whereIn('applicationId', trackedBy(db, userId).select('id'));

export const interviewsOf = (db: Db, applicationId: string) =>
  db('interviews').where({ applicationId }).orderBy(['startsAt', 'id']);

/** A candidate's interviews, without those of a deleted, withdrawn or rejected application. */
export const liveInterviews = (db: Db, userId: string) =>
  db('interviews').whereIn(
    'applicationId',
    trackedBy(db, userId).whereNotIn('status', ENDED_STATUSES).select('id'),
  );

export function upcomingInterviews({ db, clock }: Context, userId: string, days: number) {
  const now = clock.now();
  return liveInterviews(db, userId)
    .whereBetween('startsAt', [now, new Date(now.getTime() + days * DAY_MS)])
    .orderBy(['startsAt', 'id'])
    .limit(LIMITS.upcomingInterviews);
}

export const logInterview = (
  ctx: Context,
  userId: string,
  applicationId: string,
  input: InterviewInput,
) =>
  ctx.db.transaction(async (trx) => {
    const application = await lockTracked(trx, userId, applicationId);
    if ((await interviewsOf(trx, applicationId)).length >= LIMITS.interviewsPerApplication) {
      throw limitReached(
        `An application holds up to ${LIMITS.interviewsPerApplication} interviews.`,
      );
    }
    const status = statusAfterInterview(application.status);
    await changeStatus(ctx, trx, application, { status, by: 'candidate' });
    const [row] = await trx('interviews').insert(
      { ...input, applicationId, startsAt: new Date(input.startsAt) },
      '*',
    );
    return found(row, 'interview');
  });

export async function editInterview(db: Db, userId: string, id: string, changes: InterviewChanges) {
  const own = ownedBy(db, userId).where({ id });
  const startsAt = changes.startsAt === undefined ? undefined : new Date(changes.startsAt);
  const [row] = await (hasChanges(changes) ? own.update({ ...changes, startsAt }, '*') : own);
  return found(row, 'interview');
}

export async function deleteInterview(db: Db, userId: string, id: string) {
  const [row] = await ownedBy(db, userId).where({ id }).delete('id');
  found(row, 'interview');
}
