import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { toast } from '@/components/feedback/toast';
import { notifier } from '@/device/notifications';

import { promptForNotifications, usePermission } from '../permission';

function openSettings() {
  if (notifier.openSettings) notifier.openSettings().catch(toast.error);
  else toast.info('Select the icon beside this page’s address, then allow notifications.');
}

const ACTIONS = {
  askable: { label: 'Turn on', onPress: promptForNotifications },
  denied: {
    label: notifier.openSettings ? 'Open settings' : 'How to allow',
    onPress: openSettings,
  },
  unavailable: undefined,
};

/** Shown for as long as this device may not raise notifications. */
export function NotificationsOffBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const permission = usePermission();
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      tone={permission === 'denied' ? 'amber' : 'blue'}
      icon="notifications-off"
      message={`Notifications are ${permission === 'unavailable' ? 'not available here' : 'off'}`}
      action={ACTIONS[permission]}
      style={style}
    />
  );
}
