import { calendarApi } from '@hjs/domain/api/calendar';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { call } from './client';
import { queryKeys } from './query-keys';

// Not kept on the phone: whoever has the link can read the calendar.
const linkQuery = queryOptions({
  queryKey: queryKeys.calendarLink,
  queryFn: ({ signal }) => call(calendarApi.get, { signal }),
  staleTime: 0,
  meta: { persist: false },
});

export const useCalendarLink = () => useQuery(linkQuery);

/** `true` creates the link, and `false` revokes it. */
export function useSetCalendarLink() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isWanted: boolean) =>
      isWanted ? call(calendarApi.create) : call(calendarApi.revoke).then(() => null),
    onSuccess: async (link) => {
      await queryClient.cancelQueries(linkQuery);
      queryClient.setQueryData(linkQuery.queryKey, { link });
    },
  });
}
