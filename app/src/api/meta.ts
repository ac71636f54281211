import { metaApi } from '@hjs/domain/api/meta';
import { useQuery } from '@tanstack/react-query';

import { call } from './client';

/** What this installation offers: sample data, platform sign-in. */
export const useMeta = () =>
  useQuery({
    queryKey: ['meta'],
    queryFn: ({ signal }) => call(metaApi.get, { signal }),
    staleTime: Infinity,
    meta: { persist: true },
  });
