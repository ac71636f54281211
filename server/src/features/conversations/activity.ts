import type { Message } from '@hjs/domain/schemas/conversation';
import { defineTopic } from '../../adapters/events';

/** A message up to this long fits in its event however it is encoded, which saves reading it. */
export const CARRIED_TEXT_LENGTH = 1000;

export type Activity = { conversationId: string; userIds: string[] } & (
  | { kind: 'changed' }
  | { kind: 'message'; seq: number; message?: Message }
  | { kind: 'read'; seq: number; readerId: string }
);

/** What the sockets of a conversation's two people must hear of, in whichever process they are. */
export const conversationActivity = defineTopic<Activity>('conversation_activity');
