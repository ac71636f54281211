import { jobsApi } from '@hjs/domain/api/jobs';
import type { Job, JobDetail } from '@hjs/domain/schemas/job';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findCachedJob } from './cached-jobs';
import { call } from './client';
import { queryKeys } from './query-keys';

/** A card's job lacks `quotes` until the server has answered. */
type KnownJob = Job & Partial<JobDetail>;

/** Opens at once with what any list knows of the job, online or not, while the server confirms it. */
export function useJob(id: string) {
  const cache = useQueryClient().getQueryCache();
  return useQuery<KnownJob>({
    queryKey: queryKeys.job(id),
    queryFn: ({ signal }) => call(jobsApi.get, { params: { id }, signal }),
    initialData: () => findCachedJob(cache, id),
    staleTime: 0,
  });
}
