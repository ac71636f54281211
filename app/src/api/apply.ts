import { applicationsApi } from '@hjs/domain/api/applications';
import type { ApplyInput } from '@hjs/domain/schemas/application';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { applicationsQuery, cacheApplication } from './applications';
import { call } from './client';
import { mayHaveArrived } from './errors';
import { dropFromFeed } from './feed';
import { queryKeys } from './query-keys';

export const applyPreferencesQuery = queryOptions({
  queryKey: queryKeys.applyPreferences,
  queryFn: ({ signal }) => call(applicationsApi.preferences, { signal }),
  meta: { persist: true },
});

/** What the recruiter would get. It holds full credential numbers, so it is not kept. */
export const usePreview = (body: ApplyInput) =>
  useQuery({
    queryKey: queryKeys.applyPreview(body),
    queryFn: ({ signal }) => call(applicationsApi.preview, { body, signal }),
    gcTime: 0,
  });

/** Earlier applications to other postings of a job. The sheet does not wait for them. */
export const useLookAlikeApplications = (id: string) =>
  useQuery({
    queryKey: queryKeys.applications.lookAlikes(id),
    queryFn: async ({ signal }) =>
      (await call(applicationsApi.lookAlikes, { params: { id }, signal })).items,
  });

export function useApply() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApplyInput) =>
      call(applicationsApi.apply, { body, idempotencyKey: body.clientId }),
    onSuccess: (application, { jobId }) =>
      Promise.all([cacheApplication(queryClient, application), dropFromFeed(queryClient, jobId)]),
    onError: async (error) => {
      if (mayHaveArrived(error)) return;
      // A refusal means that the phone is behind: on the job, an application or a credential.
      void queryClient.invalidateQueries();
      await queryClient.refetchQueries(applicationsQuery, { cancelRefetch: false });
    },
  });
}
