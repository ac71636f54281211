import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { InviteRow } from '../../db/tables/chat';
import { ApiError, notFound } from '../../http/api-error';
import { hashToken, keyedHash } from '../../tokens';

export interface Sender {
  name: string | null;
  organization: string | null;
}

type SentInvite = InviteRow & Sender & { senderLeftAt: Date | null };

export const hashAddress = (ctx: Context, email: string) => keyedHash(ctx, 'invitee', email);

export const findInvite = (db: Db, token: string) =>
  db('invites')
    .join('users', 'users.id', 'recruiterId')
    .where({ tokenHash: hashToken(token) })
    .first<SentInvite | undefined>(
      'invites.*',
      'name',
      'organization',
      db.raw('coalesce(deleted_at, suspended_at) as sender_left_at'),
    );

export const inviteUsed = () =>
  new ApiError(410, 'invite_used', 'This invite has already been used.');

export function requireUsable(invite: SentInvite | undefined, now: Date) {
  if (!invite) throw notFound('invite');
  if (invite.usedAt) throw inviteUsed();
  if (invite.expiresAt <= now || invite.senderLeftAt) {
    throw new ApiError(410, 'invite_expired', 'This invite has expired.');
  }
  return invite;
}
