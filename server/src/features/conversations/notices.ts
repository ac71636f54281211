import { conversationPath } from '@hjs/domain/links';
import type { Db } from '../../db/database';
import type { MessageRow } from '../../db/tables/chat';
import type { UserNotice } from '../notifications/notify';
import { previewOf, shownName } from './presenter';

/** The names of those of these users whose accounts still exist. */
export async function namesOf(db: Db, userIds: string[]) {
  const users = await db('users')
    .leftJoin('profiles', 'userId', 'id')
    .whereIn('id', userIds)
    .whereNull('deletedAt')
    .select<{ id: string; name: string | null }[]>(
      db.raw('id, coalesce(display_name, name) as name'),
    );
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
