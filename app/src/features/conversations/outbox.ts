import { LIMITS } from '@hjs/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { create } from 'zustand';

import { randomId } from '@/device/random-id';
import { currentSession } from '@/store/session';
import { UserError } from '@/utils/user-error';

import { clearReceipts } from './receipts';
import { storedKeys } from './stored-keys';

const PREFIX = 'outbox:';

const queued = z.object({
  senderId: z.string(),
  conversationId: z.string(),
  clientId: z.string(),
  text: z.string(),
  /** In milliseconds, and later than that of any message queued before it. */
  queuedAt: z.number(),
});
type Queued = z.infer<typeof queued>;

export type Delivery = { state: 'pending' } | { state: 'failed'; reason: string };
export type Unsent = Queued & { delivery: Delivery };

const PENDING: Delivery = { state: 'pending' };

/** The signed-in account's messages that the server has not acknowledged, oldest first. */
export const useOutbox = create<readonly Unsent[]>(() => []);

const change = (next: (items: readonly Unsent[]) => readonly Unsent[]) =>
  useOutbox.setState(next, true);

// A key for each message, so that two browser tabs never write over each other's.
const keyOf = ({ senderId, clientId }: Queued) => `${PREFIX}${senderId}:${clientId}`;

const mutex = new Mutex();

/** What had failed before a restart is tried again. */
export const loadOutbox = (userId: string) =>
  mutex.runExclusive(async () => {
    const stored = await AsyncStorage.multiGet(await storedKeys(`${PREFIX}${userId}:`));
    const items = stored.flatMap(([, json]) => (json ? [queued.parse(JSON.parse(json))] : []));
    change(() =>
      items.sort((a, b) => a.queuedAt - b.queuedAt).map((one) => ({ ...one, delivery: PENDING })),
    );
  });

/** A conversation's unsent messages fail and are retried together, which keeps their order. */
export const setDelivery = (conversationId: string, delivery: Delivery) =>
  change((items) =>
    items.map((one) => (one.conversationId === conversationId ? { ...one, delivery } : one)),
  );

export const retry = (conversationId: string) => setDelivery(conversationId, PENDING);

/** Stores a message on the phone. Only then does it show, and go out. */
export const enqueue = (conversationId: string, text: string) =>
  mutex.runExclusive(async () => {
    const senderId = currentSession()?.userId;
    const waiting = useOutbox.getState();
    if (!senderId) throw new UserError('Sign in to send this.');
    if (waiting.length >= LIMITS.unsentMessages) {
      throw new UserError('Too many messages are waiting to be sent. Reconnect first.');
    }
    const queuedAt = Math.max(Date.now(), (waiting.at(-1)?.queuedAt ?? 0) + 1);
    const item = { senderId, conversationId, clientId: randomId(), text, queuedAt };
    await AsyncStorage.setItem(keyOf(item), JSON.stringify(item));
    retry(conversationId);
    change((items) => [...items, { ...item, delivery: PENDING }]);
  });

export function removeUnsent(matches: (one: Unsent) => boolean) {
  const keys = useOutbox.getState().filter(matches).map(keyOf);
  if (keys.length === 0) return;
  change((items) => items.filter((one) => !matches(one)));
  // One that stays behind is sent again at the next launch, and the server drops a repeat.
  mutex.runExclusive(() => AsyncStorage.multiRemove(keys)).catch(() => undefined);
}

/** Drops all that waits to be sent: messages and read receipts. */
export const clearOutbox = () =>
  Promise.all([
    clearReceipts(),
    mutex.runExclusive(async () => {
      change(() => []);
      await AsyncStorage.multiRemove(await storedKeys(PREFIX));
    }),
  ]);
