import { rememberChoices, startsOn } from '@hjs/domain/rules/apply-choices';
import type { ApplyInput } from '@hjs/domain/schemas/application';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { applyPreferencesQuery } from '@/api/apply';
import { useCredentials } from '@/api/credentials';
import { useExperiences } from '@/api/experiences';
import { useProfile } from '@/api/profile';
import type { QueryState } from '@/components/feedback/QueryView';
import { useToday } from '@/hooks/useToday';

import { useDraft } from '../apply-store';

/** What the sheet can offer, and how its switches stand: the last choices under the user's draft. */
export function useApplyChoices() {
  const queryClient = useQueryClient();
  const profile = useProfile();
  const draft = useDraft();
  const resumeFileId = draft.resume?.id ?? profile.resumeFileId;
  const today = useToday();
  const sources = [useQuery(applyPreferencesQuery), useExperiences(), useCredentials()] as const;
  const [{ data: last }, { data: experiences }, { data: wallet }] = sources;

  function choose() {
    if (!last || !experiences || !wallet) return undefined;
    const credentials = [...wallet].sort(
      (a, b) => b.kind.localeCompare(a.kind) || b.expiresOn.localeCompare(a.expiresOn),
    );
    // A switch that the sheet does not show is left out: neither shared nor remembered.
    const choices = {
      ...(experiences.length > 0 && {
        includeExperience: draft.includeExperience ?? last.includeExperience,
      }),
      ...(resumeFileId !== null && {
        includeResume: draft.includeResume ?? last.includeResume,
        resumeFileId,
      }),
      sharedCredentialIds: credentials
        .filter((one) => draft.credentials[one.id] ?? startsOn(one, last, today))
        .map(({ id }) => id),
      coverNote: draft.coverNote,
    } satisfies Partial<ApplyInput>;

    /** As the server does, so that the next sheet is right without waiting for it. */
    const remember = () => {
      const remembered = rememberChoices(last, choices, credentials, today);
      queryClient.setQueryData(applyPreferencesQuery.queryKey, remembered);
      void queryClient.invalidateQueries(applyPreferencesQuery);
    };
    return { experiences, credentials, choices, remember };
  }

  const data = choose();
  return {
    data,
    error: data ? null : (sources.find(({ error }) => error)?.error ?? null),
    isFetching: sources.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(sources.map(({ refetch }) => refetch())),
  } satisfies QueryState<unknown>;
}

export type ApplyOffer = NonNullable<ReturnType<typeof useApplyChoices>['data']>;
