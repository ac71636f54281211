import { savedSearchesApi, searchApi } from '@hjs/domain/api/search';
import { completeQuery } from '@hjs/domain/schemas/search';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { digests } from './digests';
import { findStillNew } from './new-matches';
import {
  deleteSearch,
  editSearch,
  markSeen,
  presentSavedSearch,
  requireSavedSearch,
  saveSearch,
  searchesOf,
} from './saved-searches';
import { currentSearchIndex } from './search-index';
import { loadCards, searchJobs } from './service';

export const search: Feature = {
  routes: [
    route(
      searchApi.jobs,
      ({ ctx, user, query: { type, radius, myRole = false, page, after, ...rest } }) => {
        const query = completeQuery({ ...rest, jobType: type, radiusMiles: radius });
        return searchJobs(ctx, user.id, { query, myRole, page, after });
      },
    ),
    route(savedSearchesApi.list, async ({ ctx, user }) => {
      const rows = await searchesOf(ctx.db, user.id).orderBy([
        { column: 'createdAt', order: 'desc' },
        'id',
      ]);
      return { items: rows.map(presentSavedSearch) };
    }),
    route(savedSearchesApi.get, async ({ ctx, user, params }) => {
      const row = await requireSavedSearch(ctx.db, user.id, params.id);
      const hits = await findStillNew(ctx.db, await currentSearchIndex(ctx), row, ctx.clock.now());
      return { ...presentSavedSearch(row), newJobs: await loadCards(ctx.db, hits) };
    }),
    route(savedSearchesApi.create, async ({ ctx, user, body }) =>
      presentSavedSearch(await saveSearch(ctx, user, body)),
    ),
    route(savedSearchesApi.update, async ({ ctx, user, params, body }) =>
      presentSavedSearch(await editSearch(ctx, user, params.id, body)),
    ),
    route(savedSearchesApi.markSeen, ({ ctx, user, params, body }) =>
      markSeen(ctx.db, user.id, params.id, body.jobIds),
    ),
    route(savedSearchesApi.remove, ({ ctx, user, params }) =>
      deleteSearch(ctx, user.id, params.id),
    ),
  ],
  dueWork: [
    digests,
    // So that the first search after a start or an import does not wait for it.
    {
      name: 'search index',
      run: async (ctx) => void (await currentSearchIndex(ctx)).dateOrder(),
    },
  ],
};
