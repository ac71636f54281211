import { experiencesApi, profileApi } from '@hjs/domain/api/profile';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { disclosingRoute } from '../notifications/changes';
import {
  addExperience,
  deleteExperience,
  editExperience,
  experiencesOf,
  presentExperience,
} from './experiences';
import { saveProfile } from './service';

export const profile: Feature = {
  routes: [
    ...[profileApi.save, profileApi.update].map((endpoint) =>
      disclosingRoute(endpoint, async ({ ctx, user, body }) => {
        const saved = await saveProfile(ctx, user.id, body);
        await ctx.onProfileSaved?.(ctx, saved);
        return saved;
      }),
    ),
    route(experiencesApi.list, async ({ ctx, user }) => ({
      items: (await experiencesOf(ctx.db, [user.id])).map(presentExperience),
    })),
    disclosingRoute(experiencesApi.create, async ({ ctx, user, body }) =>
      presentExperience(await addExperience(ctx, user, body)),
    ),
    disclosingRoute(experiencesApi.update, async ({ ctx, user, params, body }) =>
      presentExperience(await editExperience(ctx, user, params.id, body)),
    ),
    disclosingRoute(experiencesApi.remove, ({ ctx, user, params }) =>
      deleteExperience(ctx.db, user.id, params.id),
    ),
  ],
};
