import { useQueryClient } from '@tanstack/react-query';

import { APPLICANTS_KEY } from '@/api/applicants';
import { refreshTracker } from '@/api/applications';
import { useNotificationArrival } from '@/features/notifications/hooks/useNotificationArrival';

/** Shows what the other side did as soon as word of it arrives. */
export function TrackerSync() {
  const queryClient = useQueryClient();
  useNotificationArrival('application', () => {
    refreshTracker(queryClient);
    void queryClient.invalidateQueries({ queryKey: [APPLICANTS_KEY] });
  });
  return null;
}
