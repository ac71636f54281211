import { LIMITS } from '@hjs/domain/limits';
import { useEffect, useEffectEvent } from 'react';

import { useMe } from '@/api/account';
import { useApplications } from '@/api/applications';
import { useCredentials } from '@/api/credentials';
import { useUpcomingInterviews } from '@/api/interviews';
import { useNotificationSettings } from '@/api/notifications';
import { toast } from '@/components/feedback/toast';
import { notifier } from '@/device/notifications';
import { useTimeZone } from '@/device/time-zone';
import { useForeground } from '@/hooks/useForeground';

import { syncLocalReminders } from '../local-reminders';
import { askForNotifications, usePermission } from '../permission';

/** Keeps the phone's own reminders in step with all that they depend on. */
export function LocalReminders() {
  const { user, profile } = useMe();
  const {
    data: credentials,
    isFetching,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  } = useCredentials();
  const interviews = useUpcomingInterviews(LIMITS.interviewDaysAhead).data;
  const applications = useApplications().data?.items;
  const settings = useNotificationSettings().data;
  const timeZone = useTimeZone();
  const permission = usePermission();
  const userId = user.id;
  const shifts = profile?.shifts;

  useEffect(() => {
    // A refresh under way may show that a credential was renewed on another device.
    if (isFetching || !credentials || !settings || !shifts || !permission) return;
    const plans = interviews && applications && { interviews, applications };
    syncLocalReminders({ userId, credentials, plans, settings, shifts, timeZone }).catch(() =>
      toast.error("Reminders couldn't be set on this phone. Reopen the app to try again."),
    );
  }, [
    userId,
    credentials,
    interviews,
    applications,
    settings,
    shifts,
    timeZone,
    permission,
    isFetching,
    dataUpdatedAt,
    errorUpdatedAt,
  ]);

  // Each refresh, even one that fails offline, ends in the effect above.
  useForeground(() => void refetch());

  // On a new phone the wallet is full from the start, so no save would bring the question up.
  const isLoaded = credentials !== undefined;
  const askIfFull = useEffectEvent(() => {
    if (credentials?.length && notifier.isPhone) askForNotifications();
  });
  useEffect(() => {
    if (isLoaded) askIfFull();
  }, [isLoaded]);
  return null;
}
