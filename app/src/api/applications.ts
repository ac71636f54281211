import { applicationsApi } from '@hjs/domain/api/applications';
import {
  application as applicationSchema,
  type Application,
  type ApplicationChanges,
  type ApplicationList,
  type ExternalInput,
} from '@hjs/domain/schemas/application';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { queryKeys } from './query-keys';

export const applicationsQuery = queryOptions({
  queryKey: queryKeys.applications.list,
  queryFn: ({ signal }) => call(applicationsApi.list, { signal }),
  meta: { persist: true },
});

export const applicationQuery = (id: string) =>
  queryOptions({
    queryKey: queryKeys.applications.one(id),
    queryFn: ({ signal }) => call(applicationsApi.get, { params: { id }, signal }),
    // The recruiter writes the status too.
    staleTime: 0,
  });

export const useHasApplied = (jobId: string) =>
  useQuery({
    ...applicationsQuery,
    select: ({ items }) => items.some((one) => one.jobId === jobId),
    refetchOnMount: false,
  }).data ?? false;

export const useApplications = () => useQuery(applicationsQuery);
export const useApplication = (id: string) => useQuery(applicationQuery(id));

const refreshTracker = (queryClient: QueryClient) =>
  void queryClient.invalidateQueries({ queryKey: queryKeys.applications.all });

/** Shows a change at once, then lets the server confirm it. */
async function changeList(
  queryClient: QueryClient,
  change: (list: ApplicationList) => ApplicationList,
) {
  // An answer that is still on its way predates this change.
  await queryClient.cancelQueries({ queryKey: queryKeys.applications.all });
  queryClient.setQueryData(applicationsQuery.queryKey, (list) => list && change(list));
  refreshTracker(queryClient);
}

export async function cacheApplication(queryClient: QueryClient, saved: Application) {
  const isOther = ({ id }: { id: string }) => id !== saved.id;
  await changeList(queryClient, ({ items, deleted }) => ({
    items: (items.every(isOther)
      ? [saved, ...items]
      : items.map((one) => (isOther(one) ? one : saved))
    ).sort((a, b) => b.appliedAt.localeCompare(a.appliedAt)),
    deleted: deleted.filter(isOther),
  }));
  queryClient.setQueryData(
    applicationQuery(saved.id).queryKey,
    (old) => old && { ...old, ...saved },
  );
}

function useSaveApplication<Input>(mutationFn: (input: Input) => Promise<Application>) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (saved) => cacheApplication(queryClient, saved) });
}

export function useAddExternal() {
  const create = useCreate();
  return useSaveApplication((body: ExternalInput) => create(applicationsApi.addExternal, { body }));
}

export const useUpdateApplication = (id: string) =>
  useSaveApplication(async (body: ApplicationChanges) =>
    applicationSchema.parse(await call(applicationsApi.update, { params: { id }, body })),
  );

export const useRestoreApplication = () =>
  useSaveApplication((id: string) => call(applicationsApi.restore, { params: { id } }));

export function useDeleteApplication({ id, jobId, terms, status, appliedAt }: Application) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => call(applicationsApi.remove, { params: { id } }),
    onSuccess: () =>
      changeList(queryClient, ({ items, deleted }) => ({
        items: items.filter((one) => one.id !== id),
        deleted: jobId && terms ? [{ id, jobId, terms, status, appliedAt }, ...deleted] : deleted,
      })),
  });
}
