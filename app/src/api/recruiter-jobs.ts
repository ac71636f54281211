import { jobsApi, recruiterJobsApi } from '@hjs/domain/api/jobs';
import type { List } from '@hjs/domain/schemas/fields';
import type { Job, JobChanges, JobInput, JobList, RecruiterJob } from '@hjs/domain/schemas/job';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { shareJobs } from './cached-jobs';
import { call } from './client';
import { useCreate } from './create';
import { paging } from './paging';
import { queryKeys } from './query-keys';

export interface JobFilter {
  status: JobList;
  keyword: string;
  hasApplicants: boolean;
}

/** Pages of the recruiter's own jobs; read them with `pagedItems`. */
export const useRecruiterJobs = (filter: JobFilter) =>
  useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.recruiterJobs.of(filter),
    queryFn: ({ pageParam: page, signal }) =>
      call(recruiterJobsApi.list, { query: { ...filter, page }, signal }),
    // A list that has been left starts again from its first page.
    gcTime: 0,
  });

type Pages = InfiniteData<List<RecruiterJob>>;

/** A job that was closed or reopened leaves the list that it was in. */
const withSaved = (data: Pages, saved: Job): Pages => ({
  ...data,
  pages: data.pages.map((page) => ({
    ...page,
    items: page.items.flatMap((job) => {
      if (job.id !== saved.id) return job;
      return job.status === saved.status ? { ...job, ...saved } : [];
    }),
  })),
});

const lists = { queryKey: queryKeys.recruiterJobs.all };

const reloadLists = (queryClient: QueryClient) =>
  Promise.all([
    queryClient.invalidateQueries(lists),
    queryClient.invalidateQueries({ queryKey: queryKeys.closingJobs }),
  ]);

function useJobMutation<Input>(mutationFn: (input: Input) => Promise<Job>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (saved) => {
      queryClient.setQueriesData<Pages>(lists, (data) => data && withSaved(data, saved));
      shareJobs(queryClient.getQueryCache(), saved);
      void reloadLists(queryClient);
    },
  });
}

export function usePostJob() {
  const create = useCreate();
  return useJobMutation((body: JobInput) => create(jobsApi.create, { body }));
}

export const useUpdateJob = (id: string) =>
  useJobMutation((body: JobChanges) => call(jobsApi.update, { params: { id }, body }));

/** How many of the recruiter's jobs are about to close by themselves. */
export const useClosingCount = () =>
  useQuery({
    queryKey: queryKeys.closingJobs,
    queryFn: async ({ signal }) => (await call(recruiterJobsApi.closing, { signal })).count,
  });

export function useKeepJobs() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => call(recruiterJobsApi.keep),
    onSettled: () => reloadLists(queryClient),
  });
}
