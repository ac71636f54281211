import { CHAT_PATH, type ClientFrame } from '@hjs/domain/schemas/conversation';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { meQuery } from '@/api/account';
import { SERVER_URL } from '@/device/server-url';
import type { Session } from '@/store/session';

import { createCacheSync } from './cache-sync';
import { startOutboxSender } from './outbox-sender';
import { startReceiptSender } from './receipts';
import { createTransport } from './transport';

/** With the server in reach and no socket for this long, the user is told. */
export const STALL_MS = 5000;

type Connection =
  | { state: 'down' | 'retrying' }
  | { state: 'stalled'; retry: () => void }
  | { state: 'up'; send: (frame: ClientFrame) => void };

/** A new value for each socket, so that an effect can repeat what the last one was told. */
export const useConnection = create<Connection>(() => ({ state: 'down' }));

/**
 * Connects while the server can be reached, and checks the socket on each return to the front. In
 * the background it stays up for as long as the system allows, to carry notifications.
 */
export function keepConnected({ token, userId }: Session, queryClient: QueryClient) {
  const cache = createCacheSync(queryClient);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  const transport = createTransport({
    url: SERVER_URL.replace(/^http/, 'ws') + CHAT_PATH,
    token,
    onFrame(frame) {
      if (frame.type === 'ready') enter({ state: 'up', send: transport.send });
      // The cache first, so that a message is never in neither the thread nor the outbox.
      cache.onFrame(frame);
      receipts.onFrame(frame);
      sender.onFrame(frame);
    },
    onDown() {
      const { state } = useConnection.getState();
      if (state === 'up') awaitSocket('down');
      // Each failed try also looks for replies, so they arrive on a network that refuses sockets.
      if (state === 'stalled') cache.poll();
      sender.onDown();
    },
    // A slow sign-in is refused like an ended session, so an HTTP call settles which it was.
    onRefused: () => void queryClient.invalidateQueries({ queryKey: meQuery.queryKey }),
  });
  const sender = startOutboxSender(userId, transport);
  const receipts = startReceiptSender(userId, transport);

  function enter(connection: Connection) {
    clearTimeout(stallTimer);
    useConnection.setState(connection, true);
  }

  function awaitSocket(state: 'down' | 'retrying') {
    enter({ state });
    stallTimer = setTimeout(() => enter({ state: 'stalled', retry }), STALL_MS);
  }

  function retry() {
    transport.stop();
    awaitSocket('retrying');
    transport.wake();
  }

  function disconnect() {
    enter({ state: 'down' });
    transport.stop();
  }

  function follow() {
    if (!onlineManager.isOnline()) {
      disconnect();
      return;
    }
    if (useConnection.getState().state === 'down') awaitSocket('down');
    transport.wake();
  }

  const stops = [
    onlineManager.subscribe(follow),
    focusManager.subscribe((focused) => focused && follow()),
    sender.stop,
    receipts.stop,
    disconnect,
  ];
  follow();
  return () => stops.forEach((stop) => stop());
}
