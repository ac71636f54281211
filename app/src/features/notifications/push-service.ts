import type { Notice } from '@hjs/domain/schemas/notification';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';

import { randomId } from '@/device/random-id';

import { hasSeen, markSeen, readSeen } from './seen';

interface PushService {
  /** The token under which the server knows this device. */
  register(): Promise<string>;
  /** Hears of each notification that reaches the running app. Returns a function that stops. */
  onReceive(handler: (notice: Notice) => void): () => void;
}

const INSTALLATION_KEY = 'installation-id';

const handlers = new Set<(notice: Notice) => void>();

/** The local version: its token names the installation, and its pushes come from the inbox. */
export const pushService: PushService = {
  async register() {
    const known = await AsyncStorage.getItem(INSTALLATION_KEY);
    if (known !== null) return known;
    const created = randomId();
    await AsyncStorage.setItem(INSTALLATION_KEY, created);
    return created;
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

export const announce = (notice: Notice) => handlers.forEach((handler) => handler(notice));

/** For one that the system delivers while the app is open. Resolves to whether it is new. */
export async function receive(notice: Notice) {
  if (hasSeen(await readSeen(), notice)) return false;
  await markSeen([notice]);
  announce(notice);
  return true;
}

/** Calls `listener` when news reaches the app, whether or not it may be shown. */
export function useNotificationArrival(listener: (notice: Notice) => void) {
  const hear = useEffectEvent(listener);
  useEffect(() => pushService.onReceive((notice) => hear(notice)), []);
}
