import { metaApi } from '@hjs/domain/api/meta';
import { useQuery } from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

/** What this installation offers: sample data, platform sign-in. */
export const useMeta = () =>
  useQuery({
    queryKey: queryKeys.meta,
    queryFn: ({ signal }) => call(metaApi.get, { signal }),
    staleTime: Infinity,
    meta: { persist: true },
  });
