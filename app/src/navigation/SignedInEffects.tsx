import type { Role } from '@hjs/domain/schemas/user';
import { useQueryClient } from '@tanstack/react-query';

import { useUpcomingInterviews } from '@/api/interviews';
import { queryKeys } from '@/api/query-keys';
import { ApplyHost } from '@/features/applications/components/ApplyHost';
import { ChatConnection } from '@/features/conversations/components/ChatConnection';
import { LocalReminders } from '@/features/notifications/components/LocalReminders';
import { NotificationsListener } from '@/features/notifications/components/NotificationsListener';
import { PermissionSheet } from '@/features/notifications/components/PermissionSheet';
import { useNotificationArrival } from '@/features/notifications/hooks/useNotificationArrival';

/** What is mounted from the end of onboarding to sign-out, whichever screen is shown. */
export function SignedInEffects({ role }: { role: Role }) {
  const queryClient = useQueryClient();
  const refresh = (...keys: string[][]) =>
    keys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  useNotificationArrival('application', () =>
    refresh(queryKeys.applications.all, queryKeys.applicants.all),
  );
  useNotificationArrival('saved_search', () =>
    refresh(queryKeys.savedSearches.all, queryKeys.jobSearch.all),
  );

  return (
    <>
      {/* First, so that the tap that launched the app counts as seen before anything is raised. */}
      <NotificationsListener />
      <PermissionSheet />
      <ChatConnection />
      {role === 'candidate' && (
        <>
          <LocalReminders />
          <ApplyHost />
          <UpcomingInterviewsLoader />
        </>
      )}
    </>
  );
}

/** Loads them before the Tracker is opened, so that a time and a place can be read with no signal. */
function UpcomingInterviewsLoader() {
  useUpcomingInterviews();
  return null;
}
