import { accountApi, type Me } from '@hjs/domain/api/account';
import type { InputOf } from '@hjs/domain/api/endpoint';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useTimeZone } from '@/device/time-zone';

import { call } from './client';
import { queryKeys } from './query-keys';

export const meQuery = queryOptions({
  queryKey: queryKeys.me,
  queryFn: ({ signal }) => call(accountApi.me, { signal }),
  meta: { persist: true },
});

/** The account and its profile, which are loaded before any screen of the navigator draws. */
export function useMe(): Me {
  const { data } = useQuery({ ...meQuery, refetchOnMount: false });
  if (!data) throw new Error('useMe is for screens of the signed-in app.');
  return data;
}

export function useDisplayName(): string {
  const { user, profile } = useMe();
  return profile?.displayName ?? user.name ?? '';
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: InputOf<typeof accountApi.update, 'body'>) =>
      call(accountApi.update, { body }),
    onSuccess: (me) => queryClient.setQueryData(meQuery.queryKey, me),
  });
}

export function useResumeSharing() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => call(accountApi.resumeSharing),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries(meQuery),
        queryClient.invalidateQueries({ queryKey: queryKeys.shareLinks }),
      ]),
  });
}

/** Sends the phone's zone at each launch and when it changes, since the user's day follows it. */
export function useTimeZoneSync() {
  const timeZone = useTimeZone();
  // As a query, a send that failed is repeated on reconnecting and on coming to the front.
  useQuery({
    queryKey: queryKeys.timeZone(timeZone),
    staleTime: ({ state }) => (state.data ? 'static' : Infinity),
    gcTime: 0,
    queryFn: async ({ client }) => {
      const known = client.getQueryData(meQuery.queryKey)?.user.timeZone;
      const { user } = await call(accountApi.update, { body: { timeZone } });
      if (user.timeZone !== known) {
        void client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'time-zone' });
      }
      return user.timeZone;
    },
  });
}
