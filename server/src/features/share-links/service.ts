import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import type { ShareLink, ShareLinkInput } from '@hjs/domain/schemas/share-link';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { ShareLinkRow } from '../../db/tables/share-links';
import { found, invalidField, limitReached } from '../../http/api-error';
import { randomToken } from '../../tokens';
import { requireOwnCredentials } from '../credentials/policy';
import { isOpen, shareLinksOf, statusReader } from './policy';

const presentShareLink = (
  { settings }: Context,
  row: ShareLinkRow,
  status: ShareLink['status'],
): ShareLink => ({
  id: row.id,
  url: `${settings.publicUrl}/s/${row.token}`,
  credentialIds: row.credentialIds,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt?.toISOString() ?? null,
  revokedAt: row.revokedAt?.toISOString() ?? null,
  viewCount: row.viewCount,
  status,
});

/** At the cap, the oldest link that has ended gives up its place. */
async function makeRoom(trx: Db, userId: string, now: Date) {
  const held = await shareLinksOf(trx, userId);
  if (held.length < LIMITS.shareLinksPerUser) return;
  const statusOf = await statusReader(trx, userId, now);
  const ended = held.filter((link) => !isOpen(statusOf(link))).at(-1);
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
  if (link.expiresAt !== null && link.expiresAt <= now) {
    throw invalidField('expiresAt', 'Choose a time in the future.');
  }
  await withLock(ctx.db, `share-links:${userId}`, async (trx) => {
    await requireOwnCredentials(trx, userId, link.credentialIds);
    await makeRoom(trx, userId, now);
    await trx('shareLinks').insert(link);
  });
  return presentShareLink(ctx, link, 'active');
}

export async function revokeShareLink(ctx: Context, userId: string, id: string) {
  const { db, clock } = ctx;
  await db('shareLinks').where({ id, userId, revokedAt: null }).update({ revokedAt: clock.now() });
  const link = found(await db('shareLinks').where({ id, userId }).first(), 'link');
  return presentShareLink(ctx, link, 'revoked');
}

export async function listShareLinks(ctx: Context, userId: string) {
  const statusOf = await statusReader(ctx.db, userId, ctx.clock.now());
  const rows = await shareLinksOf(ctx.db, userId);
  return rows.map((row) => presentShareLink(ctx, row, statusOf(row)));
}
