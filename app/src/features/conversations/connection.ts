import { CHAT_PATH, type ClientFrame } from '@hjs/domain/schemas/chat-frames';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { meQuery } from '@/api/account';
import { SERVER_URL } from '@/device/server-url';
import type { Session } from '@/store/session';

import { createCacheSync } from './cache-sync';
import { startOutboxSender } from './outbox-sender';
import { createTransport } from './transport';

type Connection = { state: 'down' } | { state: 'up'; send: (frame: ClientFrame) => void };

/** A new value for each socket, so that an effect can repeat what the last one was told. */
export const useConnection = create<Connection>(() => ({ state: 'down' }));

/**
 * Connects while the server can be reached, and checks the socket on each return to the front. In
 * the background it stays up for as long as the system allows, to carry notifications.
 */
export function keepConnected({ token, userId }: Session, queryClient: QueryClient) {
  const syncCache = createCacheSync(queryClient);
  const transport = createTransport({
    url: SERVER_URL.replace(/^http/, 'ws') + CHAT_PATH,
    token,
    onFrame(frame) {
      if (frame.type === 'ready')
        useConnection.setState({ state: 'up', send: transport.send }, true);
      // The cache first, so that a message is never in neither the thread nor the outbox.
      syncCache(frame);
      sender.onFrame(frame);
    },
    onDown() {
      useConnection.setState({ state: 'down' }, true);
      sender.onDown();
    },
    // A slow sign-in is refused like an ended session, so an HTTP call settles which it was.
    onRefused: () => void queryClient.invalidateQueries({ queryKey: meQuery.queryKey }),
  });
  const sender = startOutboxSender(userId, transport);

  const follow = () => (onlineManager.isOnline() ? transport.wake() : transport.stop());
  const stops = [
    onlineManager.subscribe(follow),
    focusManager.subscribe((focused) => focused && follow()),
    sender.stop,
    transport.stop,
  ];
  follow();
  return () => stops.forEach((stop) => stop());
}
