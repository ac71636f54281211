/**
 * Stands in for expo-notifications in every test, and keeps the rules of iOS or Android as the
 * package's native sources state them. Tests play the phone and its owner through `notificationCenter`.
 */
import type * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;
const isIos = () => Platform.OS === 'ios';

type Request = Pick<Expo.NotificationRequest, 'identifier'> & {
  content: Expo.NotificationContentInput;
};
type Shown = { request: Request; date: number };
type Response = { notification: Shown };

const freshState = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the owner answers to the system's prompt. */
  allows: true,
  /** In the foreground nothing shows unless the app's handler says so. */
  inForeground: true,
  channels: new Set<string>(),
  tasks: new Set<string>(),
  pending: new Map<string, Request & { at: number }>(),
  tray: new Map<string, Shown>(),
  /** Everything that has ever alerted the owner, in order. */
  alerts: [] as Expo.NotificationContentInput[],
  lastResponse: null as Response | null,
});

let handler: Expo.NotificationHandler | null = null;
const tapListeners = new Set<(response: Response) => void>();

async function present(request: Request) {
  if (notificationCenter.permission !== 'granted') return;
  const shown = { request: JSON.parse(JSON.stringify(request)) as Request, date: Date.now() };
  if (notificationCenter.inForeground) {
    const behavior = await handler?.handleNotification(shown as Expo.Notification);
    if (!behavior?.shouldShowBanner) return;
  }
  notificationCenter.tray.set(request.identifier, shown);
  notificationCenter.alerts.push(request.content);
}

const takeDue = () =>
  [...notificationCenter.pending.values()]
    .filter(
      ({ at, identifier }) => at <= Date.now() && notificationCenter.pending.delete(identifier),
    )
    .sort((a, b) => a.at - b.at);

export const notificationCenter = {
  ...freshState(),
  reset: () => void Object.assign(notificationCenter, freshState()),
  titles: () => notificationCenter.alerts.map(({ title }) => title),
  schedule: () =>
    [...notificationCenter.pending.values()].map(({ at }) => new Date(at).toISOString()).sort(),
  /** Raises what has fallen due by the test's clock. */
  async fireDue() {
    for (const request of takeDue()) await present(request);
  },
  /** Android deletes what fell due while it was off. iOS shows it late. */
  async turnOn() {
    if (isIos()) await notificationCenter.fireDue();
    else takeDue();
  },
  /** A push from an operator's own sender. */
  push: (data: { title: string; body: string }) =>
    present({
      identifier: `remote-${notificationCenter.alerts.length}`,
      content: { ...data, data },
    }),
  swipeAllAway: () => notificationCenter.tray.clear(),
  /** Taps the newest in the tray. With the app closed, it waits as the last response. */
  tap() {
    const notification = [...notificationCenter.tray.values()].at(-1);
    if (!notification) throw new Error('The tray is empty.');
    notificationCenter.tray.delete(notification.request.identifier);
    notificationCenter.lastResponse = { notification };
    tapListeners.forEach((listener) => listener({ notification }));
  },
};

const permissions = () => ({
  status: notificationCenter.permission,
  granted: notificationCenter.permission === 'granted',
  canAskAgain: notificationCenter.permission !== 'denied',
});

type Trigger = { type?: string; date?: number | Date; channelId?: string } | null;

async function schedule({ trigger, ...request }: Request & { trigger: Trigger }) {
  if (!isIos() && !notificationCenter.channels.has(trigger?.channelId ?? '')) {
    throw new Error('Android needs the channel first.');
  }
  // Without a type, even a trigger that has a date fires at once.
  if (trigger?.type === undefined) return void present(request);
  if (trigger.type !== 'date') throw new Error('Only date triggers work on both systems.');
  const at = Number(trigger.date);
  if (at <= Date.now()) {
    if (isIos()) throw new Error('The time interval must be greater than 0.');
    return void notificationCenter.pending.delete(request.identifier);
  }
  notificationCenter.pending.set(request.identifier, { ...request, at });
  const latestLast = [...notificationCenter.pending.values()].sort((a, b) => a.at - b.at);
  for (const { identifier } of isIos() ? latestLast.slice(IOS_PENDING_LIMIT) : []) {
    notificationCenter.pending.delete(identifier);
  }
  return Promise.resolve();
}

const later =
  <Given extends unknown[]>(run: (...given: Given) => unknown) =>
  (...given: Given) =>
    Promise.resolve().then(() => run(...given));

export const fakeExpoNotifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: later((id: string) => notificationCenter.channels.add(id)),
  getPermissionsAsync: later(permissions),
  requestPermissionsAsync: later(() => {
    const prompts =
      notificationCenter.permission === 'undetermined' &&
      (isIos() || notificationCenter.channels.size > 0);
    if (prompts) notificationCenter.permission = notificationCenter.allows ? 'granted' : 'denied';
    return permissions();
  }),
  scheduleNotificationAsync: schedule,
  getAllScheduledNotificationsAsync: later(() => [...notificationCenter.pending.values()]),
  cancelScheduledNotificationAsync: later((id: string) => notificationCenter.pending.delete(id)),
  cancelAllScheduledNotificationsAsync: later(() => notificationCenter.pending.clear()),
  getPresentedNotificationsAsync: later(() => [...notificationCenter.tray.values()]),
  dismissNotificationAsync: later((id: string) => notificationCenter.tray.delete(id)),
  dismissAllNotificationsAsync: later(() => notificationCenter.tray.clear()),
  setNotificationHandler: (given: typeof handler) => void (handler = given),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => void (notificationCenter.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: Response) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

const definedTasks = new Map<string, () => Promise<unknown>>();

/** Stands in for expo-task-manager and expo-background-task. */
export const fakeBackgroundTasks = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  defineTask: (name: string, run: () => Promise<unknown>) => definedTasks.set(name, run),
  registerTaskAsync: later((name: string) => {
    if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    notificationCenter.tasks.add(name);
  }),
  unregisterTaskAsync: later((name: string) => notificationCenter.tasks.delete(name)),
};

/** Runs what the app has registered, as the system now and then does. */
export const runBackgroundTasks = () =>
  Promise.all([...notificationCenter.tasks].map(async (name) => definedTasks.get(name)?.()));
