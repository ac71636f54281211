import type { ClientFrame, ServerFrame } from '@hjs/domain/schemas/chat-frames';
import type { Context } from '../../context';
import { ApiError, diskFull } from '../../http/api-error';
import { closeConversation, openConversation } from '../conversations/presence';
import { presentMessage } from '../conversations/presenter';
import { markRead, sendMessage } from '../conversations/service';
import type { Client } from './client';

/** Does what a signed-in socket asks, and gives the answer if there is one. */
export async function actOn(
  ctx: Context,
  client: Client,
  frame: ClientFrame,
): Promise<ServerFrame | null> {
  if (frame.type === 'ping') return { type: 'pong' };
  if (ctx.disk.isLow()) throw diskFull();
  switch (frame.type) {
    case 'auth':
      throw new ApiError(400, 'invalid_request', 'This socket has already signed in.');
    case 'message.send':
      return { type: 'ack', ...presentMessage(await sendMessage(ctx, client.userId, frame)) };
    case 'message.read':
      await markRead(ctx, client.userId, frame.conversationId, frame.seq);
      return null;
    case 'conversation.open':
      await openConversation(ctx, client, frame.conversationId);
      client.hasOpenConversation = true;
      return null;
    case 'conversation.close':
      await closeConversation(ctx.db, client.socketId);
      client.hasOpenConversation = false;
      return null;
  }
}
