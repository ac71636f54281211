import { conversationsApi } from '@hjs/domain/api/conversations';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { countUnread, listConversations, listMessages, readConversation } from './inbox';
import { unreadReminders } from './unread-reminders';

export const conversations: Feature = {
  routes: [
    route(conversationsApi.list, ({ ctx, user, query }) =>
      listConversations(ctx.db, user.id, query),
    ),
    route(conversationsApi.unread, ({ ctx, user }) => countUnread(ctx.db, user.id)),
    route(conversationsApi.get, ({ ctx, user, params }) =>
      readConversation(ctx.db, user.id, params.id),
    ),
    route(conversationsApi.messages, ({ ctx, user, params, query }) =>
      listMessages(ctx.db, user.id, params.id, query),
    ),
  ],
  dueWork: [unreadReminders],
};
