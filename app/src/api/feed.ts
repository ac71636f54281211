import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

export const feedQuery = queryOptions({
  queryKey: queryKeys.feed.brief,
  queryFn: ({ signal }) => call(feedApi.get, { signal }),
  meta: { persist: true },
});

const suggestionsQuery = queryOptions({
  queryKey: queryKeys.feed.suggestions,
  queryFn: ({ signal }) => call(feedApi.suggestions, { signal }),
  staleTime: 0,
});

const hiddenQuery = (jobId: string) =>
  queryOptions({
    queryKey: queryKeys.hiddenJob(jobId),
    queryFn: ({ signal }) => call(hiddenJobsApi.get, { params: { jobId }, signal }),
  });

export const useFeed = () => useQuery(feedQuery);
export const useSuggestions = () => useQuery(suggestionsQuery);
export const useIsHidden = (jobId: string) => useQuery(hiddenQuery(jobId)).data?.hidden ?? false;

const reloadFeed = (queryClient: QueryClient) =>
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed.all });

/** Takes a job that was applied to or hidden off the Feed at once. */
export async function dropFromFeed(queryClient: QueryClient, jobId: string) {
  // An answer that is still on its way predates this change.
  await queryClient.cancelQueries(feedQuery);
  queryClient.setQueryData(
    feedQuery.queryKey,
    (feed) => feed && { ...feed, items: feed.items.filter(({ job }) => job.id !== jobId) },
  );
  reloadFeed(queryClient);
}

export function useRebuildFeed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => call(feedApi.refresh),
    onSuccess: async (feed) => {
      await queryClient.cancelQueries(feedQuery);
      queryClient.setQueryData(feedQuery.queryKey, feed);
      void queryClient.invalidateQueries(suggestionsQuery);
    },
  });
}

export function useSetHidden(jobId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (hidden: boolean) =>
      call(hidden ? hiddenJobsApi.hide : hiddenJobsApi.unhide, { params: { jobId } }),
    onSuccess: async (_answer, hidden) => {
      await queryClient.cancelQueries(hiddenQuery(jobId));
      queryClient.setQueryData(hiddenQuery(jobId).queryKey, { hidden });
      if (hidden) await dropFromFeed(queryClient, jobId);
      else reloadFeed(queryClient);
    },
  });
}
