import { searchApi } from '@hjs/domain/api/search';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import { useInfiniteQuery } from '@tanstack/react-query';

import { call } from './client';
import { paging } from './paging';
import { queryKeys } from './query-keys';

const toParams = (query: SearchQuery) => ({
  keyword: query.keyword || undefined,
  lat: query.lat ?? undefined,
  lng: query.lng ?? undefined,
  radius: query.radiusMiles ?? undefined,
  type: query.jobType.join() || undefined,
  specialty: query.specialty.join() || undefined,
  shift: query.shift.join() || undefined,
});

/** Pages of open jobs; read them with `pagedItems`. */
export const useJobSearch = (query: SearchQuery) =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.jobSearch.of(query),
    queryFn: ({ pageParam: page, signal }) =>
      call(searchApi.jobs, { query: { ...toParams(query), page }, signal }),
    // Each keystroke is a query of its own, and would crowd out the rest.
    meta: { persist: false },
  });
