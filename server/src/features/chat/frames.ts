import type { ClientFrame, ServerFrame } from '@hjs/domain/schemas/chat-frames';
import type { Context } from '../../context';
import { ApiError, diskFull } from '../../http/api-error';
import { closeConversation, openConversation } from '../conversations/presence';
import { presentMessage } from '../conversations/presenter';
import { markRead, sendMessage } from '../conversations/service';
import type { Peer } from './peer';

/** Does what a signed-in socket asks, and gives the answer if there is one. */
export async function actOn(
  ctx: Context,
  peer: Peer,
  frame: ClientFrame,
): Promise<ServerFrame | null> {
  if (frame.type === 'ping') return { type: 'pong' };
  if (ctx.disk.isLow()) throw diskFull();
  switch (frame.type) {
    case 'auth':
      throw new ApiError(400, 'invalid_request', 'This socket has already signed in.');
    case 'message.send':
      return { type: 'ack', ...presentMessage(await sendMessage(ctx, peer.userId, frame)) };
    case 'message.read':
      await markRead(ctx, peer.userId, frame.conversationId, frame.seq);
      return null;
    case 'conversation.open':
      await openConversation(ctx, peer, frame.conversationId);
      peer.hasOpenConversation = true;
      return null;
    case 'conversation.close':
      await closeConversation(ctx.db, peer.socketId);
      peer.hasOpenConversation = false;
      return null;
  }
}
