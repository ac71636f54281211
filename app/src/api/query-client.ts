import { DAY_MS } from '@hjs/domain/rules/calendar';
import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { shareJobs } from './cached-jobs';
import { ApiError, mayHaveArrived } from './errors';
import { queryKeys } from './query-keys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the answer for the next start always, or never; see `query-cache.ts`. */
    queryMeta: { persist?: boolean };
  }
}

const FRESH_MS = 30_000;

// Only the server's own trouble is worth a quiet second try. The rest gets a retry button.
const retry = (failures: number, error: Error) =>
  failures < 1 && error instanceof ApiError && (error.status ?? 0) >= 500;

/** The phone may be behind: the write may have been stored, or met a record that has changed. */
const leavesDoubt = (error: Error) =>
  mayHaveArrived(error) || (error instanceof ApiError && [404, 409].includes(error.status ?? 0));

/**
 * Nothing pauses offline: a request fails at once, which the screen can say, and queries run
 * again on reconnecting. A mutation that has failed is not run again without the user.
 */
export function createQueryClient() {
  const queryCache: QueryCache = new QueryCache({
    onSuccess: (answer) => shareJobs(queryCache, answer),
  });
  const mutationCache = new MutationCache({
    onError(error, _input, _result, _mutation, { client }) {
      const refetchType = onlineManager.isOnline() ? 'active' : 'none';
      if (leavesDoubt(error)) void client.invalidateQueries({ refetchType });
    },
  });

  const queryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
        gcTime: DAY_MS,
        retry,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  // An applicant's files are named in the cache too, and must not reach the recruiter's disk.
  queryClient.setQueryDefaults(queryKeys.file('').slice(0, 1), { meta: { persist: false } });
  return queryClient;
}
