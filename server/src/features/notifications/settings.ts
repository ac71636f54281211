import {
  NOTIFICATION_KINDS,
  withSettingsChanges,
  type NotificationKind,
  type NotificationSettings,
  type NotificationSettingsChanges,
} from '@hjs/domain/schemas/notification';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import { prepared } from '../../db/prepared';
import type { NotificationSettingsRow } from '../../db/tables/notifications';

/** The brief is there each morning anyway, so its notification is for those who ask. */
export const MUTED_BY_DEFAULT: NotificationKind[] = ['brief'];

const findSettings = prepared<{ userId: string }, Omit<NotificationSettingsRow, 'userId'>>(
  'notification settings',
  'select reminder_hour, email, muted_kinds from notification_settings where user_id = :userId',
);

export async function readSettings(db: Db, userId: string): Promise<NotificationSettings> {
  const [row] = await findSettings(db, { userId });
  const muted = row?.mutedKinds ?? MUTED_BY_DEFAULT;
  const kinds = NOTIFICATION_KINDS.map((kind) => [kind, !muted.includes(kind)]);
  return {
    reminderHour: row?.reminderHour ?? null,
    email: row?.email ?? true,
    kinds: Object.fromEntries(kinds) as NotificationSettings['kinds'],
  };
}

export const saveSettings = (ctx: Context, userId: string, changes: NotificationSettingsChanges) =>
  withLock(ctx.db, `notification-settings:${userId}`, async (trx) => {
    const settings = withSettingsChanges(await readSettings(trx, userId), changes);
    const { reminderHour, email, kinds } = settings;
    const mutedKinds = NOTIFICATION_KINDS.filter((kind) => !kinds[kind]);
    await trx('notificationSettings')
      .insert({ userId, reminderHour, email, mutedKinds })
      .onConflict('userId')
      .merge();
    return settings;
  });
