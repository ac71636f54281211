import type { Db } from '../../db/database';
import type { MemberRow } from '../../db/tables/chat';
import { found } from '../../http/api-error';

export interface Membership extends MemberRow {
  lastSeq: number;
  partnerDeletedAt: Date | null;
}

/** Only its two people know that a conversation exists. */
export const membershipsOf = (db: Db, userId: string) =>
  db('conversationMembers as member')
    .join('conversations', 'conversations.id', 'member.conversationId')
    .join('users as partner', 'partner.id', 'member.partnerId')
    .where('member.userId', userId);

export async function requireMembership(db: Db, userId: string, conversationId: string) {
  const row = await membershipsOf(db, userId)
    .where('member.conversationId', conversationId)
    .first<Membership | undefined>('member.*', 'lastSeq', 'partner.deletedAt as partnerDeletedAt');
  return found(row, 'conversation');
}

/**
 * Changes to a conversation take turns, so its messages commit in the order of their numbers and
 * a reader's cursor can skip none.
 */
export async function lockMembership(trx: Db, userId: string, conversationId: string) {
  await trx('conversations')
    .where({ id: conversationId })
    .whereRaw('? in (candidate_id, recruiter_id)', [userId])
    .forNoKeyUpdate()
    .select('id');
  return requireMembership(trx, userId, conversationId);
}
