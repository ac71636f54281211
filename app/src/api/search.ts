import { searchApi } from '@hjs/domain/api/search';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import { useInfiniteQuery } from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

const flag = (isOn: boolean) => (isOn ? ('true' as const) : undefined);

const toParams = (query: SearchQuery) => ({
  keyword: query.keyword || undefined,
  lat: query.lat ?? undefined,
  lng: query.lng ?? undefined,
  radius: query.radiusMiles ?? undefined,
  type: query.jobType.join() || undefined,
  specialty: query.specialty.join() || undefined,
  shift: query.shift.join() || undefined,
  ...(query.minPay !== null && { minPay: query.minPay, payUnit: query.payUnit }),
  postedWithinDays: query.postedWithinDays ?? undefined,
  myStates: flag(query.myStates),
});

const FIRST_PAGE: { page: number; after?: string } = { page: 1 };

/** Pages of open jobs; read them with `pagedItems`. */
export const useJobSearch = (query: SearchQuery, myRole: boolean) =>
  useInfiniteQuery({
    queryKey: [...queryKeys.jobSearch.of(query), { myRole }],
    queryFn: ({ pageParam, signal }) =>
      call(searchApi.jobs, {
        query: { ...toParams(query), myRole: flag(myRole), ...pageParam },
        signal,
      }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ nextPage: page, nextCursor: after }) => (page ? { page, after } : null),
    // Each keystroke is a query of its own, and would crowd out the rest.
    meta: { persist: false },
  });
