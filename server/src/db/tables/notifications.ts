import type { Device, InboxItem, NotificationKind } from '@hjs/domain/schemas/notification';

export interface NotificationSettingsRow {
  userId: string;
  reminderHour: number | null;
  email: boolean;
  mutedKinds: NotificationKind[];
}

interface DeviceRow extends Device {
  id: string;
  userId: string;
  sessionId: string | null;
  registeredAt: Date;
}

export interface NotificationRow extends InboxItem {
  userId: string;
  withdrawn: boolean;
  createdAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    notificationSettings: NotificationSettingsRow;
    devices: DeviceRow;
    notifications: NotificationRow;
    deliveries: { deviceId: string; notificationId: string };
  }
}
