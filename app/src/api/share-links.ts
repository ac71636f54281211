import { shareLinksApi } from '@hjs/domain/api/share-links';
import type { ShareLink, ShareLinkInput } from '@hjs/domain/schemas/share-link';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useMinute } from '@/hooks/useToday';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

// Not kept on the phone: whoever has a link can read the full numbers.
const shareLinksQuery = queryOptions({
  queryKey: queryKeys.shareLinks,
  queryFn: async ({ signal }) => (await call(shareLinksApi.list, { signal })).items,
  staleTime: 0,
  meta: { persist: false },
});

const asOf = (now: number, link: ShareLink): ShareLink =>
  link.revokedAt === null && link.expiresAt !== null && Date.parse(link.expiresAt) <= now
    ? { ...link, status: 'expired' }
    : link;

/** A link that runs out shows so by the phone's clock, with no call to the server. */
export function useShareLinks() {
  const now = useMinute();
  return useQuery({ ...shareLinksQuery, select: (links) => links.map((link) => asOf(now, link)) });
}

function useLinkMutation<Input>(mutationFn: (input: Input) => Promise<ShareLink>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (link) => {
      await queryClient.cancelQueries(shareLinksQuery);
      queryClient.setQueryData(shareLinksQuery.queryKey, (links) =>
        links?.some(({ id }) => id === link.id)
          ? links.map((one) => (one.id === link.id ? link : one))
          : links && [link, ...links],
      );
      void queryClient.invalidateQueries(shareLinksQuery);
      void queryClient.invalidateQueries({ queryKey: queryKeys.credentialViewers.all });
    },
  });
}

export function useCreateShareLink() {
  const create = useCreate();
  return useLinkMutation((body: ShareLinkInput) => create(shareLinksApi.create, { body }));
}

export const useRevokeShareLink = () =>
  useLinkMutation((id: string) => call(shareLinksApi.revoke, { params: { id } }));
