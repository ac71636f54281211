import { savedSearchesApi } from '@hjs/domain/api/saved-searches';
import { searchApi } from '@hjs/domain/api/search';
import { completeQuery } from '@hjs/domain/schemas/search';
import { barredRecruiterIds } from '../../db/tables/moderation';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { presentJob } from '../jobs/presenter';
import { digests } from './digests';
import {
  deleteSearch,
  editSearch,
  presentSavedSearch,
  requireSavedSearch,
  saveSearch,
  searchesOf,
} from './saved-searches';
import { jobsInOrder, searchJobs } from './service';

export const search: Feature = {
  routes: [
    route(searchApi.jobs, async ({ ctx, user, query: { type, radius, page, ...rest } }) => {
      const query = completeQuery({ ...rest, jobType: type, radiusMiles: radius });
      const { items, ...paging } = await searchJobs(ctx.db, user, query, page);
      return { items: items.map(presentJob), ...paging };
    }),
    route(savedSearchesApi.list, async ({ ctx, user }) => {
      const rows = await searchesOf(ctx.db, user.id).orderBy([
        { column: 'createdAt', order: 'desc' },
        'id',
      ]);
      return { items: rows.map(presentSavedSearch) };
    }),
    route(savedSearchesApi.get, async ({ ctx, user, params }) => {
      const row = await requireSavedSearch(ctx.db, user.id, params.id);
      const announced = await jobsInOrder(ctx.db, row.newJobIds);
      const barred = await barredRecruiterIds(ctx.db, user.id);
      const newJobs = announced
        .filter(({ status, recruiterId }) => status === 'open' && !barred.includes(recruiterId))
        .map(presentJob);
      return { ...presentSavedSearch(row), newJobs };
    }),
    route(savedSearchesApi.create, async ({ ctx, user, body }) =>
      presentSavedSearch(await saveSearch(ctx, user, body)),
    ),
    route(savedSearchesApi.update, async ({ ctx, user, params, body }) =>
      presentSavedSearch(await editSearch(ctx, user, params.id, body)),
    ),
    route(savedSearchesApi.remove, ({ ctx, user, params }) =>
      deleteSearch(ctx, user.id, params.id),
    ),
  ],
  dueWork: [digests],
};
