import { experiencesApi } from '@hjs/domain/api/experiences';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from './client';

export const experiencesQuery = queryOptions({
  queryKey: ['experiences'],
  queryFn: async ({ signal }) => (await call(experiencesApi.list, { signal })).items,
  meta: { persist: true },
});

/** The candidate's positions, the current ones first. */
export const useExperiences = () => useQuery(experiencesQuery);
