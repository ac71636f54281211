import { notificationsApi } from '@hjs/domain/api/notifications';
import { LIMITS } from '@hjs/domain/limits';
import {
  withSettingsChanges,
  type InboxItem,
  type Notice,
  type NotificationSettings,
} from '@hjs/domain/schemas/notification';

import { fakeApi } from './fake-api';

/** Answers the notification routes. `add` puts a notice in the inbox, as the server would. */
export function serveInbox() {
  let count = 0;
  const inbox = {
    waiting: [] as InboxItem[],
    settings: {
      reminderHour: 9,
      email: true,
      kinds: {
        credential_expiry: true,
        message: true,
        application: true,
        saved_search: true,
        brief: false,
      },
    } as NotificationSettings,
    add(notice: Partial<Notice>) {
      const id = `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
      const plain = { kind: 'message', title: 'A reply', body: '', url: '/inbox' } as const;
      inbox.waiting.push({ ...plain, id, key: id, reminderIds: [], ...notice });
    },
  };
  fakeApi.on(notificationsApi.registerDevice, ({ body }) => body);
  fakeApi.on(notificationsApi.inbox, () => ({
    items: inbox.waiting.slice(0, LIMITS.inboxPageSize),
  }));
  fakeApi.on(notificationsApi.confirm, ({ body }) => {
    inbox.waiting = inbox.waiting.filter(({ id }) => !body.ids.includes(id));
  });
  fakeApi.on(notificationsApi.settings, () => inbox.settings);
  fakeApi.on(
    notificationsApi.updateSettings,
    ({ body }) => (inbox.settings = withSettingsChanges(inbox.settings, body)),
  );
  return inbox;
}
