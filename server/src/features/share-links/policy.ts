import type { ShareLink } from '@hjs/domain/schemas/share-link';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ShareLinkRow } from '../../db/tables/share-links';
import { isLinkToken } from '../../tokens';
import { pausedShares } from '../auth/paused-shares';
import { findActiveUser } from '../auth/users';
import { credentialsOf } from '../credentials/policy';

export const shareLinksOf = (db: Db, userId: string) =>
  db('shareLinks').where({ userId }).orderBy('createdAt', 'desc').orderBy('id');

/** Tells the status of any of this user's links, as of now. */
export async function statusReader(db: Db, userId: string, now: Date) {
  const held = new Set(await credentialsOf(db, userId).pluck('id'));
  const paused = await pausedShares(db, [userId]);
  return ({ id, revokedAt, expiresAt, credentialIds }: ShareLinkRow): ShareLink['status'] => {
    if (revokedAt !== null) return 'revoked';
    if (expiresAt !== null && expiresAt <= now) return 'expired';
    if (!credentialIds.some((one) => held.has(one))) return 'ended';
    return paused.has(id) ? 'paused' : 'active';
  };
}

/** It works, or will again once its owner resumes sharing. */
export const isOpen = (status: ShareLink['status']) => status === 'active' || status === 'paused';

/** What a token opens at this moment, or null. The caller cannot tell why it opens nothing. */
export async function findShared({ db, clock }: Context, token: string) {
  const link = isLinkToken(token) ? await db('shareLinks').where({ token }).first() : undefined;
  if (!link || (await statusReader(db, link.userId, clock.now()))(link) !== 'active') return null;
  const owner = await findActiveUser(db, link.userId);
  const credentials = await credentialsOf(db, link.userId).whereIn('id', link.credentialIds);
  return owner ? { link, timeZone: owner.timeZone, credentials } : null;
}

export type Shared = NonNullable<Awaited<ReturnType<typeof findShared>>>;
