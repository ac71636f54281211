import { savedSearchesApi } from '@hjs/domain/api/search';
import type { SavedSearchChanges, SavedSearchInput } from '@hjs/domain/schemas/search';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

export const savedSearchesQuery = queryOptions({
  queryKey: queryKeys.savedSearches.list,
  queryFn: async ({ signal }) => (await call(savedSearchesApi.list, { signal })).items,
});

export const useSavedSearches = () => useQuery(savedSearchesQuery);

export const useSavedSearch = (id: string) =>
  useQuery({
    queryKey: queryKeys.savedSearches.one(id),
    queryFn: ({ signal }) => call(savedSearchesApi.get, { params: { id }, signal }),
    // A notification may open it before the app has heard of the digest.
    staleTime: 0,
  });

/** Done only once the screens show the change. */
function useSearchMutation<Input, Result>(mutationFn: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.savedSearches.all }),
  });
}

export function useSaveSearch() {
  const create = useCreate();
  return useSearchMutation((body: SavedSearchInput) => create(savedSearchesApi.create, { body }));
}

export const useEditSearch = (id: string) =>
  useSearchMutation((body: SavedSearchChanges) =>
    call(savedSearchesApi.update, { params: { id }, body }),
  );

export const useMarkSeen = (id: string) =>
  useSearchMutation((jobIds: string[]) =>
    call(savedSearchesApi.markSeen, { params: { id }, body: { jobIds } }),
  );

export const useDeleteSearch = () =>
  useSearchMutation((id: string) => call(savedSearchesApi.remove, { params: { id } }));
