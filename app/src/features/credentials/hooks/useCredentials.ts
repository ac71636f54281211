import { daysBetween } from '@hjs/domain/rules/calendar';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import type { CredentialStatus } from '@hjs/domain/schemas/credential';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { credentialsQuery, type ListedCredential } from '@/api/credentials';
import { useToday } from '@/hooks/useToday';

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
