import { z } from 'zod';
import { conversation, conversationsQuery, message, messagesQuery } from '../schemas/conversation';
import { listOf } from '../schemas/fields';
import { endpoint } from './endpoint';

export const conversationsApi = {
  list: endpoint({
    method: 'get',
    path: '/conversations',
    access: 'user',
    summary: 'List conversations, the latest first',
    query: conversationsQuery,
    answer: listOf(conversation),
  }),
  unread: endpoint({
    method: 'get',
    path: '/unread-messages',
    access: 'user',
    summary: 'Count the unread messages of all conversations',
    answer: z.object({ count: z.int() }),
  }),
  get: endpoint({
    method: 'get',
    path: '/conversations/:id',
    access: 'user',
    summary: 'Read a conversation',
    answer: conversation,
  }),
  messages: endpoint({
    method: 'get',
    path: '/conversations/:id/messages',
    access: 'user',
    summary: 'List the latest messages, or those just before or after a seq, oldest first',
    query: messagesQuery,
    answer: listOf(message),
  }),
};
