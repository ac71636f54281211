import { invitesApi } from '@hjs/domain/api/invites';
import type { InviteInput } from '@hjs/domain/schemas/invite';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

export function useCreateInvite() {
  const create = useCreate();
  return useMutation({ mutationFn: (body: InviteInput) => create(invitesApi.create, { body }) });
}

export function useAcceptInvite(token: string) {
  const create = useCreate();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (confirm: boolean) =>
      create(invitesApi.accept, { params: { token }, body: { confirm } }),
    onSuccess() {
      for (const queryKey of [queryKeys.conversations.all, queryKeys.invites.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** One request for all of a job's applicants. */
export const useApplicantChats = (jobId: string) =>
  useQuery({
    queryKey: queryKeys.invites.ofJob(jobId),
    queryFn: ({ signal }) => call(invitesApi.applicantChats, { params: { id: jobId }, signal }),
  });

export function useInviteApplicant() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => call(invitesApi.inviteApplicant, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.invites.all }),
  });
}

export const useApplicationChat = (id: string) =>
  useQuery({
    queryKey: queryKeys.invites.ofApplication(id),
    queryFn: ({ signal }) => call(invitesApi.applicationChat, { params: { id }, signal }),
    staleTime: 0,
  });
