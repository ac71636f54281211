import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { MemberRow } from '../../db/tables/chat';
import { found } from '../../http/api-error';

interface Membership extends Pick<MemberRow, 'partnerId'> {
  lastSeq: number;
  partnerDeletedAt: Date | null;
}

/** Only its two people know that a conversation exists. */
export const membershipsOf = (db: Db, userId: string) =>
  db('conversationMembers as member')
    .join('conversations', 'conversations.id', 'member.conversationId')
    .join('users as partner', 'partner.id', 'member.partnerId')
    .where('member.userId', userId);

const MEMBERSHIP = `
  select partner_id, last_seq, partner.deleted_at as partner_deleted_at
  from conversation_members
  join conversations on conversations.id = conversation_id
  join users as partner on partner.id = partner_id
  where user_id = :userId and conversation_id = :conversationId`;

function membershipBy(sql: string) {
  const find = prepared<Pick<MemberRow, 'userId' | 'conversationId'>, Membership>(
    'membership',
    sql,
  );
  return async (db: Db, userId: string, conversationId: string) =>
    found((await find(db, { userId, conversationId }))[0], 'conversation');
}

export const requireMembership = membershipBy(MEMBERSHIP);

/**
 * Changes to a conversation take turns, so its messages commit in the order of their numbers and
 * a reader's cursor can skip none.
 */
export const lockMembership = membershipBy(`${MEMBERSHIP} for no key update of conversations`);
