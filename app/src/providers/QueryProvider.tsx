import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { keepQueryCache } from '@/api/query-cache';
import { createQueryClient } from '@/api/query-client';

/** One account's queries, restored before anything draws. Give it the user's id as its key. */
export function QueryProvider({ userId, children }: { userId?: string; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [ready, setReady] = useState(userId === undefined);

  useEffect(() => {
    if (userId === undefined) return;
    const { stop, restored } = keepQueryCache(queryClient, userId);
    void restored.then(() => setReady(true));
    return stop;
  }, [queryClient, userId]);

  return <QueryClientProvider client={queryClient}>{ready && children}</QueryClientProvider>;
}
