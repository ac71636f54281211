import { jobsApi } from '@hjs/domain/api/jobs';
import type { Job, JobDetail } from '@hjs/domain/schemas/job';
import {
  queryOptions,
  replaceEqualDeep,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { call } from './client';
import { feedQuery, reloadFeed } from './feed';
import { queryKeys } from './query-keys';

/** A card's job lacks `quotes` until the server has answered. */
type KnownJob = Job & Partial<JobDetail>;

const jobInFeed = (queryClient: QueryClient, id: string) =>
  queryClient.getQueryData(feedQuery.queryKey)?.items.find(({ job }) => job.id === id)?.job;

const jobQuery = (id: string) =>
  queryOptions({
    queryKey: queryKeys.job(id),
    queryFn: async ({ client, signal }): Promise<KnownJob> => {
      const { quotes, ...job } = await call(jobsApi.get, { params: { id }, signal });
      const shown = jobInFeed(client, id);
      // It was edited or closed, so its card is out of date too.
      if (shown && replaceEqualDeep(shown, job) !== shown) reloadFeed(client);
      return { ...job, quotes };
    },
    staleTime: 0,
  });

/** Lets a job's screen open at once from a card, online or not, while the server confirms it. */
export const rememberJob = (queryClient: QueryClient, job: Job) =>
  queryClient.setQueryData(jobQuery(job.id).queryKey, job);

export function useJob(id: string) {
  const queryClient = useQueryClient();
  return useQuery({ ...jobQuery(id), initialData: () => jobInFeed(queryClient, id) });
}
