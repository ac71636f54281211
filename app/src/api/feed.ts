import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import type { MatchesQuery } from '@hjs/domain/schemas/feed';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { call } from './client';
import { paging } from './paging';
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
    queryKey: queryKeys.feed.isHidden(jobId),
    queryFn: ({ signal }) => call(hiddenJobsApi.get, { params: { jobId }, signal }),
  });

export const useFeed = () => useQuery(feedQuery);
export const useSuggestions = () => useQuery(suggestionsQuery);
export const useIsHidden = (jobId: string) => useQuery(hiddenQuery(jobId)).data?.hidden ?? false;

export const useMatches = (choice: Omit<MatchesQuery, 'page'>) =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.feed.matches(choice),
    queryFn: ({ pageParam: page, signal }) =>
      call(feedApi.matches, { query: { ...choice, page }, signal }),
  });

export const useNearbyJobs = () =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.feed.nearby,
    queryFn: ({ pageParam: page, signal }) => call(feedApi.nearby, { query: { page }, signal }),
  });

export const useOtherOpenings = (id: string) =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.otherOpenings(id),
    queryFn: ({ pageParam: page, signal }) =>
      call(feedApi.openings, { params: { id }, query: { page }, signal }),
    meta: { persist: false },
  });

export const useHiddenJobs = () =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.feed.hidden,
    queryFn: ({ pageParam: page, signal }) => call(hiddenJobsApi.list, { query: { page }, signal }),
  });

/** With a job's id, it counts that job's employer too. An old count would be untrue, so none is kept. */
export const useRuleCounts = (jobId?: string) =>
  useQuery({
    queryKey: queryKeys.feed.ruleCounts(jobId),
    queryFn: ({ signal }) => call(feedApi.ruleCounts, { query: { jobId }, signal }),
    gcTime: 0,
  });

const reloadFeed = (queryClient: QueryClient) =>
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed.all });

/** Takes a job that was applied to or hidden off the Feed at once. */
export async function dropFromFeed(queryClient: QueryClient, jobId: string) {
  // An answer that is still on its way predates this change.
  await queryClient.cancelQueries(feedQuery);
  queryClient.setQueryData(feedQuery.queryKey, (feed) => {
    if (!feed) return feed;
    const items = feed.items.filter(({ job }) => job.id !== jobId);
    const matchCount = feed.matchCount - (feed.items.length - items.length);
    return { ...feed, items, matchCount, nearby: feed.nearby.filter(({ id }) => id !== jobId) };
  });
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
