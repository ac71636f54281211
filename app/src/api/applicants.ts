import { applicantsApi, applicationsApi } from '@hjs/domain/api/applications';
import type { ApplicationStatus } from '@hjs/domain/rules/application-status';
import {
  applicant,
  type ApplicantList,
  type ApplicantsQuery,
} from '@hjs/domain/schemas/application';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { call } from './client';
import { fileDetailsQuery } from './files';
import { paging } from './paging';
import { queryKeys } from './query-keys';

export type ApplicantFilter = Omit<ApplicantsQuery, 'page'>;

/** One job's applicants, or all. Never stored on the phone, and never trusted for long. */
export const useApplicants = (jobId: string | undefined, filter: ApplicantFilter) =>
  useInfiniteQuery({
    queryKey: queryKeys.applicants.of({ jobId, ...filter }),
    queryFn: async ({ client, pageParam: page, signal }) => {
      const query = { ...filter, page };
      const list = await (jobId === undefined
        ? call(applicantsApi.latest, { query, signal })
        : call(applicantsApi.ofJob, { params: { id: jobId }, query, signal }));
      // Spares each file's row a request of its own.
      for (const { resume, credentials } of list.items) {
        for (const file of [resume, ...credentials.map((credential) => credential.file)]) {
          if (file) client.setQueryData(fileDetailsQuery(file.id).queryKey, file);
        }
      }
      return list;
    },
    ...paging,
    // The filters keep their counts while another choice loads.
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });

export function useSetApplicantStatus() {
  const queryClient = useQueryClient();
  const lists = { queryKey: queryKeys.applicants.all };
  return useMutation({
    mutationFn: async ({ id, status }: { id: string; status: ApplicationStatus }) =>
      applicant.parse(await call(applicationsApi.update, { params: { id }, body: { status } })),
    onSuccess: async (saved) => {
      await queryClient.cancelQueries(lists);
      queryClient.setQueriesData<InfiniteData<ApplicantList>>(
        lists,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.map((one) => (one.id === saved.id ? saved : one)),
            })),
          },
      );
      // The counts have changed, and a filter may no longer hold this applicant.
      void queryClient.invalidateQueries(lists);
    },
  });
}
