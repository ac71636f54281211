import { experiencesApi, profileApi } from '@hjs/domain/api/profile';
import { route } from '../../http/route';
import type { Feature } from '../feature';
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
      route(endpoint, async ({ ctx, user, body }) => {
        const saved = await saveProfile(ctx, user.id, body);
        await ctx.onProfileSaved?.(ctx, saved);
        return saved;
      }),
    ),
    route(experiencesApi.list, async ({ ctx, user }) => ({
      items: (await experiencesOf(ctx.db, [user.id])).map(presentExperience),
    })),
    route(experiencesApi.create, async ({ ctx, user, body }) =>
      presentExperience(await addExperience(ctx, user, body)),
    ),
    route(experiencesApi.update, async ({ ctx, user, params, body }) =>
      presentExperience(await editExperience(ctx, user, params.id, body)),
    ),
    route(experiencesApi.remove, ({ ctx, user, params }) =>
      deleteExperience(ctx.db, user.id, params.id),
    ),
  ],
};
