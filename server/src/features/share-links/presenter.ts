import type { ShareLink } from '@hjs/domain/schemas/share-link';
import type { Context } from '../../context';
import type { ShareLinkRow } from '../../db/tables/share-links';
import { linkStatus } from './policy';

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
