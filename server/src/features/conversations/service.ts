import { LIMITS } from '@hjs/domain/limits';
import { conversationPath } from '@hjs/domain/links';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import type { Message } from '@hjs/domain/schemas/conversation';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { MessageRow } from '../../db/tables/chat';
import type { Pair } from '../../db/tables/moderation';
import { ApiError, found } from '../../http/api-error';
import { notify, withdrawNotices } from '../notifications/notify';
import { CARRIED_TEXT_LENGTH, conversationActivity } from './activity';
import { addMessage, moveReadMark } from './messages';
import { messageNotices } from './notices';
import { lockMembership } from './policy';
import { presentMessage } from './presenter';

export const findConversationId = async (db: Db, pair: Pair) =>
  (await db('conversations').where(pair).first('id'))?.id ?? null;

/** Two people have one conversation. Starting it again with a job only changes its subject. */
export async function startConversation(ctx: Context, trx: Db, pair: Pair, jobId: string | null) {
  const { candidateId, recruiterId } = pair;
  const lastMessageAt = ctx.clock.now();
  const [row] = await trx('conversations')
    .insert({ candidateId, recruiterId, jobId, lastMessageAt })
    .onConflict(['candidateId', 'recruiterId'])
    .merge(jobId ? ['jobId'] : ['recruiterId'])
    .returning('id');
  const conversationId = found(row, 'conversation').id;
  await trx('conversationMembers')
    .insert([
      { conversationId, userId: candidateId, partnerId: recruiterId },
      { conversationId, userId: recruiterId, partnerId: candidateId },
    ])
    .onConflict()
    .ignore();
  const userIds = [candidateId, recruiterId];
  await ctx.events.publish(trx, conversationActivity, { kind: 'changed', conversationId, userIds });
  return conversationId;
}

type Draft = Pick<Message, 'conversationId' | 'clientId' | 'text'>;

type Addressed = Draft & { seq: number; senderId: string; recipientId: string };

async function deliver(ctx: Context, trx: Db, draft: Addressed) {
  const { conversationId, seq, senderId, recipientId } = draft;
  const createdAt = ctx.clock.now();
  const mailDueAt = new Date(createdAt.getTime() + LIMITS.unreadMailMinutes * MINUTE_MS);
  const [added] = await addMessage(trx, { ...draft, createdAt, mailDueAt });
  if (!added) return undefined;
  const { pushDueAt, ...message } = added;
  if (!pushDueAt) await notify(ctx, trx, await messageNotices(trx, [{ ...message, recipientId }]));
  await ctx.events.publish(trx, conversationActivity, {
    kind: 'message',
    conversationId,
    seq,
    userIds: [senderId, recipientId],
    ...(message.text.length <= CARRIED_TEXT_LENGTH && { message: presentMessage(message) }),
  });
  return message;
}

/** Stores a message once: a repeat of its `clientId` gives the one stored before. */
export const sendMessage = (ctx: Context, senderId: string, draft: Draft) =>
  ctx.db.transaction(async (trx): Promise<MessageRow> => {
    const { conversationId, clientId } = draft;
    const member = await lockMembership(trx, senderId, conversationId);
    if (!member.isClosed) {
      const place = { seq: member.lastSeq + 1, senderId, recipientId: member.partnerId };
      const added = await deliver(ctx, trx, { ...draft, ...place });
      if (added) return added;
    }
    const earlier = await trx('messages').where({ senderId, clientId }).first();
    if (!earlier) throw new ApiError(410, 'account_deleted', 'This person is no longer available.');
    return earlier;
  });

/** Moves the user's read mark forward, to `upTo` or to the end. If it moves, both people hear of it. */
export const markRead = (ctx: Context, userId: string, conversationId: string, upTo = Infinity) =>
  ctx.db.transaction(async (trx) => {
    const { lastSeq, partnerId, isClosed } = await lockMembership(trx, userId, conversationId);
    const seq = Math.min(upTo, lastSeq);
    if (isClosed) return { seq, moved: false };
    const unreadCount = seq === lastSeq ? 0 : await countFrom(trx, partnerId, conversationId, seq);
    const [moved] = await moveReadMark(trx, { conversationId, userId, seq, unreadCount });
    if (!moved) return { seq, moved: false };
    if (unreadCount === 0)
      await withdrawNotices(trx, { userId, url: conversationPath(conversationId) });
    await ctx.events.publish(trx, conversationActivity, {
      kind: 'read',
      conversationId,
      seq,
      readerId: userId,
      userIds: [userId, partnerId],
    });
    return { seq, moved: true };
  });

async function countFrom(db: Db, senderId: string, conversationId: string, afterSeq: number) {
  const [row] = await db('messages')
    .where({ conversationId, senderId })
    .where('seq', '>', afterSeq)
    .count<{ count: number }[]>();
  return row?.count ?? 0;
}
