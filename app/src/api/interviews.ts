import { interviewsApi } from '@hjs/domain/api/applications';
import { LIMITS } from '@hjs/domain/limits';
import type { InterviewChanges, InterviewInput } from '@hjs/domain/schemas/application';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

export const useUpcomingInterviews = (days: number = LIMITS.upcomingDays) =>
  useQuery({
    queryKey: queryKeys.applications.upcomingInterviews(days),
    queryFn: async ({ signal }) =>
      (await call(interviewsApi.upcoming, { query: { days }, signal })).items,
    meta: { persist: true },
  });

/** An interview can change the status too, so the form closes once the Tracker has caught up. */
function useInterviewMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.applications.all }),
  });
}

export function useLogInterview(id: string) {
  const create = useCreate();
  return useInterviewMutation((body: InterviewInput) =>
    create(interviewsApi.create, { params: { id }, body }),
  );
}

export const useUpdateInterview = () =>
  useInterviewMutation(({ id, ...body }: InterviewChanges & { id: string }) =>
    call(interviewsApi.update, { params: { id }, body }),
  );

export const useDeleteInterview = () =>
  useInterviewMutation((id: string) => call(interviewsApi.remove, { params: { id } }));
