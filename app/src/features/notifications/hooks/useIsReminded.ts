import { useNotificationSettings } from '@/api/notifications';

import { usePermission } from '../permission';

/** False once an expiry reminder can come neither by email nor as a notification on this device. */
export function useIsReminded() {
  const settings = useNotificationSettings().data;
  const mayNotify = (usePermission() ?? 'granted') === 'granted';
  return !settings || settings.email || (settings.kinds.credential_expiry && mayNotify);
}
