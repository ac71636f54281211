import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { addToList } from '../jobs/job-lists';
import { briefBuilder } from './daily-build';
import { dailyBriefs, warmIndex } from './schedule';
import { isHidden, readFeed, rebuildFeed, suggestChanges, unhideJob } from './service';

export const feed: Feature = {
  routes: [
    route(feedApi.get, ({ ctx, user }) => readFeed(ctx, user)),
    route(feedApi.refresh, ({ ctx, user }) => rebuildFeed(ctx, user)),
    route(feedApi.suggestions, async ({ ctx, user }) => ({
      items: await suggestChanges(ctx, user.id),
    })),
    route(hiddenJobsApi.get, async ({ ctx, user, params }) => ({
      hidden: await isHidden(ctx.db, user.id, params.jobId),
    })),
    route(hiddenJobsApi.hide, ({ ctx, user, params }) =>
      addToList(ctx, 'hiddenJobs', user, params.jobId),
    ),
    route(hiddenJobsApi.unhide, ({ ctx, user, params }) =>
      unhideJob(ctx.db, user.id, params.jobId),
    ),
  ],
  workers: [briefBuilder],
  dueWork: [warmIndex, dailyBriefs],
};
