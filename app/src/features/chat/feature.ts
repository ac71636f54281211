import { useUnreadCount } from '@/api/conversations';
import type { Feature } from '@/navigation/feature';

import { ChatConnection } from './components/ChatConnection';
import { clearDrafts } from './drafts';
import { clearOutbox } from './outbox';
import { ConversationScreen } from './screens/ConversationScreen';
import { InboxScreen } from './screens/InboxScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Conversation: { id: string };
  }
}

export const chat: Feature = {
  tabs: { Inbox: { component: InboxScreen, useBadge: useUnreadCount } },
  screens: { Conversation: { component: ConversationScreen, path: 'conversations/:id' } },
  effects: [{ component: ChatConnection }],
  clearLocalData: () => Promise.all([clearDrafts(), clearOutbox()]),
};
