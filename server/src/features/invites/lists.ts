import { LIMITS } from '@hjs/domain/limits';
import type { List } from '@hjs/domain/schemas/fields';
import type { ReceivedInvite, SentInvite } from '@hjs/domain/schemas/invite';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import type { InviteRow } from '../../db/tables/chat';
import { ApiError, notFound } from '../../http/api-error';
import { disclose } from '../applications/disclosure';
import { receivedBy } from '../applications/policy';
import { refreshApps } from '../notifications/changes';
import { tokenOf, waitingInvites, type Sender } from './policy';
import { describeSender, inviteNoticeKey } from './wording';

type Listed = InviteRow & Sender & { jobTitle: string | null };

const listed = (ctx: Context) =>
  waitingInvites(ctx, ctx.db)
    .join('users', 'users.id', 'invites.recruiterId')
    .leftJoin('jobs', 'jobs.id', 'invites.jobId')
    .whereNull('users.deletedAt')
    .orderByRaw('invites.created_at desc, invites.id')
    .select<Listed[]>('invites.*', 'users.name', 'users.organization', 'jobs.title as jobTitle');

const present = ({ id, jobTitle, expiresAt }: Listed) => ({
  id,
  jobTitle,
  expiresAt: expiresAt.toISOString(),
});

export async function listSentInvites(
  ctx: Context,
  recruiterId: string,
  page: number,
): Promise<List<SentInvite>> {
  const list = await readPage<Listed>(listed(ctx).where('invites.recruiterId', recruiterId), page);
  // An applicant is named as the Applicants list names them.
  const applications = await receivedBy(ctx.db, recruiterId).whereIn(
    ['applications.userId', 'applications.jobId'],
    list.items.map(({ candidateId, jobId }) => [candidateId, jobId]),
  );
  const names = new Map<string | null, string>();
  for (const { sending, profile } of await disclose(ctx.db, applications)) {
    names.set(sending.userId, profile.displayName);
  }
  const items = list.items.map((one) => ({
    ...present(one),
    to: names.get(one.candidateId) ?? one.typedEmail,
  }));
  return { ...list, items };
}

/** It expires, and still counts toward the daily cap. The refusal does not say why it is too late. */
export const cancelInvite = (ctx: Context, recruiterId: string, id: string) =>
  ctx.db.transaction(async (trx) => {
    const [cancelled] = await waitingInvites(ctx, trx)
      .where({ id, recruiterId })
      .update({ expiresAt: trx.raw('created_at'), typedEmail: null }, 'candidateId');
    if (!cancelled) {
      throw new ApiError(
        404,
        'not_found',
        'This invite is no longer waiting. It may have been accepted.',
      );
    }
    if (!cancelled.candidateId) return;
    await trx('notifications')
      .where({ userId: cancelled.candidateId, key: inviteNoticeKey(recruiterId, id) })
      .update({ withdrawn: true });
    await refreshApps(ctx, trx, [cancelled.candidateId]);
  });

export async function listReceivedInvites(ctx: Context, candidateId: string) {
  const rows = await listed(ctx).where({ candidateId, dismissedAt: null }).limit(LIMITS.pageSize);
  const items: ReceivedInvite[] = [];
  for (const row of rows) {
    items.push({ ...present(row), token: await tokenOf(ctx, row.id), from: describeSender(row) });
  }
  return { items };
}

export async function dismissInvite(ctx: Context, candidateId: string, id: string) {
  const mine = ctx.db('invites').where({ id, candidateId });
  if ((await mine.update({ dismissedAt: ctx.clock.now() })) === 0) throw notFound('invite');
  await refreshApps(ctx, ctx.db, [candidateId]);
}
