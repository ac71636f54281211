import { accountApi } from '@hjs/domain/api/account';
import { applicationsApi, interviewsApi } from '@hjs/domain/api/applications';
import { credentialsApi } from '@hjs/domain/api/credentials';
import { notificationsApi } from '@hjs/domain/api/notifications';
import { LIMITS } from '@hjs/domain/limits';

import { call } from '@/api/client';
import { defineBackgroundTask } from '@/device/background-task';
import { currentTimeZone } from '@/device/time-zone';
import { restoreSession } from '@/store/session';

import { drainInbox } from './inbox';
import { syncLocalReminders } from './local-reminders';

async function readInterviewPlans() {
  const query = { days: LIMITS.interviewDaysAhead };
  const { items: interviews } = await call(interviewsApi.upcoming, { query });
  const applications = interviews.length > 0 ? (await call(applicationsApi.list)).items : [];
  return { interviews, applications };
}

/** What the open app does on coming to the front, without its screens or its query cache. */
export const backgroundRefresh = defineBackgroundTask('refresh-notifications', async () => {
  const session = await restoreSession();
  await drainInbox();
  if (session?.role !== 'candidate') return;
  const timeZone = currentTimeZone();
  const [{ user, profile }, { items: credentials }, settings, plans] = await Promise.all([
    call(accountApi.me),
    call(credentialsApi.list),
    call(notificationsApi.settings),
    // Credential reminders must not depend on it.
    readInterviewPlans().catch(() => undefined),
  ]);
  const shifts = profile?.shifts ?? [];
  await syncLocalReminders({ userId: user.id, credentials, plans, settings, shifts, timeZone });
});
