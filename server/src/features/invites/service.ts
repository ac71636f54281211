import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { conversationPath } from '@hjs/domain/links';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { CreatedInvite, InviteInput } from '@hjs/domain/schemas/invite';
import type { Mail } from '../../adapters/mail';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { UserRow } from '../../db/tables/accounts';
import type { InviteRow } from '../../db/tables/chat';
import { isBarred } from '../../db/tables/moderation';
import { ApiError, tooManyRequests } from '../../http/api-error';
import { describeError } from '../../log';
import type { DueWork } from '../../scheduler/due-work';
import { hashToken, randomToken } from '../../tokens';
import { findUserByEmail } from '../auth/users';
import { namesOf } from '../conversations/notices';
import { shownName } from '../conversations/presenter';
import { startConversation } from '../conversations/service';
import { requireJob } from '../jobs/policy';
import { notify } from '../notifications/notify';
import { findInvite, hashAddress, requireUsable } from './policy';
import { describeSender, inviteMail, inviteUrl } from './wording';

const daysFromNow = ({ clock }: Context, days: number) =>
  new Date(clock.now().getTime() + days * DAY_MS);

/** A recruiter's invites are made one at a time, so that the daily cap holds. */
export const inviting = <Result>(
  ctx: Context,
  recruiterId: string,
  work: (trx: Db) => Promise<Result>,
) => withLock(ctx.db, `invites:${recruiterId}`, work);

type NewInvite = Pick<
  InviteRow,
  'id' | 'recruiterId' | 'jobId' | 'candidateId' | 'emailHash' | 'typedEmail'
>;

/** Returns when it expires. */
export async function addInvite(ctx: Context, trx: Db, token: string, invite: NewInvite) {
  const today = await trx('invites')
    .where({ recruiterId: invite.recruiterId })
    .where('createdAt', '>', daysFromNow(ctx, -1))
    .pluck('id');
  if (today.length >= LIMITS.invitesPerDay) {
    throw tooManyRequests(`You can send ${LIMITS.invitesPerDay} invites a day. Try tomorrow.`);
  }
  const [createdAt, expiresAt] = [ctx.clock.now(), daysFromNow(ctx, LIMITS.inviteDays)];
  await trx('invites').insert({ ...invite, tokenHash: hashToken(token), createdAt, expiresAt });
  return expiresAt;
}

/** Sent at once rather than queued, because the queue would store the link and the address. */
async function tryMail(ctx: Context, mail: Mail) {
  try {
    await ctx.mailer.send(mail);
    return true;
  } catch (error) {
    ctx.log.warn('An invite was not emailed', describeError(error));
    return false;
  }
}

export async function createInvite(
  ctx: Context,
  recruiter: UserRow,
  input: InviteInput,
): Promise<CreatedInvite> {
  const job = input.jobId ? await requireJob(ctx.db, recruiter, input.jobId) : undefined;
  const token = randomToken(128);
  const invite = {
    id: randomUUID(),
    recruiterId: recruiter.id,
    jobId: job?.id ?? null,
    candidateId: null,
    emailHash: await hashAddress(ctx, input.email),
    typedEmail: input.email,
  };
  const expiresAt = await inviting(ctx, recruiter.id, (trx) => addInvite(ctx, trx, token, invite));
  const url = inviteUrl(ctx.settings, token);
  const mail = { to: input.email, ...inviteMail(recruiter, job?.title, url) };
  // Someone who has blocked the recruiter gets no email, and the answer must not give that away.
  const invitee = await findUserByEmail(ctx.db, input.email);
  const isBlocked =
    invitee && (await isBarred(ctx.db, { candidateId: invitee.id, recruiterId: recruiter.id }));
  const emailed = input.sendEmail && (isBlocked === true || (await tryMail(ctx, mail)));
  return { token, url, expiresAt: expiresAt.toISOString(), emailed };
}

export async function acceptInvite(ctx: Context, user: UserRow, token: string, confirmed = false) {
  const usedAt = ctx.clock.now();
  const invite = requireUsable(await findInvite(ctx.db, token), usedAt);
  const pair = { candidateId: user.id, recruiterId: invite.recruiterId };
  if (await isBarred(ctx.db, pair)) {
    const message = `You have blocked ${describeSender(invite)}. To accept, unblock them in Profile.`;
    throw new ApiError(409, 'recruiter_blocked', message);
  }
  if (!confirmed && invite.emailHash !== (await hashAddress(ctx, user.email))) {
    const message = `${describeSender(invite)} sent this invite to a different email address.`;
    throw new ApiError(409, 'confirm_required', message);
  }
  return ctx.db.transaction(async (trx) => {
    // Someone may have accepted or cancelled it since.
    requireUsable(await findInvite(trx, token).forUpdate('invites'), usedAt);
    await trx('invites').where({ id: invite.id }).update({ usedAt, typedEmail: null });
    const conversationId = await startConversation(ctx, trx, pair, invite.jobId);
    await notify(ctx, trx, [
      {
        userId: invite.recruiterId,
        kind: 'message',
        key: `accepted:${user.id}:${invite.id}`,
        title: 'Invite accepted',
        body: `${shownName((await namesOf(trx, [user.id])).get(user.id))} is ready to chat.`,
        url: conversationPath(conversationId),
      },
    ]);
    return { conversationId };
  });
}

/** An invite is kept for a while, so that an old link can still say that it has expired. */
export const inviteCleanUp: DueWork = {
  name: 'invite clean-up',
  async run(ctx) {
    await ctx
      .db('invites')
      .whereNotNull('typedEmail')
      .where('expiresAt', '<=', ctx.clock.now())
      .update({ typedEmail: null });
    const oldest = daysFromNow(ctx, -LIMITS.expiredInviteDaysKept);
    await ctx.db('invites').where('expiresAt', '<', oldest).delete();
  },
};
