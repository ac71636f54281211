import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { InviteRow } from '../../db/tables/chat';
import { ApiError, notFound } from '../../http/api-error';
import { hashToken, keyedHash } from '../../tokens';

export interface Sender {
  name: string | null;
  organization: string | null;
}

type SentInvite = InviteRow & Sender & { senderDeletedAt: Date | null };

export const hashAddress = (ctx: Context, email: string) => keyedHash(ctx, 'invitee', email);

export const findInvite = (db: Db, token: string) =>
  db('invites')
    .join('users', 'users.id', 'recruiterId')
    .where({ tokenHash: hashToken(token) })
    .first<SentInvite | undefined>(
      'invites.*',
      'name',
      'organization',
      'deletedAt as senderDeletedAt',
    );

export const inviteUsed = () =>
  new ApiError(410, 'invite_used', 'This invite has already been used.');

export function requireUsable(invite: SentInvite | undefined, now: Date) {
  if (!invite) throw notFound('invite');
  if (invite.usedAt) throw inviteUsed();
  if (invite.expiresAt <= now || invite.senderDeletedAt) {
    throw new ApiError(410, 'invite_expired', 'This invite has expired.');
  }
  return invite;
}
