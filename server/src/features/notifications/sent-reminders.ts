import type { Mailed } from '@hjs/domain/format/reminder';
import { reminderId } from '@hjs/domain/rules/reminders';
import type { Db } from '../../db/database';

/**
 * The last reminder that each of these users' credentials has had for its present date, by
 * reminder id. One that a renewal, a deletion or a later reminder has overtaken is not among them.
 */
export async function latestReminders(db: Db, userIds: string[]): Promise<Map<string, Mailed>> {
  const rows = await db('credentials')
    .join('sentReminders', {
      credentialId: 'id',
      'sentReminders.expiresOn': 'credentials.expiresOn',
    })
    .whereIn('userId', userIds)
    .groupBy('id')
    .select('id', 'name', 'state', 'credentials.expiresOn')
    .select('ceHoursRequired', 'ceHoursLogged', 'renewalUrl')
    .min<(Mailed & { threshold: number })[]>('threshold as threshold');
  return new Map(rows.map((row) => [reminderId(row.id, row.expiresOn, row.threshold), row]));
}
