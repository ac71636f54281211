import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { InviteRow } from '../../db/tables/chat';
import { notBarred } from '../../db/tables/moderation';
import { ApiError, notFound } from '../../http/api-error';
import { hashToken, keyedHash } from '../../tokens';

export interface Sender {
  name: string | null;
  organization: string | null;
}

type FoundInvite = InviteRow & Sender & { senderLeftAt: Date | null };

export const hashAddress = (ctx: Context, email: string) => keyedHash(ctx, 'invitee', email);

/** An applicant's token is needed again, for their email and their Inbox, so it is derived. */
export const tokenOf = (ctx: Context, inviteId: string) => keyedHash(ctx, 'invite', inviteId);

/**
 * An applicant's invite no longer waits once the two chat or are kept apart. One to a typed address
 * names no account, so a block does not show in it.
 */
export const waitingInvites = ({ clock }: Context, db: Db) =>
  db('invites')
    .whereNull('usedAt')
    .where('invites.expiresAt', '>', clock.now())
    .whereRaw(notBarred('invites.candidate_id', 'invites.recruiter_id'))
    .whereNotExists(
      db('conversations').whereRaw(
        '(candidate_id, recruiter_id) = (invites.candidate_id, invites.recruiter_id)',
      ),
    );

export const findInvite = (db: Db, token: string) =>
  db('invites')
    .join('users', 'users.id', 'recruiterId')
    .where({ tokenHash: hashToken(token) })
    .first<FoundInvite | undefined>(
      'invites.*',
      'name',
      'organization',
      db.raw('coalesce(deleted_at, suspended_at) as sender_left_at'),
    );

export function requireUsable(invite: FoundInvite | undefined, now: Date) {
  if (!invite) throw notFound('invite');
  if (invite.usedAt) throw new ApiError(410, 'invite_used', 'This invite has already been used.');
  if (invite.expiresAt <= now || invite.senderLeftAt) {
    throw new ApiError(410, 'invite_expired', 'This invite has expired.');
  }
  return invite;
}
