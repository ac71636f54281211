import { searchApi } from '@hjs/domain/api/search';
import { completeQuery } from '@hjs/domain/schemas/search';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { presentJob } from '../jobs/presenter';
import { searchJobs } from './service';

export const search: Feature = {
  routes: [
    route(searchApi.jobs, async ({ ctx, user, query: { type, radius, page, ...rest } }) => {
      const query = completeQuery({ ...rest, jobType: type, radiusMiles: radius });
      const { items, ...paging } = await searchJobs(ctx.db, user, query, page);
      return { items: items.map(presentJob), ...paging };
    }),
  ],
};
