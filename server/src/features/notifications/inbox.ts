import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { found } from '../../http/api-error';
import type { DueWork } from '../../scheduler/due-work';
import { stillCurrent } from './still-current';

const PRUNE_BATCH_SIZE = 1000;

const requireDevice = async (db: Db, userId: string, token: string) =>
  found(await db('devices').where({ userId, token }).first(), 'device');

export async function readInbox(ctx: Context, user: UserRow, token: string) {
  const device = await requireDevice(ctx.db, user.id, token);
  const waiting = ctx.db('deliveries').where({ deviceId: device.id }).select('notificationId');
  const rows = await ctx
    .db('notifications')
    // As a join, it would be planned as a scan of everybody's notifications.
    .whereRaw('id = any(array(?))', [waiting])
    .where({ withdrawn: false })
    .orderByRaw(`kind = 'credential_expiry' desc, created_at desc, id`)
    .limit(LIMITS.inboxBacklog);
  const items = await stillCurrent(ctx, user, rows.reverse());
  return { items: items.slice(0, LIMITS.inboxPageSize) };
}

export async function confirmItems(db: Db, userId: string, token: string, ids: string[]) {
  const device = await requireDevice(db, userId, token);
  await db('deliveries').where({ deviceId: device.id }).whereIn('notificationId', ids).delete();
}

export const inboxCleanUp: DueWork = {
  name: 'inbox clean-up',
  async run({ db, clock }) {
    const oldest = new Date(clock.now().getTime() - LIMITS.inboxDays * DAY_MS);
    const expired = db('notifications').where('createdAt', '<', oldest).limit(PRUNE_BATCH_SIZE);
    let removed;
    do removed = await db('notifications').whereIn('id', expired.clone().select('id')).delete();
    while (removed === PRUNE_BATCH_SIZE);
  },
};
