import { LIMITS } from '@hjs/domain/limits';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { requireMembership } from './policy';

interface Viewer {
  socketId: string;
  userId: string;
}

export async function openConversation(ctx: Context, viewer: Viewer, conversationId: string) {
  const { socketId, userId } = viewer;
  await requireMembership(ctx.db, userId, conversationId);
  const expiresAt = new Date(ctx.clock.now().getTime() + LIMITS.conversationOpenSeconds * 1000);
  await ctx
    .db('openConversations')
    .insert({ socketId, userId, conversationId, expiresAt })
    .onConflict('socketId')
    .merge();
}

export async function closeConversation(db: Db, socketId: string) {
  await db('openConversations').where({ socketId }).delete();
}

/** When the user stops counting as having it open, on any device; nothing if they do not now. */
export async function openUntil(db: Db, userId: string, conversationId: string, now: Date) {
  const row = await db('openConversations')
    .where({ conversationId, userId })
    .where('expiresAt', '>', now)
    .first('expiresAt');
  return row?.expiresAt;
}
