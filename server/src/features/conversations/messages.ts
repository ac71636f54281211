import { prepared } from '../../db/prepared';
import type { MemberRow, MessageRow } from '../../db/tables/chat';

const MESSAGE_COLUMNS = 'id, conversation_id, seq, sender_id, client_id, text, created_at';

export const findMessage = prepared<Pick<MessageRow, 'conversationId' | 'seq'>, MessageRow>(
  'message',
  `select ${MESSAGE_COLUMNS} from messages where conversation_id = :conversationId and seq = :seq`,
);

/**
 * Stores a message and counts it as unread, or gives no row when its `clientId` is a repeat. While
 * the recipient has the conversation open on any device, the push waits rather than goes away,
 * since a phone that lost its signal still looks open.
 */
export const addMessage = prepared<
  Omit<MessageRow, 'id'> & { recipientId: string; mailDueAt: Date },
  MessageRow & Pick<MemberRow, 'pushDueAt'>
>(
  'add message',
  `with added as (
     insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
     values (:conversationId, :seq, :senderId, :clientId, :text, :createdAt)
     on conflict (sender_id, client_id) do nothing
     returning ${MESSAGE_COLUMNS}
   ), conversation as (
     update conversations set last_seq = :seq, last_message_at = :createdAt
     where id = :conversationId and exists (select from added)
   ), recipient as (
     update conversation_members set
       unread_count = unread_count + 1,
       mail_due_at = case when unread_count = 0 then :mailDueAt else mail_due_at end,
       push_due_at = (
         select expires_at from open_conversations
         where conversation_id = :conversationId and user_id = :recipientId
           and expires_at > :createdAt limit 1
       )
     where conversation_id = :conversationId and user_id = :recipientId
       and exists (select from added)
     returning push_due_at
   )
   select ${MESSAGE_COLUMNS}, push_due_at from added, recipient`,
);

/** Gives no row when the mark is already that far. With nothing unread, no reminder is due. */
export const moveReadMark = prepared<
  Pick<MemberRow, 'conversationId' | 'userId' | 'unreadCount'> & { seq: number },
  Pick<MemberRow, 'readSeq'>
>(
  'read mark',
  `update conversation_members set read_seq = :seq, unread_count = :unreadCount,
     push_due_at = case when :unreadCount > 0 then push_due_at end,
     mail_due_at = case when :unreadCount > 0 then mail_due_at end
   where conversation_id = :conversationId and user_id = :userId and read_seq < :seq
   returning read_seq`,
);
