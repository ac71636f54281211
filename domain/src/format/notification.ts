import type { NotificationKind } from '../schemas/notification';

export const NOTIFICATION_LABELS: Record<NotificationKind, string> = {
  credential_expiry: 'Expiry reminders',
  message: 'Messages',
  application: 'Applications',
  brief: 'Daily brief',
  saved_search: 'Saved searches',
};
