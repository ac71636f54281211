import {
  notice as noticeSchema,
  type Notice,
  type NotificationKind,
} from '@hjs/domain/schemas/notification';
import { NOTIFICATION_LABELS } from '@hjs/domain/format/notification';
import { PermissionStatus } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { silentNotifier, type Notifier } from './notifier-types';

type Expo = typeof ExpoNotifications;
type Request = ExpoNotifications.NotificationRequest;

const noticeIn = ({ content: { title, body, data } }: Request) =>
  noticeSchema.safeParse({ ...data, title: title ?? '', body: body ?? '' }).data;

/** iOS reports a date trigger as an interval, so the moment travels in the data. */
const contentOf = ({ title, body, kind, key, url, reminderIds }: Notice, at: number) => ({
  title,
  body,
  sound: true,
  data: { kind, key, url, reminderIds, at },
});

/** Only what this app raised itself has one; a remote push has none. */
function momentOf({ content }: Request) {
  const at = content.data?.at;
  return typeof at === 'number' ? at : undefined;
}

function permissionFrom(answer: ExpoNotifications.NotificationPermissionsStatus) {
  if (!answer.granted) return answer.canAskAgain ? 'askable' : 'denied';
  // Android can hold the permission while its owner has the app's notifications switched off.
  return answer.status === PermissionStatus.DENIED ? 'denied' : 'granted';
}

/** Android files each notification under a channel, which its owner can silence by itself. */
async function makeChannel(expo: Expo, kind: NotificationKind) {
  if (Platform.OS !== 'android') return;
  const isUrgent = kind === 'credential_expiry' || kind === 'message';
  await expo.setNotificationChannelAsync(kind, {
    name: NOTIFICATION_LABELS[kind],
    importance: isUrgent ? expo.AndroidImportance.HIGH : expo.AndroidImportance.DEFAULT,
  });
}

function onArrival(expo: Expo, handler: (notice: Notice) => Promise<boolean>) {
  expo.setNotificationHandler({
    async handleNotification({ request }) {
      const notice = noticeIn(request);
      const isWanted = notice ? await handler(notice).catch(() => true) : true;
      const show = isWanted || momentOf(request) !== undefined;
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });
}

function onTap(expo: Expo, handler: (notice: Notice) => void) {
  // The tap that launched the app can come both as the last response and as an event.
  let handled: string | undefined;
  function take(response: ExpoNotifications.NotificationResponse | null) {
    if (!response) return;
    expo.clearLastNotificationResponse();
    const { request, date } = response.notification;
    const notice = noticeIn(request);
    const tap = `${request.identifier} ${date}`;
    if (notice && tap !== handled) handler(notice);
    handled = tap;
  }
  const subscription = expo.addNotificationResponseReceivedListener(take);
  take(expo.getLastNotificationResponse());
  return () => subscription.remove();
}

function createNotifier(expo: Expo): Notifier {
  const tray = async () =>
    (await expo.getPresentedNotificationsAsync()).map(({ request }) => request);

  return {
    isPhone: true,
    permission: async () => permissionFrom(await expo.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its prompt only to an app that has a channel.
      await makeChannel(expo, 'message');
      return permissionFrom(await expo.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),

    async show(notice) {
      await makeChannel(expo, notice.kind);
      await expo.scheduleNotificationAsync({
        identifier: notice.key,
        content: contentOf(notice, Date.now()),
        trigger: { channelId: notice.kind },
      });
    },
    async schedule({ notice, at }) {
      await makeChannel(expo, notice.kind);
      await expo.scheduleNotificationAsync({
        identifier: notice.key,
        content: contentOf(notice, at),
        trigger: { type: expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: notice.kind },
      });
    },
    scheduled: async () =>
      (await expo.getAllScheduledNotificationsAsync()).flatMap((request) => {
        const notice = noticeIn(request);
        return notice ? { notice, at: momentOf(request) ?? 0 } : [];
      }),
    cancel: (key) => expo.cancelScheduledNotificationAsync(key),

    inTray: async () => (await tray()).flatMap((request) => noticeIn(request) ?? []),
    async dismiss(matches) {
      for (const request of await tray()) {
        const notice = noticeIn(request);
        if (notice && matches(notice)) await expo.dismissNotificationAsync(request.identifier);
      }
    },
    async clear() {
      await expo.cancelAllScheduledNotificationsAsync();
      await expo.dismissAllNotificationsAsync();
      expo.clearLastNotificationResponse();
    },
    onArrival: (handler) => onArrival(expo, handler),
    onTap: (handler) => onTap(expo, handler),
  };
}

function load(): Notifier {
  try {
    // Loading the package throws in a host app that lacks its native side. The app must still start.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return createNotifier(require('expo-notifications') as Expo);
  } catch {
    return silentNotifier;
  }
}

export const notifier = load();
