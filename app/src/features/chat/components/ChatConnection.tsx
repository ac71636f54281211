import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionStore } from '@/store/session';

import { keepConnected } from '../connection';

export function ChatConnection() {
  const session = useSessionStore((now) => now.session);
  const queryClient = useQueryClient();
  useEffect(() => (session ? keepConnected(session, queryClient) : undefined), [session, queryClient]);
  return null;
}
