import { jobsApi } from '@hjs/domain/api/jobs';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { requireJob } from './policy';
import { presentJob } from './presenter';
import { editJob, postJob } from './service';

export const jobs: Feature = {
  routes: [
    route(jobsApi.get, async ({ ctx, user, params }) =>
      presentJob(await requireJob(ctx.db, user, params.id)),
    ),
    route(jobsApi.create, async ({ ctx, user, body }) =>
      presentJob(await postJob(ctx, user.id, body)),
    ),
    route(jobsApi.update, async ({ ctx, user, params, body }) =>
      presentJob(await editJob(ctx, user, params.id, body)),
    ),
  ],
};
