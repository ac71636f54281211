import { experiencesApi } from '@hjs/domain/api/experiences';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { presentExperience } from './presenter';
import { addExperience, deleteExperience, editExperience, experiencesOf } from './service';

export const experiences: Feature = {
  routes: [
    route(experiencesApi.list, async ({ ctx, user }) => ({
      items: (await experiencesOf(ctx.db, [user.id])).map(presentExperience),
    })),
    route(experiencesApi.create, async ({ ctx, user, body }) =>
      presentExperience(await addExperience(ctx.db, user.id, body)),
    ),
    route(experiencesApi.update, async ({ ctx, user, params, body }) =>
      presentExperience(await editExperience(ctx.db, user.id, params.id, body)),
    ),
    route(experiencesApi.remove, ({ ctx, user, params }) =>
      deleteExperience(ctx.db, user.id, params.id),
    ),
  ],
};
