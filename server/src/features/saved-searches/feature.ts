import { savedSearchesApi } from '@hjs/domain/api/saved-searches';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { presentJob } from '../jobs/presenter';
import { jobsInOrder } from '../search/service';
import { digests } from './digests';
import { requireSavedSearch, searchesOf } from './policy';
import { presentSavedSearch } from './presenter';
import { deleteSearch, editSearch, saveSearch } from './service';

export const savedSearches: Feature = {
  routes: [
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
      const newJobs = announced.filter(({ status }) => status === 'open').map(presentJob);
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
