import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { applicationPath } from '@hjs/domain/links';
import type { ApplicantChat, ApplicationChat } from '@hjs/domain/schemas/invite';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import { isBarred } from '../../db/tables/moderation';
import { ApiError, found } from '../../http/api-error';
import type { Worker } from '../../scheduler/queue';
import { isShared } from '../applications/disclosure';
import { receivedBy } from '../applications/policy';
import { findActiveUser } from '../auth/users';
import { findConversationId } from '../conversations/service';
import { requireJob } from '../jobs/policy';
import { refreshApps } from '../notifications/changes';
import { MAIL_QUEUE_OPTIONS, mailUser } from '../notifications/mail';
import { notify } from '../notifications/notify';
import { hashAddress, tokenOf, waitingInvites } from './policy';
import { addInvite, inviting } from './service';
import { describeSender, invitation, inviteMail, inviteNoticeKey, inviteUrl } from './wording';

export const inviteMailWorker: Worker<{ userId: string; inviteId: string }> = {
  queue: 'invite-mail',
  ...MAIL_QUEUE_OPTIONS,
  async run(ctx, { userId, inviteId }) {
    const invite = await waitingInvites(ctx, ctx.db).where({ id: inviteId }).first();
    const sender = invite && (await findActiveUser(ctx.db, invite.recruiterId));
    if (!sender) return;
    const job = await ctx.db('jobs').where('id', invite.jobId).first('title');
    const url = inviteUrl(ctx.settings, await tokenOf(ctx, inviteId));
    await mailUser(ctx, { userId, ...inviteMail(sender, job?.title, url) });
  },
};

/** The recruiter gets neither the address nor the link. */
export async function inviteApplicant(
  ctx: Context,
  recruiter: UserRow,
  applicationId: string,
): Promise<ApplicantChat> {
  const [received] = await receivedBy(ctx.db, recruiter.id).where('applications.id', applicationId);
  const application = found(received, 'application');
  const { userId, jobId, jobTitle } = application;
  const pair = { candidateId: userId, recruiterId: recruiter.id };
  const conversationId = await findConversationId(ctx.db, pair);
  if (conversationId) return { applicationId, conversationId };
  if (!isShared(application)) {
    throw new ApiError(409, 'application_withdrawn', 'This applicant has withdrawn.');
  }

  const { email } = found(await findActiveUser(ctx.db, userId), 'application');
  const id = randomUUID();
  const [token, emailHash] = [await tokenOf(ctx, id), await hashAddress(ctx, email)];
  await inviting(ctx, recruiter.id, async (trx) => {
    if (await waitingInvites(ctx, trx).where(pair).first()) return;
    await addInvite(ctx, trx, token, { id, ...pair, jobId, emailHash, typedEmail: null });
    await ctx.queue.send(trx, inviteMailWorker, { userId, inviteId: id });
    const notice = { title: 'Invitation to chat', body: invitation(recruiter, jobTitle) };
    const url = applicationPath(applicationId);
    await notify(ctx, trx, [
      { userId, kind: 'message', key: inviteNoticeKey(recruiter.id, id), url, ...notice },
    ]);
    await refreshApps(ctx, trx, [userId]);
  });
  return { applicationId, conversationId: null };
}

export async function listApplicantChats(ctx: Context, recruiter: UserRow, jobId: string) {
  await requireJob(ctx.db, recruiter, jobId);
  const invited = waitingInvites(ctx, ctx.db)
    .where({ recruiterId: recruiter.id })
    .select('candidateId');
  const items = await receivedBy(ctx.db, recruiter.id)
    .where('applications.jobId', jobId)
    .leftJoin('conversations', {
      'conversations.candidateId': 'applications.userId',
      'conversations.recruiterId': 'jobs.recruiterId',
    })
    .where(
      (chat) =>
        void chat.whereNotNull('conversations.id').orWhereIn('applications.userId', invited),
    )
    .orderBy('applications.createdAt', 'desc')
    .limit(LIMITS.applicantChats)
    .clearSelect()
    .select<ApplicantChat[]>(
      'applications.id as applicationId',
      'conversations.id as conversationId',
    );
  return { items };
}

export async function readApplicationChat(
  ctx: Context,
  candidateId: string,
  applicationId: string,
): Promise<ApplicationChat> {
  const application = await ctx
    .db('applications')
    .leftJoin('jobs', 'jobs.id', 'jobId')
    .where({ 'applications.id': applicationId, userId: candidateId })
    .first<{ recruiterId: string | null } | undefined>('recruiterId');
  const { recruiterId } = found(application, 'application');
  const sender = recruiterId && (await findActiveUser(ctx.db, recruiterId));
  if (!sender || (await isBarred(ctx.db, { candidateId, recruiterId })))
    return { invite: null, conversationId: null };

  const pair = { candidateId, recruiterId };
  const conversationId = await findConversationId(ctx.db, pair);
  const waiting = await waitingInvites(ctx, ctx.db).where(pair).first();
  if (!waiting) return { invite: null, conversationId };
  const invite = { token: await tokenOf(ctx, waiting.id), from: describeSender(sender) };
  return { invite, conversationId };
}
