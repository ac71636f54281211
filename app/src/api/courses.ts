import { coursesApi } from '@hjs/domain/api/credentials';
import type { Course, CourseChanges, CourseInput } from '@hjs/domain/schemas/credential';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { useCreate } from './create';
import { credentialsQuery } from './credentials';
import { queryKeys } from './query-keys';

const coursesQuery = queryOptions({
  queryKey: queryKeys.courses,
  queryFn: async ({ signal }) => (await call(coursesApi.list, { signal })).items,
  meta: { persist: true },
});

/** Newest first. */
export const useCourses = () => useQuery(coursesQuery);

export const useCourse = (id: string) =>
  useQuery({ ...coursesQuery, select: (list) => list.find((one) => one.id === id) ?? null });

function useCourseMutation<Input, Saved>(mutationFn: (input: Input) => Promise<Saved>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // The wallet carries the sums of hours, which the phone's own reminders name.
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries(coursesQuery),
        queryClient.invalidateQueries(credentialsQuery),
      ]),
  });
}

export function useAddCourse() {
  const create = useCreate();
  return useCourseMutation((body: CourseInput) => create(coursesApi.create, { body }));
}

export const useUpdateCourse = ({ id }: Course) =>
  useCourseMutation((body: CourseChanges) => call(coursesApi.update, { params: { id }, body }));

export const useDeleteCourse = ({ id }: Course) =>
  useCourseMutation<undefined, unknown>(() => call(coursesApi.remove, { params: { id } }));
