import type { Db } from '../../db/database';

/**
 * The ids of these candidates' links and applications that a restore has paused. Whatever shows
 * a candidate's data to someone else asks this first, and shows nothing through a paused one.
 */
export const pausedShares = async (db: Db, userIds: string[]) =>
  new Set(await db('pausedShares').whereRaw('user_id = any(?)', [userIds]).pluck('id'));

export async function resumeSharing(db: Db, userId: string) {
  await db('pausedShares').where({ userId }).delete();
}
