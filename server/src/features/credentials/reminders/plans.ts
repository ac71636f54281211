import type { Shift } from '@hjs/domain/catalog/work';
import { planReminders, usualReminderHour } from '@hjs/domain/rules/reminders';
import type { Db } from '../../../db/database';
import type { CredentialRow } from '../../../db/tables/credentials';
import { latestReminders } from '../../notifications/sent-reminders';

interface Holder {
  id: string;
  timeZone: string;
  shifts: Shift[] | null;
  reminderHour: number | null;
}

/** The plan of each of these users whose account is not deleted. */
export async function readPlans(trx: Db, userIds: string[], now: Date) {
  const holders = await trx('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('notificationSettings', 'notificationSettings.userId', 'users.id')
    .whereIn('users.id', userIds)
    .whereNull('deletedAt')
    .select<Holder[]>('users.id', 'timeZone', 'shifts', 'reminderHour');

  // The lock keeps each credential there until its ledger row is written.
  const rows = await trx('credentials').whereIn('userId', userIds).forKeyShare();
  const wallets = new Map<string, CredentialRow[]>(userIds.map((userId) => [userId, []]));
  for (const row of rows) wallets.get(row.userId)?.push(row);
  const sent = new Set((await latestReminders(trx, userIds)).keys());

  return holders.map(({ id: userId, timeZone, shifts, reminderHour }) => {
    const hour = reminderHour ?? usualReminderHour(shifts ?? []);
    const credentials = wallets.get(userId) ?? [];
    return { userId, ...planReminders({ credentials, sent, now, timeZone, hour }) };
  });
}
