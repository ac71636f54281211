import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * A function to call on news that these queries, or all, are out of date. A request under way may
 * have been answered before the news, so it waits for that and asks again. A burst shares one refresh.
 */
export function refresher(queryClient: QueryClient, filters: QueryFilters = {}) {
  let waiting = false;
  async function refresh() {
    waiting = true;
    await queryClient.refetchQueries(
      { ...filters, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    waiting = false;
    await queryClient.invalidateQueries(filters);
  }
  return () => {
    if (!waiting) void refresh();
  };
}
