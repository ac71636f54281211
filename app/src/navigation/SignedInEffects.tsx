import type { Role } from '@hjs/domain/schemas/user';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { applicationQuery } from '@/api/applications';
import { useUpcomingInterviews } from '@/api/interviews';
import { refresher } from '@/api/refresher';
import { ApplyHost } from '@/features/applications/components/ApplyHost';
import { ChatConnection } from '@/features/conversations/components/ChatConnection';
import { FewerLikeItSheet } from '@/features/feed/components/FewerLikeItSheet';
import { LocalReminders } from '@/features/notifications/components/LocalReminders';
import { NotificationsListener } from '@/features/notifications/components/NotificationsListener';
import { PermissionSheet } from '@/features/notifications/components/PermissionSheet';
import { useNotificationArrival } from '@/features/notifications/hooks/useNotificationArrival';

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
