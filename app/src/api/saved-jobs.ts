import { savedJobsApi } from '@hjs/domain/api/jobs';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { call } from './client';
import { paging } from './paging';
import { queryKeys } from './query-keys';

const savedIdsQuery = queryOptions({
  queryKey: queryKeys.savedJobs.ids,
  queryFn: async ({ signal }) => (await call(savedJobsApi.ids, { signal })).items,
  meta: { persist: true },
});

/** Pages of jobs, last saved first; read them with `pagedItems`. */
export const useSavedJobs = () =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.savedJobs.list,
    queryFn: async ({ pageParam: page, signal }) => {
      const { items, nextPage } = await call(savedJobsApi.list, { query: { page }, signal });
      return { items: items.map(({ job }) => job), nextPage };
    },
    meta: { persist: true },
  });

export const useIsSaved = (jobId: string) =>
  useQuery({ ...savedIdsQuery, select: (ids) => ids.includes(jobId) }).data ?? false;

interface SavedChange {
  jobId: string;
  saved: boolean;
}

/** Shows the change at once, and takes it back if the server does not accept it. */
export function useSetSaved() {
  const queryClient = useQueryClient();
  const show = ({ jobId, saved }: SavedChange) =>
    queryClient.setQueryData(savedIdsQuery.queryKey, (ids = []) => {
      const others = ids.filter((id) => id !== jobId);
      return saved ? [...others, jobId] : others;
    });

  return useMutation({
    mutationKey: queryKeys.savedJobs.all,
    // Quick taps reach the server in the order made.
    scope: { id: 'saved-jobs' },
    mutationFn: ({ jobId, saved }: SavedChange) =>
      call(saved ? savedJobsApi.save : savedJobsApi.unsave, { params: { jobId } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries(savedIdsQuery);
      show(change);
    },
    onError: (_error, { jobId, saved }) => show({ jobId, saved: !saved }),
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: queryKeys.savedJobs.all }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: queryKeys.savedJobs.all });
    },
  });
}
