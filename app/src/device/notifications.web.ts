import type { Notice } from '@hjs/domain/schemas/notification';
import { silentNotifier, type Notifier } from './notifier-types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

/** A page can raise a notification only while it is open, so nothing is scheduled. */
function createNotifier(): Notifier {
  const tray = new Map<Notification, Notice>();
  const tapHandlers = new Set<(notice: Notice) => void>();

  function dismiss(matches: (notice: Notice) => boolean) {
    for (const [shown, notice] of tray) if (matches(notice)) shown.close();
    return Promise.resolve();
  }

  function raise(notice: Notice) {
    const shown = new Notification(notice.title, { body: notice.body, tag: notice.key });
    tray.set(shown, notice);
    shown.addEventListener('close', () => tray.delete(shown));
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      tapHandlers.forEach((handler) => handler(notice));
    });
  }

  return {
    ...silentNotifier,
    permission: () => Promise.resolve(PERMISSIONS[Notification.permission]),
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    show: (notice) => Promise.resolve(notice).then(raise),
    inTray: () => Promise.resolve([...tray.values()]),
    dismiss,
    clear: () => dismiss(() => true),
    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
  };
}

// Browsers on Android have the API, but refuse it to a page without a service worker.
const isSupported = 'Notification' in globalThis && !navigator.userAgent.includes('Android');

export const notifier = isSupported ? createNotifier() : silentNotifier;
