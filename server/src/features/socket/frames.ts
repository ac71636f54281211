import type { ClientFrame, ServerFrame } from '@hjs/domain/schemas/conversation';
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
    case 'message.read': {
      const [{ userId }, { conversationId }] = [client, frame];
      const { seq, moved } = await markRead(ctx, userId, conversationId, frame.seq);
      // A repeat is confirmed too, so that a device knows when to stop sending it.
      return moved ? null : { type: 'message.read', conversationId, userId, seq };
    }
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
