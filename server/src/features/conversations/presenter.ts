import type { Conversation, Message } from '@hjs/domain/schemas/conversation';
import type { MessageRow } from '../../db/tables/chat';

const PREVIEW_LENGTH = 140;

/** A candidate can accept an invite before giving a name, and the address must not stand in. */
export const shownName = (name: string | null | undefined) => name ?? 'New candidate';

/** It reaches lock screens and the phone's cache, so it leaves out links, which can be secret. */
export function previewOf(text: string) {
  const line = text.replace(/https?:\/\/\S+/gi, '(link)').replace(/\s+/g, ' ');
  const characters = Array.from(line.trim());
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters[PREVIEW_LENGTH] ? '…' : '');
}

export const presentMessage = (row: MessageRow): Message => ({
  id: row.id,
  conversationId: row.conversationId,
  seq: row.seq,
  senderId: row.senderId,
  clientId: row.clientId,
  text: row.text,
  createdAt: row.createdAt.toISOString(),
});

export interface InboxRow {
  id: string;
  lastMessageAt: Date;
  unreadCount: number;
  partnerId: string;
  partnerName: string | null;
  organization: string | null;
  isClosed: boolean;
  partnerReadSeq: number;
  job: Conversation['job'];
  application: Conversation['application'];
  last: { senderId: string; text: string } | null;
}

export function presentConversation(row: InboxRow): Conversation {
  const { id, job, last, partnerReadSeq, unreadCount, organization } = row;
  const shared = { id, job, partnerReadSeq, lastMessageAt: row.lastMessageAt.toISOString() };
  if (row.isClosed)
    return { ...shared, partner: null, application: null, lastMessage: null, unreadCount: 0 };
  return {
    ...shared,
    partner: { id: row.partnerId, name: shownName(row.partnerName), organization },
    application: row.application,
    lastMessage: last && { senderId: last.senderId, preview: previewOf(last.text) },
    unreadCount,
  };
}
