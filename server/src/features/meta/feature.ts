import { metaApi } from '@hjs/domain/api/meta';
import { ApiError } from '../../http/api-error';
import { route } from '../../http/route';
import { presentIssuer } from '../auth/issuers';
import type { Feature } from '../feature';
import { privacyPage } from './privacy-page';

export const meta: Feature = {
  routes: [
    route(metaApi.health, async ({ ctx }) => {
      await ctx.db.raw('select 1').catch(() => {
        throw new ApiError(503, 'unavailable', 'The database is not reachable.');
      });
      return { status: 'ok' as const };
    }),
    route(metaApi.get, ({ ctx }) => ({
      sampleData: ctx.settings.sampleData,
      platformSignIn: ctx.settings.issuers.map(presentIssuer),
    })),
  ],
  pages: privacyPage,
};
