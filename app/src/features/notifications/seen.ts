import type { Notice } from '@hjs/domain/schemas/notification';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const KEY = 'seen-notifications';

/** A mark matters only until the server's copy has been taken, so the oldest can go. */
const MOST_MARKS = 1000;

let loading: Promise<Set<string>> | undefined;

/** What this device knows that it has shown: notification keys and reminder ids. */
export const readSeen = () =>
  (loading ??= AsyncStorage.getItem(KEY)
    .then((stored) => new Set(z.array(z.string()).parse(JSON.parse(stored ?? '[]'))))
    // Without the marks a notification may repeat, which is better than a miss.
    .catch(() => new Set<string>()));

/** A remote push has no reminder ids, so it stands for whatever shares its key. */
const pushMark = (key: string) => `push:${key}`;

function marksOf({ kind, key, reminderIds }: Notice) {
  const isRemoteReminder = kind === 'credential_expiry' && reminderIds.length === 0;
  return [key, ...(isRemoteReminder ? [pushMark(key)] : reminderIds)];
}

/** A day's reminder counts as seen only if the one that was shown named all of its credentials. */
export const hasSeen = (seen: ReadonlySet<string>, { key, reminderIds }: Notice) =>
  reminderIds.length === 0
    ? seen.has(key)
    : seen.has(pushMark(key)) || reminderIds.every((id) => seen.has(id));

export async function markSeen(notices: readonly Notice[]) {
  const seen = await readSeen();
  const before = seen.size;
  for (const mark of notices.flatMap(marksOf)) seen.add(mark);
  if (seen.size === before) return;
  await AsyncStorage.setItem(KEY, JSON.stringify([...seen].slice(-MOST_MARKS)));
}

export async function forgetSeen() {
  await AsyncStorage.removeItem(KEY);
  loading = undefined;
}
