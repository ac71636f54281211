import { z } from 'zod';
import { credentialIds } from './credential';
import { id, instant } from './fields';

export const shareLinkInput = z.object({
  credentialIds: credentialIds.min(1, 'Choose at least one credential.'),
  expiresAt: instant.nullish(),
});
export type ShareLinkInput = z.infer<typeof shareLinkInput>;

export const shareLink = z.object({
  id,
  url: z.string(),
  credentialIds: z.array(id),
  createdAt: instant,
  expiresAt: instant.nullable(),
  revokedAt: instant.nullable(),
  viewCount: z.int(),
  /** `ended` is a link whose credentials have all been deleted. */
  status: z.enum(['active', 'paused', 'expired', 'revoked', 'ended']),
});
export type ShareLink = z.infer<typeof shareLink>;
