import { Mutex } from 'async-mutex';

import { watchLinks } from '@/device/page';
import { secrets } from '@/device/secrets';

import { openPath, usePendingPath } from './open-path';

const INVITE_KEY = 'waiting-invite';
const mutex = new Mutex();

const withStorageLock = (work: () => Promise<void>) =>
  void mutex.runExclusive(work).catch(() => undefined);

/**
 * Opens each link that reaches the app. An invite that waits for sign-in is stored, since the system
 * may end the app while its user is fetching the emailed code.
 */
export function followLinks() {
  withStorageLock(async () => {
    const invite = await secrets.get(INVITE_KEY);
    if (invite !== null && usePendingPath.getState() === null) openPath(invite);
  });
  const stopStoring = usePendingPath.subscribe((path) =>
    withStorageLock(() =>
      path?.startsWith('/invite/') ? secrets.set(INVITE_KEY, path) : secrets.remove(INVITE_KEY),
    ),
  );
  const stopWatching = watchLinks(openPath);
  return () => {
    stopWatching();
    stopStoring();
  };
}
