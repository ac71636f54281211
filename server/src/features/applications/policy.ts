import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import type { Db } from '../../db/database';
import { acquireLock } from '../../db/locks';
import { found, limitReached } from '../../http/api-error';

/** What the candidate's Tracker holds: their own applications, without the deleted ones. */
export const trackedBy = (db: Db, userId: string) =>
  db('applications').where({ userId, hiddenFromStatus: null });

/** Holds the row until the transaction ends, since the recruiter writes its status too. */
export const lockTracked = async (trx: Db, userId: string, id: string) =>
  found(await trackedBy(trx, userId).where({ id }).forUpdate().first(), 'application');

/** Every write that adds to a Tracker starts with this. */
export const takeTrackerTurn = (trx: Db, userId: string) => acquireLock(trx, `tracker:${userId}`);

export async function requireTrackerRoom(trx: Db, userId: string) {
  const last = await trackedBy(trx, userId)
    .offset(LIMITS.applications - 1)
    .first('id');
  if (last) {
    const most = formatNumber(LIMITS.applications);
    throw limitReached(`The Tracker holds up to ${most} applications. Delete an old one first.`);
  }
}
