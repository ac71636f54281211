import { jobsApi, recruiterJobsApi, savedJobsApi } from '@hjs/domain/api/jobs';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { closeEndedJobs } from './close-ended';
import { closingNotices, countClosingSoon, keepClosingSoon } from './closing-soon';
import { addToList, markViewed } from './job-lists';
import { requireJob } from './policy';
import { presentJob } from './presenter';
import { listRecruiterJobs } from './recruiter-jobs';
import { listSavedJobs, savedJobIds, unsaveJob } from './saved-jobs';
import { editJob, postJob } from './service';

export const jobs: Feature = {
  routes: [
    route(jobsApi.get, async ({ ctx, user, params }) => {
      const row = await requireJob(ctx.db, user, params.id);
      if (!row.isViewed) await markViewed(ctx, user, row.id);
      return { ...presentJob(row), quotes: row.quotes };
    }),
    route(jobsApi.create, async ({ ctx, user, body }) =>
      presentJob(await postJob(ctx, user, body)),
    ),
    route(jobsApi.update, async ({ ctx, user, params, body }) =>
      presentJob(await editJob(ctx, user, params.id, body)),
    ),
    route(recruiterJobsApi.list, ({ ctx, user, query }) => listRecruiterJobs(ctx, user, query)),
    route(recruiterJobsApi.closing, async ({ ctx, user }) => ({
      count: await countClosingSoon(ctx, user),
    })),
    route(recruiterJobsApi.keep, async ({ ctx, user }) => ({
      count: await keepClosingSoon(ctx, user),
    })),
    route(savedJobsApi.list, ({ ctx, user, query }) => listSavedJobs(ctx.db, user.id, query.page)),
    route(savedJobsApi.ids, async ({ ctx, user }) => ({
      items: await savedJobIds(ctx.db, user.id),
    })),
    route(savedJobsApi.save, ({ ctx, user, params }) =>
      addToList(ctx, 'savedJobs', user, params.jobId),
    ),
    route(savedJobsApi.unsave, ({ ctx, user, params }) => unsaveJob(ctx.db, user.id, params.jobId)),
  ],
  dueWork: [closeEndedJobs, closingNotices],
};
