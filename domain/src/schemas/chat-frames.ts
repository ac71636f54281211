import { z } from 'zod';
import { clientId, message, messageText, seq } from './conversation';
import { id } from './fields';

export const CHAT_PATH = '/chat';

/** Why the server closes a socket. */
export const CLOSE_CODES = {
  restarting: 1001,
  serverFault: 1011,
  unauthenticated: 4401,
  tooManySockets: 4409,
  rateLimited: 4429,
};

const frame = <const Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

export const clientFrame = z.discriminatedUnion('type', [
  frame('auth', { token: z.string() }),
  frame('ping', {}),
  frame('message.send', { conversationId: id, clientId, text: messageText }),
  /** Without `seq`, all that the conversation holds. */
  frame('message.read', { conversationId: id, seq: seq.optional() }),
  /** Holds back its pushes for `LIMITS.conversationOpenSeconds`. */
  frame('conversation.open', { conversationId: id }),
  frame('conversation.close', {}),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const serverFrame = z.discriminatedUnion('type', [
  frame('ready', {}),
  frame('pong', {}),
  frame('ack', message.shape),
  frame('message.new', message.shape),
  frame('message.read', { conversationId: id, userId: id, seq }),
  /** Something has changed that no frame told of: read what is shown again. */
  frame('resync', {}),
  /** `GET /notifications` has something new. */
  frame('notifications', {}),
  /** It repeats the refused frame's `clientId` and `conversationId`. */
  frame('error', {
    code: z.string(),
    message: z.string(),
    clientId: z.string().optional(),
    conversationId: id.optional(),
  }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;
