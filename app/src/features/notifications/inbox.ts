import { notificationsApi } from '@hjs/domain/api/notifications';
import { LIMITS } from '@hjs/domain/limits';
import { device } from '@hjs/domain/schemas/notification';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import { call } from '@/api/client';
import { hasCode } from '@/api/errors';
import { notifier } from '@/device/notifications';
import { currentSession, type Session } from '@/store/session';

import { announce, pushService } from './push-service';
import { changeTray, raiseUnseen } from './tray';

/** The session under which the server last heard this device's token. */
let registeredFor: Session | undefined;

async function readInbox(session: Session, token: string) {
  const read = () => call(notificationsApi.inbox, { token: session.token, query: { token } });
  if (registeredFor === session) {
    try {
      return await read();
    } catch (error) {
      // The server drops the longest unused of a user's devices.
      if (!hasCode(error, 'not_found')) throw error;
    }
  }
  const body = device.parse({ token, platform: Platform.OS });
  await call(notificationsApi.registerDevice, { token: session.token, body });
  registeredFor = session;
  return read();
}

/** The confirmation comes last, so an item that could not be raised is offered again. */
async function drain(session: Session) {
  const token = await pushService.register();
  const { items } = await readInbox(session, token);
  if (items.length === 0 || currentSession() !== session) return;
  items.forEach(announce);
  await changeTray(session.userId, async () => {
    if ((await notifier.permission()) === 'granted') await raiseUnseen(items);
  });
  const ids = items.map(({ id }) => id);
  await call(notificationsApi.confirm, { token: session.token, body: { token, ids } });
  if (items.length === LIMITS.inboxPageSize) await drain(session);
}

const mutex = new Mutex();
let waiting: Promise<void> | undefined;

/**
 * Raises what the server holds for this device, each item once. Call it as often as you like: it
 * never overlaps itself, and after a failure the items wait for the next call.
 */
export function drainInbox(): Promise<void> {
  waiting ??= mutex
    .runExclusive(() => {
      waiting = undefined;
      const session = currentSession();
      return session ? drain(session) : undefined;
    })
    .catch(() => undefined);
  return waiting;
}
