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
