import { citiesApi } from '@hjs/domain/api/cities';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

export const MIN_CITY_SEARCH = 2;

export const useCitySearch = (q: string) =>
  useQuery({
    queryKey: queryKeys.cities(q),
    queryFn: ({ signal }) => call(citiesApi.search, { query: { q }, signal }),
    enabled: q.length >= MIN_CITY_SEARCH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
