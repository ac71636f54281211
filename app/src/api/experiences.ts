import { experiencesApi } from '@hjs/domain/api/profile';
import type { ExperienceChanges, ExperienceInput } from '@hjs/domain/schemas/profile';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

const experiencesQuery = queryOptions({
  queryKey: queryKeys.experiences,
  queryFn: async ({ signal }) => (await call(experiencesApi.list, { signal })).items,
  meta: { persist: true },
});

/** The candidate's positions, the current ones first. */
export const useExperiences = () => useQuery(experiencesQuery);

export const useExperience = (id: string) =>
  useQuery({ ...experiencesQuery, select: (all) => all.find((one) => one.id === id) ?? null });

function useExperienceMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async () => {
      // The server orders the positions. Previews and sent applications show them too.
      void queryClient.invalidateQueries();
      await queryClient.refetchQueries(experiencesQuery, { cancelRefetch: false });
    },
  });
}

export function useAddExperience() {
  const create = useCreate();
  return useExperienceMutation((body: ExperienceInput) => create(experiencesApi.create, { body }));
}

export const useUpdateExperience = () =>
  useExperienceMutation(({ id, ...body }: ExperienceChanges & { id: string }) =>
    call(experiencesApi.update, { params: { id }, body }),
  );

export const useDeleteExperience = () =>
  useExperienceMutation((id: string) => call(experiencesApi.remove, { params: { id } }));
