import { DAY_MS } from '@hjs/domain/rules/calendar';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the answer on the phone, unencrypted, for the next start. */
    queryMeta: { persist?: boolean };
  }
}

const FRESH_MS = 30_000;

// Only the server's own trouble is worth a quiet second try. The rest gets a retry button.
const retry = (failures: number, error: Error) =>
  failures < 1 && error instanceof ApiError && (error.status ?? 0) >= 500;

/**
 * Nothing pauses offline: a request fails at once, which the screen can say, and queries run
 * again on reconnecting. A mutation is never repeated without the user.
 */
export const createQueryClient = () =>
  new QueryClient({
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
