import { invitesApi } from '@hjs/domain/api/invites';
import type { InviteInput } from '@hjs/domain/schemas/invite';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useRole } from '@/store/session';

import { call } from './client';
import { useCreate } from './create';
import { paging } from './paging';
import { queryKeys } from './query-keys';

/** A change after which every list of invites is read again. */
function useInviteMutation<Input, Answer>(mutationFn: (input: Input) => Promise<Answer>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.invites.all }),
  });
}

export function useCreateInvite() {
  const create = useCreate();
  return useInviteMutation((body: InviteInput) => create(invitesApi.create, { body }));
}

export const useSentInvites = () =>
  useInfiniteQuery({
    queryKey: queryKeys.invites.sent,
    queryFn: ({ pageParam: page, signal }) => call(invitesApi.sent, { query: { page }, signal }),
    ...paging,
  });

export const useCancelInvite = () =>
  useInviteMutation((id: string) => call(invitesApi.cancel, { params: { id } }));

/** A recruiter has none. */
export const useReceivedInvites = () =>
  useQuery({
    queryKey: queryKeys.invites.received,
    queryFn: ({ signal }) => call(invitesApi.received, { signal }),
    enabled: useRole() === 'candidate',
  }).data?.items ?? [];

export const useDismissInvite = () =>
  useInviteMutation((id: string) => call(invitesApi.dismiss, { params: { id } }));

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

export const useInviteApplicant = () =>
  useInviteMutation((id: string) => call(invitesApi.inviteApplicant, { params: { id } }));

export const useApplicationChat = (id: string) =>
  useQuery({
    queryKey: queryKeys.invites.ofApplication(id),
    queryFn: ({ signal }) => call(invitesApi.applicationChat, { params: { id }, signal }),
    staleTime: 0,
  });
