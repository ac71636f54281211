import { useEffect } from 'react';

import { notifier } from '@/device/notifications';
import { useForeground } from '@/hooks/useForeground';
import { useOnline } from '@/hooks/useOnline';
import { openPath } from '@/routes/open-path';
import { useRole } from '@/store/session';

import { backgroundRefresh } from '../background-refresh';
import { drainInbox } from '../inbox';
import { askForNotifications, refreshPermission } from '../permission';
import { receive } from '../push-service';

/** Opens what is tapped, and takes the inbox at launch, in the foreground and on reconnecting. */
export function NotificationsListener() {
  const online = useOnline();
  const role = useRole();

  useEffect(
    () =>
      notifier.onTap((notice) => {
        receive(notice).catch(() => undefined);
        openPath(notice.url);
      }),
    [],
  );
  useEffect(() => {
    void refreshPermission();
    // Where the system allows no background work, the foreground still delivers everything.
    backgroundRefresh.start().catch(() => undefined);
    if (role === 'recruiter' && notifier.isPhone) askForNotifications();
  }, [role]);
  useEffect(() => {
    if (online) void drainInbox();
  }, [online]);
  useForeground(() => {
    void refreshPermission();
    void drainInbox();
  });
  return null;
}
