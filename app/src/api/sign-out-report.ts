import { authApi } from '@hjs/domain/api/auth';
import { onlineManager } from '@tanstack/react-query';

import { secrets } from '@/device/secrets';

import { call } from './client';
import { ApiError } from './errors';

/** Until the server hears of a sign-out, it keeps the session and pushes to this device. */
const UNREPORTED_KEY = 'unreported-sign-out';

async function report(token: string) {
  try {
    await call(authApi.signOut, { token });
  } catch (error) {
    const hasEnded = error instanceof ApiError && error.status === 401;
    if (!hasEnded) throw error;
  }
  if ((await secrets.get(UNREPORTED_KEY)) === token) await secrets.remove(UNREPORTED_KEY);
}

const leaveForLater = () => undefined;

/** Tells the server now, and keeps the token only for as long as that has not worked. */
export function reportSignOut(token: string) {
  const send = () => report(token);
  secrets.set(UNREPORTED_KEY, token).then(send, send).catch(leaveForLater);
}

/** Tries again at launch and on each reconnection. Returns a function that stops. */
export function watchUnreportedSignOut() {
  function retry() {
    if (!onlineManager.isOnline()) return;
    secrets
      .get(UNREPORTED_KEY)
      .then((token) => (token === null ? undefined : report(token)))
      .catch(leaveForLater);
  }
  retry();
  return onlineManager.subscribe(retry);
}
