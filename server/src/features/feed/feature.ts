import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { markJob } from '../jobs/marks';
import { briefBuilder } from './daily-build';
import { isHidden, unhideJob } from './hidden-jobs';
import { dailyBriefs, warmIndex } from './schedule';
import { readFeed, rebuildFeed, suggestChanges } from './service';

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
      markJob(ctx, 'hiddenJobs', user, params.jobId),
    ),
    route(hiddenJobsApi.unhide, ({ ctx, user, params }) =>
      unhideJob(ctx.db, user.id, params.jobId),
    ),
  ],
  workers: [briefBuilder],
  dueWork: [warmIndex, dailyBriefs],
};
