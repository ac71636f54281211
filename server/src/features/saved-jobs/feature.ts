import { savedJobsApi } from '@hjs/domain/api/saved-jobs';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { markJob } from '../jobs/marks';
import { listSavedJobs, savedJobIds, unsaveJob } from './service';

export const savedJobs: Feature = {
  routes: [
    route(savedJobsApi.list, ({ ctx, user, query }) => listSavedJobs(ctx.db, user.id, query.page)),
    route(savedJobsApi.ids, async ({ ctx, user }) => ({
      items: await savedJobIds(ctx.db, user.id),
    })),
    route(savedJobsApi.save, ({ ctx, user, params }) =>
      markJob(ctx, 'savedJobs', user, params.jobId),
    ),
    route(savedJobsApi.unsave, ({ ctx, user, params }) => unsaveJob(ctx.db, user.id, params.jobId)),
  ],
};
