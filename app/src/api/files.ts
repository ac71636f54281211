import { filesApi } from '@hjs/domain/api/files';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

export const fileDetailsQuery = (id: string) =>
  queryOptions({
    queryKey: queryKeys.file(id),
    queryFn: ({ signal }) => call(filesApi.describe, { params: { id }, signal }),
    // A stored file never changes.
    staleTime: ({ state }) => (state.data ? 'static' : Infinity),
  });

export const useFileDetails = (id: string) => useQuery(fileDetailsQuery(id));
