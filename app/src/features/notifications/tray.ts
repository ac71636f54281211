import type { Notice } from '@hjs/domain/schemas/notification';
import { Mutex } from 'async-mutex';

import { notifier } from '@/device/notifications';
import { currentSession } from '@/store/session';

import { forgetSeen, hasSeen, markSeen, readSeen } from './seen';

/** One change at a time, or the inbox and the local plan could each raise the same reminder. */
const mutex = new Mutex();

/** Runs `change` with all that is known to be seen, unless the user has signed out meanwhile. */
export const changeTray = (userId: string, change: (seen: ReadonlySet<string>) => Promise<void>) =>
  mutex.runExclusive(async () => {
    if (currentSession()?.userId !== userId) return;
    await markSeen(await notifier.inTray());
    await change(await readSeen());
  });

/** Shows what has not been seen, and cancels the local reminders that would now repeat it. */
export async function raiseUnseen(notices: readonly Notice[]) {
  const seen = await readSeen();
  for (const notice of notices) {
    if (!hasSeen(seen, notice)) await notifier.show(notice);
    await markSeen([notice]);
  }
  for (const { notice } of await notifier.scheduled()) {
    if (hasSeen(seen, notice)) await notifier.cancel(notice.key);
  }
}

/** Takes the notifications about a screen out of the tray, once the user has seen that screen. */
export function dismissNotifications(url: string) {
  notifier.dismiss((notice) => notice.url === url).catch(() => undefined);
}

export const clearTray = () =>
  mutex.runExclusive(async () => {
    await notifier.clear();
    await forgetSeen();
  });
