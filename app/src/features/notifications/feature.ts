import { notifier } from '@/device/notifications';
import type { Feature } from '@/navigation/feature';

import { backgroundRefresh } from './background-refresh';
import { LocalReminders } from './components/LocalReminders';
import { NotificationsListener } from './components/NotificationsListener';
import { PermissionSheet } from './components/PermissionSheet';
import { forgetPermission } from './permission';
import { receive } from './push-service';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { clearTray } from './tray';

declare module '@/navigation/routes' {
  interface ScreenParams {
    NotificationSettings: undefined;
  }
}

// Not in an effect: a reminder must also show over the sign-in screen of an expired session.
notifier.onArrival(receive);

export const notifications: Feature = {
  screens: {
    NotificationSettings: { component: NotificationSettingsScreen, path: 'profile/notifications' },
  },
  effects: [
    // First, so that the tap that launched the app counts as seen before anything is raised.
    { component: NotificationsListener },
    { component: LocalReminders, role: 'candidate' },
    { component: PermissionSheet },
  ],
  clearLocalData: () =>
    Promise.allSettled([clearTray(), forgetPermission(), backgroundRefresh.stop()]),
};
