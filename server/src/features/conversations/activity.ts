import { defineTopic } from '../../adapters/events';

export type Activity = { conversationId: string; userIds: string[] } & (
  | { kind: 'started' }
  | { kind: 'message'; seq: number }
  | { kind: 'read'; seq: number; readerId: string }
);

/** What the sockets of a conversation's two people must hear of, in whichever process they are. */
export const conversationActivity = defineTopic<Activity>('conversation_activity');
