import { useNotificationSettings } from '@/api/notifications';

/** False once the user has turned off both ways in which an expiry reminder comes. */
export function useIsReminded() {
  const settings = useNotificationSettings().data;
  return !settings || settings.kinds.credential_expiry || settings.email;
}
