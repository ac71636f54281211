import { applicantsApi } from '@hjs/domain/api/applicants';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { requireJob } from '../jobs/policy';
import { listApplicants } from './service';

export const applicants: Feature = {
  routes: [
    route(applicantsApi.latest, ({ ctx, user, query }) => listApplicants(ctx, user.id, query)),
    route(applicantsApi.ofJob, async ({ ctx, user, params, query }) => {
      const job = await requireJob(ctx.db, user, params.id);
      return listApplicants(ctx, user.id, { ...query, jobId: job.id });
    }),
  ],
};
