import { reminderText, type Named } from '@hjs/domain/format/reminder';
import { inboxItem, type InboxItem } from '@hjs/domain/schemas/notification';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { NotificationRow } from '../../db/tables/notifications';
import { todayOf } from '../../today';
import { latestReminders } from './sent-reminders';
import { readSettings } from './settings';

/** A reminder that has waited gives today's count, and only for what is still to be renewed. */
function reworded(item: InboxItem, latest: Map<string, Named>, today: string): InboxItem[] {
  if (item.reminderIds.length === 0) return [item];
  const reminderIds = item.reminderIds.filter((id) => latest.has(id));
  const credentials = reminderIds.flatMap((id) => latest.get(id) ?? []);
  return credentials.length > 0
    ? [{ ...item, ...reminderText(credentials, today), reminderIds }]
    : [];
}

/** The notifications that are still worth raising, as they should read now. */
export async function stillCurrent(
  ctx: Context,
  user: Pick<UserRow, 'id' | 'timeZone'>,
  rows: NotificationRow[],
) {
  if (rows.length === 0) return [];
  const { kinds } = await readSettings(ctx.db, user.id);
  const items = rows
    .filter(({ withdrawn, kind }) => !withdrawn && kinds[kind])
    .map((row) => inboxItem.parse(row));
  if (items.every(({ reminderIds }) => reminderIds.length === 0)) return items;
  const latest = await latestReminders(ctx.db, [user.id]);
  const today = todayOf(ctx, user);
  return items.flatMap((item) => reworded(item, latest, today));
}
