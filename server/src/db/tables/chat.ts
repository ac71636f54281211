import type { Message } from '@hjs/domain/schemas/conversation';

interface ConversationRow {
  id: string;
  candidateId: string;
  recruiterId: string;
  jobId: string | null;
  lastSeq: number;
  lastMessageAt: Date;
}

export interface MemberRow {
  conversationId: string;
  userId: string;
  partnerId: string;
  readSeq: number;
  unreadCount: number;
  /** Set while a push is held back because the conversation is open. */
  pushDueAt: Date | null;
  mailDueAt: Date | null;
}

export interface MessageRow extends Omit<Message, 'createdAt'> {
  createdAt: Date;
}

export interface InviteRow {
  id: string;
  recruiterId: string;
  jobId: string | null;
  candidateId: string | null;
  tokenHash: string;
  emailHash: string;
  /** What the recruiter typed, kept only while the invite waits. Never an applicant's address. */
  typedEmail: string | null;
  createdAt: Date;
  expiresAt: Date;
  usedAt: Date | null;
  /** The applicant has taken it out of their Inbox. The recruiter is not told. */
  dismissedAt: Date | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    conversations: ConversationRow;
    conversationMembers: MemberRow;
    messages: MessageRow;
    openConversations: {
      socketId: string;
      conversationId: string;
      userId: string;
      expiresAt: Date;
    };
    invites: InviteRow;
  }
}
