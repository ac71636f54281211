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
import { HIDDEN_LINK } from './query-cache';
import { queryKeys } from './query-keys';

/** Kept on the phone, so that a conversation can be opened and written to offline. */
export const useConversations = () =>
  useInfiniteQuery({
    queryKey: queryKeys.conversations.inbox,
    queryFn: ({ pageParam: page, signal }) =>
      call(conversationsApi.list, { query: { page }, signal }),
    ...paging,
    meta: { persist: true },
  });

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: queryKeys.conversations.unread,
    queryFn: ({ signal }) => call(conversationsApi.unread, { signal }),
  });
  return data?.count ?? 0;
}

export function useConversation(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.conversations.one(id),
    queryFn: ({ signal }) => call(conversationsApi.get, { params: { id }, signal }),
    initialData: () =>
      pagedItems(
        queryClient.getQueryData<InfiniteData<List<Conversation>>>(queryKeys.conversations.inbox),
      )?.find((one) => one.id === id),
    staleTime: 0,
  });
}

export const useConversationWith = (partnerId: string) =>
  useQuery({
    queryKey: queryKeys.conversations.withPartner(partnerId),
    queryFn: ({ signal }) => call(conversationsApi.list, { query: { partnerId }, signal }),
  }).data?.items[0];

const knownThread = (queryClient: QueryClient, id: string) =>
  queryClient.getQueryData<Message[]>(queryKeys.threads.one(id)) ?? [];

/** The cache is read again after each request, since the socket may have added to it meanwhile. */
async function catchUp(queryClient: QueryClient, id: string, signal: AbortSignal) {
  const read = (after?: number) =>
    call(conversationsApi.messages, { params: { id }, query: { after }, signal });
  const known = knownThread(queryClient, id);
  const cursor = completeUpTo(known);
  if (cursor !== undefined && !known.some(({ text }) => text.includes(HIDDEN_LINK))) {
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
    queryKey: queryKeys.threads.one(id),
    queryFn: ({ client, signal }) => catchUp(client, id, signal),
    staleTime: 0,
  });

/** Returns the thread, unless the conversation has not been opened and so has none. */
export function addToThread(queryClient: QueryClient, id: string, messages: Message[]) {
  if (!queryClient.getQueryState(queryKeys.threads.one(id))) return undefined;
  return queryClient.setQueryData<Message[]>(queryKeys.threads.one(id), (known = []) =>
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
