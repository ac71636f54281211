import { hasGap } from '@hjs/domain/rules/thread';
import type { ServerFrame } from '@hjs/domain/schemas/chat-frames';
import { message } from '@hjs/domain/schemas/conversation';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { addToThread } from '@/api/conversations';
import { queryKeys } from '@/api/query-keys';
import { drainInbox } from '@/features/notifications/inbox';

/**
 * A request under way may have been answered before the news, so a refresh waits for it and then
 * asks again. A burst of frames shares one refresh.
 */
function refresher(queryClient: QueryClient, queryKey: QueryKey) {
  let waiting = false;
  async function refresh() {
    waiting = true;
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    waiting = false;
    await queryClient.invalidateQueries({ queryKey });
  }
  return () => {
    if (!waiting) void refresh();
  };
}

/** Returns the function that brings the cached queries in line with a frame. */
export function createCacheSync(queryClient: QueryClient) {
  const refreshConversations = refresher(queryClient, queryKeys.conversations.all);
  const refreshThreads = refresher(queryClient, queryKeys.threads.all);
  const refreshInvites = refresher(queryClient, queryKeys.invites.all);

  function onNotifications() {
    void drainInbox();
    refreshInvites();
  }

  return (frame: ServerFrame) => {
    switch (frame.type) {
      case 'ready':
      case 'resync':
        refreshConversations();
        refreshThreads();
        onNotifications();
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
        onNotifications();
        break;
      case 'pong':
        break;
    }
  };
}
