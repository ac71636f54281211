import { invitesApi } from '@hjs/domain/api/invites';
import type { InviteInput } from '@hjs/domain/schemas/invite';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { CONVERSATIONS_KEY } from './conversations';
import { useCreate } from './create';

export const INVITES_KEY = 'invites';

export function useCreateInvite() {
  const create = useCreate();
  return (body: InviteInput) => create(invitesApi.create, { body });
}

export function useAcceptInvite(token: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (confirm: boolean) =>
      call(invitesApi.accept, { params: { token }, body: { confirm } }),
    onSettled() {
      for (const key of [CONVERSATIONS_KEY, INVITES_KEY]) {
        void queryClient.invalidateQueries({ queryKey: [key] });
      }
    },
  });
}

/** One request for all of a job's applicants. */
export const useApplicantChats = (jobId: string) =>
  useQuery({
    queryKey: [INVITES_KEY, 'job', jobId],
    queryFn: ({ signal }) => call(invitesApi.applicantChats, { params: { id: jobId }, signal }),
  });

export function useInviteApplicant() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => call(invitesApi.inviteApplicant, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [INVITES_KEY] }),
  });
}

export const useApplicationChat = (id: string) =>
  useQuery({
    queryKey: [INVITES_KEY, 'application', id],
    queryFn: ({ signal }) => call(invitesApi.applicationChat, { params: { id }, signal }),
    staleTime: 0,
  });
