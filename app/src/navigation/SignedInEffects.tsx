import type { Role } from '@hjs/domain/schemas/user';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { applicationQuery, useApplications } from '@/api/applications';
import { useUpcomingInterviews } from '@/api/interviews';
import { refresher } from '@/api/refresher';
import { useApplyStore } from '@/features/applications/apply-store';
import { ApplySheet } from '@/features/applications/components/ApplySheet';
import { useApplyChoices } from '@/features/applications/hooks/useApplyChoices';
import { useSheetFollowsRoute } from '@/features/applications/hooks/useSheetRoute';
import { ChatConnection } from '@/features/conversations/components/ChatConnection';
import { FewerLikeItSheet } from '@/features/feed/components/FewerLikeItSheet';
import { LocalReminders } from '@/features/notifications/components/LocalReminders';
import { NotificationsListener } from '@/features/notifications/components/NotificationsListener';
import { PermissionSheet } from '@/features/notifications/components/PermissionSheet';
import { useNotificationArrival } from '@/features/notifications/push-service';
import { useResume } from '@/features/profile/hooks/useResume';

/** What is mounted from the end of onboarding to sign-out, whichever screen is shown. */
export function SignedInEffects({ role }: { role: Role }) {
  const queryClient = useQueryClient();
  const [refreshAll] = useState(() => refresher(queryClient));
  // A message comes over the socket. Any other news may concern any screen.
  useNotificationArrival(({ kind }) => kind !== 'message' && refreshAll());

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
          <FewerLikeItSheet />
          <UpcomingInterviewsLoader />
        </>
      )}
    </>
  );
}

/** Loads them before the Tracker is opened, so that a time and a place can be read with no signal. */
function UpcomingInterviewsLoader() {
  const ids = new Set(useUpcomingInterviews().data?.map(({ applicationId }) => applicationId));
  useQueries({ queries: [...ids].map(applicationQuery) });
  return null;
}

/** Shows the one Apply sheet, and keeps all that it needs loaded, so that it opens with no wait. */
function ApplyHost() {
  const job = useApplyStore((state) => (state.isOpen ? state.job : null));
  const offer = useApplyChoices();
  const applications = useApplications().data;
  useResume();
  useSheetFollowsRoute();
  return job && <ApplySheet key={job.id} job={job} offer={offer} applications={applications} />;
}
