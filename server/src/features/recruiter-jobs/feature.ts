import { recruiterJobsApi } from '@hjs/domain/api/recruiter-jobs';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { listRecruiterJobs } from './service';

export const recruiterJobs: Feature = {
  routes: [
    route(recruiterJobsApi.list, ({ ctx, user, query }) =>
      listRecruiterJobs(ctx.db, user.id, query),
    ),
  ],
};
