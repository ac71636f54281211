import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { registerLocalData } from '@/store/local-data';
import { currentSession } from '@/store/session';

import { isGone } from './errors';

const KEY = 'query-cache';
/** Android stores a value of over 2 MB, and then fails to read it back. */
const MOST_BYTES = 1_900_000;
/** How many answers are kept beside those with `persist: true`. */
const MOST_RECENT = 60;

/** The cache is not encrypted, so an answer with a token or a license number is never stored. */
const SECRET_FIELD = /"(token|number)":"/;
/** A share link or an invite, as in a message. Whoever has one can open it. */
const SECRET_LINK = /https?:\/\/[^\s"\\]+?\/[si]\/[\w-]{22}(?![\w-])/g;
/** Stands for such a link in a stored answer, until that has been read again. */
export const HIDDEN_LINK = '[link hidden offline]';

type StoredQuery = DehydratedState['queries'][number];

registerLocalData(() => AsyncStorage.removeItem(KEY));

/** What is not even kept in memory, with `gcTime: 0`, is not stored either. */
const mayBeStored = ({ meta, gcTime, state }: Query) =>
  (meta?.persist ?? gcTime > 0) && state.data !== undefined && !isGone(state.error);

/** The last good answer, marked so that the next start refreshes it. */
function toJson(query: StoredQuery) {
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  const json = JSON.stringify({ ...query, state: { ...query.state, ...settled } });
  return SECRET_FIELD.test(json) ? [] : [json.replace(SECRET_LINK, HIDDEN_LINK)];
}

/** Takes them in order, and passes over each that would not fit. */
function fitting(answers: string[]) {
  // A character takes three bytes at most, so nearly every cache needs no measuring.
  if (answers.reduce((sum, { length }) => sum + length * 3, 0) <= MOST_BYTES) return answers;
  const encoder = new TextEncoder();
  let room = MOST_BYTES;
  return answers.filter((json) => {
    const bytes = encoder.encode(json).length;
    if (bytes > room) return false;
    room -= bytes;
    return true;
  });
}

function serialize({ buster, timestamp, clientState: { queries } }: PersistedClient) {
  // Smallest first, so that one long list cannot cost the brief.
  const always = queries
    .filter(({ meta }) => meta?.persist)
    .flatMap(toJson)
    .sort((a, b) => a.length - b.length);
  const recent = queries
    .filter(({ meta }) => !meta?.persist)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_RECENT)
    .flatMap(toJson);
  const state = `{"mutations":[],"queries":[${fitting([...always, ...recent]).join()}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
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
    dehydrateOptions: { shouldDehydrateQuery: mayBeStored },
  });
  // A cache that cannot be read is dropped, and the app starts without it.
  return { stop, restored: restoring.catch(() => undefined) };
}
