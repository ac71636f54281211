import type { ShareLink } from '@hjs/domain/schemas/share-link';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ShareLinkRow } from '../../db/tables/share-links';
import { pausedShares } from '../auth/paused-shares';
import { findActiveUser } from '../auth/users';
import { credentialsOf } from '../credentials/policy';

const TOKEN = /^[\w-]{22}$/;

export const shareLinksOf = (db: Db, userId: string) =>
  db('shareLinks').where({ userId }).orderBy('createdAt', 'desc').orderBy('id');

export function linkStatus({ revokedAt, expiresAt }: ShareLinkRow, now: Date): ShareLink['status'] {
  if (revokedAt !== null) return 'revoked';
  return expiresAt !== null && expiresAt <= now ? 'expired' : 'active';
}

/** What a token opens at this moment, or null. The caller cannot tell why it opens nothing. */
export async function findShared({ db, clock }: Context, token: string) {
  const link = TOKEN.test(token) ? await db('shareLinks').where({ token }).first() : undefined;
  if (!link || linkStatus(link, clock.now()) !== 'active') return null;
  if ((await pausedShares(db, [link.userId])).has(link.id)) return null;
  const owner = await findActiveUser(db, link.userId);
  const credentials = await credentialsOf(db, link.userId).whereIn('id', link.credentialIds);
  return owner && credentials.length > 0 ? { link, timeZone: owner.timeZone, credentials } : null;
}

export type Shared = NonNullable<Awaited<ReturnType<typeof findShared>>>;
