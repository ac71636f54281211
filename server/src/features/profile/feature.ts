import { profileApi } from '@hjs/domain/api/profile';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { saveProfile } from './service';

export const profile: Feature = {
  routes: [profileApi.save, profileApi.update].map((endpoint) =>
    route(endpoint, async ({ ctx, user, body }) => {
      const saved = await saveProfile(ctx, user.id, body);
      await ctx.onProfileSaved?.(ctx, saved);
      return saved;
    }),
  ),
};
