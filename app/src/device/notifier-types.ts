import type { Notice } from '@hjs/domain/schemas/notification';

/** `askable`: the system will show its prompt. `unavailable`: this device has no notifications. */
export type NotificationPermission = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface ScheduledNotice {
  notice: Notice;
  /** Milliseconds since 1970. */
  at: number;
}

/** The device's own notifications. Each is known by its notice's key. */
export interface Notifier {
  /** A browser raises none while the page is closed, and is asked only after the user acts. */
  isPhone: boolean;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Absent where an app may not open the settings. */
  openSettings?: () => Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Replaces what is scheduled under the same key. */
  schedule(entry: ScheduledNotice): Promise<void>;
  scheduled(): Promise<ScheduledNotice[]>;
  cancel(key: string): Promise<void>;
  inTray(): Promise<Notice[]>;
  dismiss(matches: (notice: Notice) => boolean): Promise<void>;
  /** Cancels, dismisses and forgets everything. */
  clear(): Promise<void>;
  /** Hears each one that arrives while the app is open; a remote push shows only on `true`. */
  onArrival(handler: (notice: Notice) => Promise<boolean>): void;
  /** Hears each tap once, the one that launched the app included. */
  onTap(handler: (notice: Notice) => void): () => void;
}

const nothing = () => Promise.resolve();

export const silentNotifier: Notifier = {
  isPhone: false,
  permission: () => Promise.resolve('unavailable'),
  requestPermission: () => Promise.resolve('unavailable'),
  show: nothing,
  schedule: nothing,
  scheduled: () => Promise.resolve([]),
  cancel: nothing,
  inTray: () => Promise.resolve([]),
  dismiss: nothing,
  clear: nothing,
  onArrival: () => undefined,
  onTap: () => () => undefined,
};
