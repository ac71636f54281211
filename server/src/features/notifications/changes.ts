import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';

export const recordsChanged = defineTopic<{ userId: string }>('records_changed');

/**
 * Has these users' open apps read what they show again, when `db` commits. It is for a change that
 * someone else made. It says nothing of what changed, and no notification setting stops it.
 */
export async function refreshApps({ events }: Context, db: Db, userIds: string[]) {
  for (const userId of userIds) await events.publish(db, recordsChanged, { userId });
}
