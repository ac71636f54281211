import { hasGap } from '@hjs/domain/rules/thread';
import { message, type ServerFrame } from '@hjs/domain/schemas/conversation';
import type { QueryClient } from '@tanstack/react-query';

import { addToThread } from '@/api/conversations';
import { queryKeys } from '@/api/query-keys';
import { refresher } from '@/api/refresher';
import { drainInbox } from '@/features/notifications/inbox';

/** Brings the cached queries in line with what the socket tells. */
export function createCacheSync(queryClient: QueryClient) {
  const refreshConversations = refresher(queryClient, { queryKey: queryKeys.conversations.all });
  const refreshThreads = refresher(queryClient, { queryKey: queryKeys.threads.all });
  const refreshInvites = refresher(queryClient, { queryKey: queryKeys.invites.all });
  const refreshAll = refresher(queryClient);
  let hasConnected = false;

  function refreshChat() {
    refreshConversations();
    refreshThreads();
  }

  /** Asks over HTTP for what a socket would have told. */
  function poll() {
    refreshChat();
    refreshInvites();
    void drainInbox();
  }

  function onFrame(frame: ServerFrame) {
    switch (frame.type) {
      case 'ready':
        // Anything may have been missed between two sockets. At launch, the rest is being read.
        if (hasConnected) refreshAll();
        else refreshChat();
        hasConnected = true;
        void drainInbox();
        break;
      case 'resync':
        refreshAll();
        void drainInbox();
        break;
      case 'ack':
      case 'message.new': {
        const thread = addToThread(queryClient, frame.conversationId, [message.parse(frame)]);
        if (thread && hasGap(thread)) refreshThreads();
        refreshConversations();
        break;
      }
      case 'message.read':
      case 'error':
        refreshConversations();
        break;
      case 'notifications':
        void drainInbox();
        refreshInvites();
        break;
      case 'pong':
        break;
    }
  }

  return { onFrame, poll };
}
