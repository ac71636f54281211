import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { MemberRow } from '../../db/tables/chat';
import { notBarred } from '../../db/tables/moderation';
import { found } from '../../http/api-error';

interface Membership extends Pick<MemberRow, 'partnerId'> {
  lastSeq: number;
  isClosed: boolean;
}

/** SQL over `conversations` and `partner`. A block looks like a deleted account, so it tells nothing. */
export const IS_CLOSED = `(partner.deleted_at is not null
  or not ${notBarred('conversations.candidate_id', 'conversations.recruiter_id')})`;

/** Only its two people know that a conversation exists. */
export const membershipsOf = (db: Db, userId: string) =>
  db('conversationMembers as member')
    .join('conversations', 'conversations.id', 'member.conversationId')
    .join('users as partner', 'partner.id', 'member.partnerId')
    .where('member.userId', userId);

const MEMBERSHIP = `
  select partner_id, last_seq, ${IS_CLOSED} as is_closed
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
