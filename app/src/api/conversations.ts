import { conversationsApi } from '@hjs/domain/api/conversations';
import { completeUpTo, mergeThread } from '@hjs/domain/rules/thread';
import type { Conversation, Message } from '@hjs/domain/schemas/conversation';
import type { List } from '@hjs/domain/schemas/fields';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { call } from './client';
import { pagedItems, paging } from './paging';

/** Everything about conversations but their messages. */
export const CONVERSATIONS_KEY = 'conversations';
export const THREADS_KEY = 'threads';

const inboxKey = [CONVERSATIONS_KEY, 'inbox'];
const threadKey = (id: string) => [THREADS_KEY, id];

/** Kept on the phone, so that a conversation can be opened and written to offline. */
export const useConversations = () =>
  useInfiniteQuery({
    queryKey: inboxKey,
    queryFn: ({ pageParam: page, signal }) =>
      call(conversationsApi.list, { query: { page }, signal }),
    ...paging,
    meta: { persist: true },
  });

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: [CONVERSATIONS_KEY, 'unread'],
    queryFn: ({ signal }) => call(conversationsApi.unread, { signal }),
  });
  return data?.count ?? 0;
}

export function useConversation(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [CONVERSATIONS_KEY, 'one', id],
    queryFn: ({ signal }) => call(conversationsApi.get, { params: { id }, signal }),
    initialData: () =>
      pagedItems(queryClient.getQueryData<InfiniteData<List<Conversation>>>(inboxKey))?.find(
        (one) => one.id === id,
      ),
    staleTime: 0,
  });
}

export const useConversationWith = (partnerId: string) =>
  useQuery({
    queryKey: [CONVERSATIONS_KEY, 'with', partnerId],
    queryFn: ({ signal }) => call(conversationsApi.list, { query: { partnerId }, signal }),
  }).data?.items[0];

const knownThread = (queryClient: QueryClient, id: string) =>
  queryClient.getQueryData<Message[]>(threadKey(id)) ?? [];

/** The cache is read again after each request, since the socket may have added to it meanwhile. */
async function catchUp(queryClient: QueryClient, id: string, signal: AbortSignal) {
  const read = (after?: number) =>
    call(conversationsApi.messages, { params: { id }, query: { after }, signal });
  const cursor = completeUpTo(knownThread(queryClient, id));
  if (cursor !== undefined) {
    const missed = await read(cursor);
    if (!missed.nextPage) return mergeThread(knownThread(queryClient, id), missed.items);
  }
  const { items } = await read();
  const newest = items.at(-1)?.seq ?? 0;
  return mergeThread(
    items,
    knownThread(queryClient, id).filter(({ seq }) => seq > newest),
  );
}

export const useThread = (id: string) =>
  useQuery({
    queryKey: threadKey(id),
    queryFn: ({ client, signal }) => catchUp(client, id, signal),
    staleTime: 0,
  });

/** Returns the thread, unless the conversation has not been opened and so has none. */
export function addToThread(queryClient: QueryClient, id: string, messages: Message[]) {
  if (!queryClient.getQueryState(threadKey(id))) return undefined;
  return queryClient.setQueryData<Message[]>(threadKey(id), (known = []) =>
    mergeThread(known, messages),
  );
}

export function useLoadEarlier(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before: number) =>
      call(conversationsApi.messages, { params: { id }, query: { before } }),
    onSuccess({ items }, before) {
      // A catch-up from far behind may have moved the thread's start since.
      if (knownThread(queryClient, id)[0]?.seq === before) addToThread(queryClient, id, items);
    },
  });
}
