import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import type { ShareLink, ShareLinkInput } from '@hjs/domain/schemas/share-link';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { ShareLinkRow } from '../../db/tables/share-links';
import { found, invalidField, limitReached } from '../../http/api-error';
import { randomToken } from '../../tokens';
import { pausedShares } from '../auth/paused-shares';
import { requireOwnCredentials } from '../credentials/policy';
import { linkStatus, shareLinksOf } from './policy';

/** At the cap, the oldest link that has ended gives up its place. */
async function makeRoom(trx: Db, userId: string, now: Date) {
  const held = await shareLinksOf(trx, userId);
  if (held.length < LIMITS.shareLinksPerUser) return;
  const ended = held.filter((link) => linkStatus(link, now) !== 'active').at(-1);
  if (!ended) {
    throw limitReached(`You have ${LIMITS.shareLinksPerUser} active links. Revoke one first.`);
  }
  await trx('shareLinks').where({ id: ended.id }).delete();
}

export async function createShareLink(ctx: Context, userId: string, input: ShareLinkInput) {
  const now = ctx.clock.now();
  const link: ShareLinkRow = {
    id: randomUUID(),
    userId,
    token: randomToken(128),
    credentialIds: input.credentialIds,
    createdAt: now,
    expiresAt: input.expiresAt == null ? null : new Date(input.expiresAt),
    revokedAt: null,
    viewCount: 0,
  };
  if (linkStatus(link, now) !== 'active') {
    throw invalidField('expiresAt', 'Choose a time in the future.');
  }
  await withLock(ctx.db, `share-links:${userId}`, async (trx) => {
    await requireOwnCredentials(trx, userId, link.credentialIds);
    await makeRoom(trx, userId, now);
    await trx('shareLinks').insert(link);
  });
  return link;
}

export async function revokeShareLink({ db, clock }: Context, userId: string, id: string) {
  await db('shareLinks').where({ id, userId, revokedAt: null }).update({ revokedAt: clock.now() });
  return found(await db('shareLinks').where({ id, userId }).first(), 'link');
}

export const presentShareLink = ({ settings, clock }: Context, row: ShareLinkRow): ShareLink => ({
  id: row.id,
  url: `${settings.publicUrl}/s/${row.token}`,
  credentialIds: row.credentialIds,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt?.toISOString() ?? null,
  revokedAt: row.revokedAt?.toISOString() ?? null,
  viewCount: row.viewCount,
  status: linkStatus(row, clock.now()),
});

export async function listShareLinks(ctx: Context, userId: string) {
  const paused = await pausedShares(ctx.db, [userId]);
  return (await shareLinksOf(ctx.db, userId)).map((row): ShareLink => {
    const link = presentShareLink(ctx, row);
    return link.status === 'active' && paused.has(link.id) ? { ...link, status: 'paused' } : link;
  });
}
