import { LIMITS } from '@hjs/domain/limits';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { requireMembership } from './policy';

interface Viewer {
  socketId: string;
  userId: string;
}

const saveOpen = prepared<Viewer & { conversationId: string; expiresAt: Date }>(
  'open conversation',
  `insert into open_conversations (socket_id, user_id, conversation_id, expires_at)
   values (:socketId, :userId, :conversationId, :expiresAt)
   on conflict (socket_id) do update set conversation_id = :conversationId, expires_at = :expiresAt`,
);

export async function openConversation(ctx: Context, viewer: Viewer, conversationId: string) {
  const { socketId, userId } = viewer;
  await requireMembership(ctx.db, userId, conversationId);
  const expiresAt = new Date(ctx.clock.now().getTime() + LIMITS.conversationOpenSeconds * 1000);
  await saveOpen(ctx.db, { socketId, userId, conversationId, expiresAt });
}

export async function closeConversation(db: Db, socketId: string) {
  await db('openConversations').where({ socketId }).delete();
}
