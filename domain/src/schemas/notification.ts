import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, requiredText } from './fields';

export const NOTIFICATION_KINDS = [
  'credential_expiry',
  'message',
  'application',
  'brief',
  'saved_search',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const kind = z.enum(NOTIFICATION_KINDS);

export const pushPayload = z.object({
  kind,
  /** Names the event: one user never gets two notifications with the same key. */
  key: z.string(),
  title: z.string(),
  body: z.string(),
  /** The path in the app that a tap opens. */
  url: z.string(),
});
export type PushPayload = z.infer<typeof pushPayload>;

export const notice = pushPayload.extend({
  /** The credential reminders that it stands for, so that a phone can tell which it has shown. */
  reminderIds: z.array(z.string()).default([]),
});
export type Notice = z.infer<typeof notice>;

export const inboxItem = notice.extend({ id });
export type InboxItem = z.infer<typeof inboxItem>;

export const deviceToken = requiredText(LIMITS.deviceTokenLength, 'Give the device token.');

export const device = z.object({ token: deviceToken, platform: z.enum(['ios', 'android', 'web']) });
export type Device = z.infer<typeof device>;

export const inboxConfirmation = z.object({
  token: deviceToken,
  ids: z.array(id).min(1).max(LIMITS.inboxPageSize),
});

const HOUR_MESSAGE = 'Choose an hour from 0 to 23.';

export const notificationSettings = z.object({
  /** Null follows the profile's shifts. */
  reminderHour: z.int(HOUR_MESSAGE).min(0, HOUR_MESSAGE).max(23, HOUR_MESSAGE).nullable(),
  email: z.boolean(),
  kinds: z.record(kind, z.boolean()),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const notificationSettingsChanges = notificationSettings
  .extend({ kinds: z.partialRecord(kind, z.boolean()) })
  .partial();
export type NotificationSettingsChanges = z.infer<typeof notificationSettingsChanges>;

export const withSettingsChanges = (
  settings: NotificationSettings,
  changes: NotificationSettingsChanges,
): NotificationSettings => ({
  ...settings,
  ...changes,
  kinds: { ...settings.kinds, ...changes.kinds },
});
