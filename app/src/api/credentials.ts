import { credentialsApi } from '@hjs/domain/api/credentials';
import { maskNumber } from '@hjs/domain/format/credential';
import { daysBetween } from '@hjs/domain/rules/calendar';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import type {
  Credential,
  CredentialChanges,
  CredentialInput,
  CredentialStatus,
} from '@hjs/domain/schemas/credential';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useToday } from '@/hooks/useToday';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

/**
 * A credential as the phone keeps it. It has no `number` or `notes`, so that neither can reach the
 * disk and no form can save a masked number, and no `status`, which would go stale.
 */
export type ListedCredential = Omit<Credential, 'number' | 'notes' | 'status'> & {
  maskedNumber: string;
};

const toListed = ({ number, notes, status, ...rest }: Credential): ListedCredential => ({
  ...rest,
  maskedNumber: maskNumber(number),
});

const replaceIn = (list: ListedCredential[] | undefined, id: string, by?: Credential) =>
  list?.filter((one) => one.id !== id).concat(by ? toListed(by) : []);

export const credentialsQuery = queryOptions({
  queryKey: queryKeys.credentials,
  queryFn: async ({ signal }) => (await call(credentialsApi.list, { signal })).items.map(toListed),
  meta: { persist: true },
});

const credentialQuery = (id: string) =>
  queryOptions({
    queryKey: queryKeys.credential(id),
    queryFn: async ({ signal, client }) => {
      const credential = await call(credentialsApi.get, { params: { id }, signal });
      // It may have been added or renewed on another phone since the list was read.
      client.setQueryData(credentialsQuery.queryKey, (list) => replaceIn(list, id, credential));
      return credential;
    },
    staleTime: 0,
  });

/** One credential with its full number and its notes, which are held in memory only. */
export const useFullCredential = (id: string) => useQuery(credentialQuery(id));

/** What the matches and open applications need. */
export const useCredentialDemand = () =>
  useQuery({
    queryKey: queryKeys.credentialDemand,
    queryFn: ({ signal }) => call(credentialsApi.demand, { signal }),
  });

/** A form's promise of privacy rests on this, so no earlier answer is kept. */
export const useCredentialViewers = (id: string) =>
  useQuery({
    queryKey: queryKeys.credentialViewers.of(id),
    queryFn: ({ signal }) => call(credentialsApi.viewers, { params: { id }, signal }),
    staleTime: 0,
    gcTime: 0,
  });

async function showChange(queryClient: QueryClient, id: string, saved?: Credential) {
  // An answer that is still on its way predates this change.
  await queryClient.cancelQueries(credentialsQuery);
  await queryClient.cancelQueries(credentialQuery(id));
  if (saved) queryClient.setQueryData(credentialQuery(id).queryKey, saved);
  queryClient.setQueryData(credentialsQuery.queryKey, (list) => replaceIn(list, id, saved));
  // Applications, their previews and reminders all follow the wallet.
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] !== id });
}

export function useAddCredential() {
  const create = useCreate();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CredentialInput) => create(credentialsApi.create, { body }),
    onSuccess: (saved) => showChange(queryClient, saved.id, saved),
  });
}

export function useUpdateCredential(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CredentialChanges) => call(credentialsApi.update, { params: { id }, body }),
    onSuccess: (saved) => showChange(queryClient, id, saved),
  });
}

export function useDeleteCredential(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => call(credentialsApi.remove, { params: { id } }),
    onSuccess: () => showChange(queryClient, id),
  });
}

export type WalletCredential = ListedCredential & { status: CredentialStatus; daysLeft: number };

const asOf = (today: string, credentials: ListedCredential[]): WalletCredential[] =>
  credentials
    .map((one) => ({
      ...one,
      status: credentialStatus(one.expiresOn, today),
      daysLeft: daysBetween(today, one.expiresOn),
    }))
    .sort((a, b) => a.daysLeft - b.daysLeft || a.name.localeCompare(b.name));

/** The wallet, most urgent first. Status follows the phone's date, so it stays right offline. */
export function useCredentials() {
  const today = useToday();
  const select = useCallback((list: ListedCredential[]) => asOf(today, list), [today]);
  return useQuery({ ...credentialsQuery, select });
}

/** How many are expiring or expired. */
export const useUrgentCount = () =>
  useCredentials().data?.filter(({ status }) => status !== 'valid').length ?? 0;
