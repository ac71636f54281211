import { shareLinksApi } from '@hjs/domain/api/share-links';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { sharePages } from './pages';
import { createShareLink, listShareLinks, revokeShareLink } from './service';

export const shareLinks: Feature = {
  routes: [
    route(shareLinksApi.list, async ({ ctx, user }) => ({
      items: await listShareLinks(ctx, user.id),
    })),
    route(shareLinksApi.create, ({ ctx, user, body }) => createShareLink(ctx, user.id, body)),
    route(shareLinksApi.revoke, ({ ctx, user, params }) =>
      revokeShareLink(ctx, user.id, params.id),
    ),
  ],
  pages: sharePages,
};
