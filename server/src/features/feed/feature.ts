import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { addToList } from '../jobs/job-lists';
import { currentBrief } from './current-brief';
import { briefBuilder } from './daily-build';
import { isHidden, listHiddenJobs, unhideJob } from './hidden-jobs';
import { listOtherOpenings } from './look-alikes';
import { listMatches, listNearby } from './match-lists';
import { presentFeed, suggestChanges } from './read-brief';
import { countRuleEffects } from './rule-counts';
import { dailyBriefs, warmIndex } from './schedule';

export const feed: Feature = {
  routes: [
    route(feedApi.get, async ({ ctx, user }) => presentFeed(ctx, await currentBrief(ctx, user))),
    route(feedApi.refresh, async ({ ctx, user }) =>
      presentFeed(ctx, await currentBrief(ctx, user, { rebuild: true })),
    ),
    route(feedApi.suggestions, async ({ ctx, user }) => ({
      items: suggestChanges(await currentBrief(ctx, user)),
    })),
    route(feedApi.matches, async ({ ctx, user, query }) =>
      listMatches(ctx, await currentBrief(ctx, user), query),
    ),
    route(feedApi.nearby, async ({ ctx, user, query }) =>
      listNearby(ctx, await currentBrief(ctx, user), query.page),
    ),
    route(feedApi.ruleCounts, ({ ctx, user, query }) => countRuleEffects(ctx, user, query.jobId)),
    route(feedApi.openings, ({ ctx, user, params, query }) =>
      listOtherOpenings(ctx.db, user, params.id, query.page),
    ),
    route(hiddenJobsApi.list, ({ ctx, user, query }) =>
      listHiddenJobs(ctx.db, user.id, query.page),
    ),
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
