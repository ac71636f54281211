import { conversationPath } from '@hjs/domain/links';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { MessageRow } from '../../db/tables/chat';
import type { UserNotice } from '../notifications/notify';
import { previewOf, shownName } from './presenter';

const findNames = prepared<{ userIds: string[] }, { id: string; name: string | null }>(
  'names',
  `select id, coalesce((select display_name from profiles where user_id = users.id), name) as name
   from users where id = any(:userIds) and deleted_at is null`,
);

/** The names of those of these users whose accounts still exist. */
export async function namesOf(db: Db, userIds: string[]) {
  const users = await findNames(db, { userIds });
  return new Map(users.map(({ id, name }) => [id, shownName(name)]));
}

export type AddressedMessage = MessageRow & { recipientId: string };

export async function messageNotices(db: Db, messages: AddressedMessage[]) {
  const names = await namesOf(
    db,
    messages.map(({ senderId }) => senderId),
  );
  return messages.flatMap(({ id, conversationId, senderId, recipientId, text }): UserNotice[] => {
    const title = names.get(senderId);
    if (title === undefined) return [];
    const [key, url] = [`message:${senderId}:${id}`, conversationPath(conversationId)];
    return [{ userId: recipientId, kind: 'message', key, title, body: previewOf(text), url }];
  });
}
