import { accountApi } from '@hjs/domain/api/account';
import { credentialsApi } from '@hjs/domain/api/credentials';
import { notificationsApi } from '@hjs/domain/api/notifications';

import { call } from '@/api/client';
import { defineBackgroundTask } from '@/device/background-task';
import { currentTimeZone } from '@/device/time-zone';
import { restoreSession } from '@/store/session';

import { drainInbox } from './inbox';
import { syncLocalReminders } from './local-reminders';

/** What the open app does on coming to the front, without its screens or its query cache. */
export const backgroundRefresh = defineBackgroundTask('refresh-notifications', async () => {
  const session = await restoreSession();
  await drainInbox();
  if (session?.role !== 'candidate') return;
  const timeZone = currentTimeZone();
  const [{ user, profile }, { items: credentials }, settings] = await Promise.all([
    call(accountApi.me),
    call(credentialsApi.list),
    call(notificationsApi.settings),
  ]);
  const shifts = profile?.shifts ?? [];
  await syncLocalReminders({ userId: user.id, credentials, settings, shifts, timeZone });
});
