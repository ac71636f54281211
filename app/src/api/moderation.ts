import { moderationApi, type ReportInput } from '@hjs/domain/api/moderation';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

export const useBlocks = () =>
  useQuery({
    queryKey: queryKeys.blocks,
    queryFn: async ({ signal }) => (await call(moderationApi.blocks, { signal })).items,
  });

/** A block changes nearly every list, and may have arrived even when its response did not. */
function useBlockChange(endpoint: typeof moderationApi.block | typeof moderationApi.unblock) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (recruiterId: string) => call(endpoint, { params: { recruiterId } }),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export const useBlock = () => useBlockChange(moderationApi.block);
export const useUnblock = () => useBlockChange(moderationApi.unblock);

export function useReport() {
  const create = useCreate();
  return useMutation({ mutationFn: (body: ReportInput) => create(moderationApi.report, { body }) });
}
