import { LIMITS } from '@hjs/domain/limits';
import { conversationPath } from '@hjs/domain/links';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import type { Message } from '@hjs/domain/schemas/conversation';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ConversationRow, MessageRow } from '../../db/tables/chat';
import { ApiError, found } from '../../http/api-error';
import { notify, withdrawNotices } from '../notifications/notify';
import { conversationActivity } from './activity';
import { messageNotices } from './notices';
import { lockMembership } from './policy';
import { openUntil } from './presence';

type Pair = Pick<ConversationRow, 'candidateId' | 'recruiterId'>;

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
  await ctx.events.publish(trx, conversationActivity, { kind: 'started', conversationId, userIds });
  return conversationId;
}

async function announce(ctx: Context, trx: Db, message: MessageRow, recipientId: string) {
  const { conversationId, seq, senderId, createdAt } = message;
  // The push waits rather than goes away, since a phone that lost its signal still looks open.
  const pushDueAt = (await openUntil(trx, recipientId, conversationId, createdAt)) ?? null;
  const mailDueAt = new Date(createdAt.getTime() + LIMITS.unreadMailMinutes * MINUTE_MS);
  await trx.raw(
    `with conversation as (
       update conversations set last_seq = :seq, last_message_at = :createdAt
       where id = :conversationId)
     update conversation_members
     set unread_count = unread_count + 1, push_due_at = :pushDueAt,
       mail_due_at = case when unread_count = 0 then :mailDueAt else mail_due_at end
     where conversation_id = :conversationId and user_id = :recipientId`,
    { conversationId, recipientId, seq, createdAt, pushDueAt, mailDueAt },
  );
  if (!pushDueAt) await notify(ctx, trx, await messageNotices(trx, [{ ...message, recipientId }]));
  const userIds = [senderId, recipientId];
  await ctx.events.publish(trx, conversationActivity, {
    kind: 'message',
    ...{ conversationId, seq, userIds },
  });
}

export type Draft = Pick<Message, 'conversationId' | 'clientId' | 'text'>;

/** Stores a message once: a repeat of its `clientId` gives the one stored before. */
export const sendMessage = (ctx: Context, senderId: string, draft: Draft) =>
  ctx.db.transaction(async (trx): Promise<MessageRow> => {
    const { conversationId, clientId, text } = draft;
    const member = await lockMembership(trx, senderId, conversationId);
    if (!member.partnerDeletedAt) {
      const seq = member.lastSeq + 1;
      const [added] = await trx('messages')
        .insert({ conversationId, seq, senderId, clientId, text, createdAt: ctx.clock.now() })
        .onConflict(['senderId', 'clientId'])
        .ignore()
        .returning('*');
      if (added) {
        await announce(ctx, trx, added, member.partnerId);
        return added;
      }
    }
    const earlier = await trx('messages').where({ senderId, clientId }).first();
    if (!earlier) throw new ApiError(410, 'account_deleted', 'This account has been deleted.');
    return earlier;
  });

/** Moves the user's read mark forward, to `upTo` or to the end. */
export const markRead = (ctx: Context, userId: string, conversationId: string, upTo = Infinity) =>
  ctx.db.transaction(async (trx) => {
    const { lastSeq, readSeq, partnerId } = await lockMembership(trx, userId, conversationId);
    const seq = Math.min(upTo, lastSeq);
    if (seq <= readSeq) return;
    const unreadCount = seq === lastSeq ? 0 : await countFrom(trx, partnerId, conversationId, seq);
    const settled = unreadCount === 0 && { pushDueAt: null, mailDueAt: null };
    await trx('conversationMembers')
      .where({ conversationId, userId })
      .update({ readSeq: seq, unreadCount, ...settled });
    if (settled) await withdrawNotices(trx, { userId, url: conversationPath(conversationId) });
    await ctx.events.publish(trx, conversationActivity, {
      kind: 'read',
      ...{ conversationId, seq, readerId: userId, userIds: [userId, partnerId] },
    });
  });

async function countFrom(db: Db, senderId: string, conversationId: string, afterSeq: number) {
  const [row] = await db('messages')
    .where({ conversationId, senderId })
    .where('seq', '>', afterSeq)
    .count<{ count: number }[]>();
  return row?.count ?? 0;
}
