import { notificationsApi } from '@hjs/domain/api/notifications';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { registerDevice } from './devices';
import { confirmItems, inboxCleanUp, readInbox } from './inbox';
import { mailWorker } from './mail';
import { pushWorkers } from './push';
import { readSettings, saveSettings } from './settings';
import { unsubscribePages } from './unsubscribe';

export const notifications: Feature = {
  routes: [
    route(notificationsApi.registerDevice, ({ ctx, user, sessionId, body }) =>
      registerDevice(ctx, { user, sessionId }, body),
    ),
    route(notificationsApi.inbox, ({ ctx, user, query }) => readInbox(ctx, user, query.token)),
    route(notificationsApi.confirm, ({ ctx, user, body }) =>
      confirmItems(ctx.db, user.id, body.token, body.ids),
    ),
    route(notificationsApi.settings, ({ ctx, user }) => readSettings(ctx.db, user.id)),
    route(notificationsApi.updateSettings, ({ ctx, user, body }) =>
      saveSettings(ctx, user.id, body),
    ),
  ],
  pages: unsubscribePages,
  workers: [...pushWorkers, mailWorker],
  dueWork: [inboxCleanUp],
};
