import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { registerLocalData } from '@/store/local-data';
import { currentSession } from '@/store/session';

const KEY = 'query-cache';

/** Android stores a value of over 2 MB, and then fails to read it back. */
const MOST_BYTES = 1_900_000;

registerLocalData(() => AsyncStorage.removeItem(KEY));

/** Leaves out the largest answers until the rest fit, so one long list cannot cost the brief. */
function fitting<Query>(queries: Query[]) {
  const encoder = new TextEncoder();
  let total = 0;
  return queries
    .map((query) => ({ query, bytes: encoder.encode(JSON.stringify(query)).length }))
    .sort((a, b) => a.bytes - b.bytes)
    .filter(({ bytes }) => (total += bytes) <= MOST_BYTES)
    .map(({ query }) => query);
}

/** Stores the last good answer of each query, marked so that the next start refreshes it. */
function serialize(client: PersistedClient) {
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, ...settled },
  }));
  const toJson = (kept: typeof queries) =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries: kept } });
  const whole = toJson(queries);
  // A character takes three bytes at most, so nearly every cache needs no measuring.
  return whole.length * 3 <= MOST_BYTES ? whole : toJson(fitting(queries));
}

/** Restores an account's stored queries into `queryClient`, and stores them again as they change. */
export function keepQueryCache(queryClient: QueryClient, userId: string) {
  const persister = createAsyncStoragePersister({
    key: KEY,
    throttleTime: 100,
    serialize,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can fall due after the sign-out that cleared the cache.
      setItem: (key, value) =>
        currentSession()?.userId === userId ? AsyncStorage.setItem(key, value) : undefined,
    },
  });
  const [stop, restoring] = persistQueryClient({
    queryClient,
    persister,
    buster: `${userId}:${Constants.expoConfig?.version ?? ''}`,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
  // A cache that cannot be read is dropped, and the app starts without it.
  return { stop, restored: restoring.catch(() => undefined) };
}
