import { useQueryClient } from '@tanstack/react-query';

import { SAVED_SEARCHES_KEY } from '@/api/saved-searches';
import { JOB_SEARCH_KEY } from '@/api/search';
import { useNotificationArrival } from '@/features/notifications/hooks/useNotificationArrival';

export function DigestListener() {
  const queryClient = useQueryClient();
  useNotificationArrival('saved_search', () => {
    void queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
    void queryClient.invalidateQueries({ queryKey: JOB_SEARCH_KEY });
  });
  return null;
}
