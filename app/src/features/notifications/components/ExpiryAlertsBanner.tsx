import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNotificationSettings } from '@/api/notifications';
import { Banner } from '@/components/feedback/Banner';

import { useIsReminded } from '../hooks/useIsReminded';

interface ExpiryAlertsBannerProps {
  /** The settings are already on the screen, so it offers no way to them. */
  inSettings?: boolean;
  /** Shown instead for as long as a reminder can arrive. */
  otherwise?: ReactNode;
}

/** Warns while no expiry reminder can arrive, neither as a notification nor by email. */
export function ExpiryAlertsBanner({ inSettings, otherwise }: ExpiryAlertsBannerProps) {
  const navigation = useNavigation();
  const isWanted = useNotificationSettings().data?.kinds.credential_expiry;
  if (useIsReminded()) return otherwise;

  const cause = isWanted
    ? 'Notifications are off on this device, and so is email.'
    : 'Expiry reminders are off, and so is email.';
  const change = { label: 'Change', onPress: () => navigation.navigate('NotificationSettings') };
  return (
    <Banner
      tone="amber"
      icon="notifications-off"
      message={`No reminder can reach you${isWanted ? ' here' : ''}. ${cause}`}
      action={inSettings ? undefined : change}
    />
  );
}
