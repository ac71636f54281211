import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConversations } from '@/api/conversations';
import { useSessionStore } from '@/store/session';

import { keepConnected } from '../connection';
import { loadDrafts } from '../drafts';

export function ChatConnection() {
  const session = useSessionStore((now) => now.session);
  const queryClient = useQueryClient();
  useEffect(
    () => (session ? keepConnected(session, queryClient) : undefined),
    [session, queryClient],
  );
  useEffect(loadDrafts, []);
  // Loaded before the Inbox is first opened, so that it is there when the signal is not.
  useConversations();
  return null;
}
