import { inboxItem, type InboxItem } from '@hjs/domain/schemas/notification';
import type { Context } from '../../context';
import type { UserRow } from '../../db/tables/accounts';
import type { NotificationRow } from '../../db/tables/notifications';
import { readSettings } from './settings';

/** The notifications that are still worth raising, as they should read now. */
export async function stillCurrent(
  ctx: Context,
  user: UserRow,
  rows: NotificationRow[],
): Promise<InboxItem[]> {
  if (rows.length === 0) return [];
  const { kinds } = await readSettings(ctx.db, user.id);
  return rows.filter((row) => !row.withdrawn && kinds[row.kind]).map((row) => inboxItem.parse(row));
}
