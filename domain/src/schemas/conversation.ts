import { z } from 'zod';
import { formatNumber } from '../format/words';
import { LIMITS } from '../limits';
import { id, instant, isStorable, page, requiredText, UNSTORABLE_MESSAGE } from './fields';

/** In code points, so that an emoji counts once. */
export const messageLength = (text: string) => Array.from(text).length;

export const messageText = z
  .string('Write a message.')
  .regex(/\S/, 'Write a message.')
  .refine(
    (text) => messageLength(text) <= LIMITS.messageLength,
    `Use at most ${formatNumber(LIMITS.messageLength)} characters.`,
  )
  .refine(isStorable, UNSTORABLE_MESSAGE);

/** Chosen by the sender. Sending the same one again stores nothing new. */
export const clientId = requiredText(LIMITS.clientIdLength, 'Give the message a clientId.');

/** A place in a conversation. Its messages are numbered from 1, with no gaps. */
export const seq = z.int32().min(0);

export const message = z.object({
  id,
  conversationId: id,
  seq,
  senderId: id,
  clientId: z.string(),
  text: z.string(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

export const conversation = z.object({
  id,
  /** Null when the other person is unavailable: deleted, suspended, or kept apart by a block. */
  partner: z.object({ id, name: z.string(), organization: z.string().nullable() }).nullable(),
  job: z.object({ id, title: z.string(), facility: z.string().nullable() }).nullable(),
  /** The candidate's application to that job, or else their latest to this recruiter. */
  application: z.object({ id, jobId: id, jobTitle: z.string() }).nullable(),
  lastMessage: z.object({ senderId: id, preview: z.string() }).nullable(),
  /** When it began, until there is a message. */
  lastMessageAt: instant,
  unreadCount: z.int(),
  /** The other person has read up to here. */
  partnerReadSeq: seq,
});
export type Conversation = z.infer<typeof conversation>;

export const conversationsQuery = z.object({ page, partnerId: id.optional() });

const cursor = z.coerce.number<number>().pipe(seq).optional();
export const messagesQuery = z.object({ page, before: cursor, after: cursor });
export type MessagesQuery = z.infer<typeof messagesQuery>;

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
