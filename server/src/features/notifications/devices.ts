import { LIMITS } from '@hjs/domain/limits';
import type { Device } from '@hjs/domain/schemas/notification';
import type { Context } from '../../context';
import { acquireLock } from '../../db/locks';
import type { Session } from '../../http/session';

/** A device gets what is sent from now on. Past the limit, the one unheard from longest goes. */
export const registerDevice = (ctx: Context, { user, sessionId }: Session, device: Device) =>
  ctx.db.transaction(async (trx) => {
    const userId = user.id;
    await acquireLock(trx, `devices:${userId}`);
    await acquireLock(trx, `device:${device.token}`);
    // A moved token gets a new row, which leaves the other user's waiting notifications behind.
    await trx('devices').where({ token: device.token }).whereNot({ userId }).delete();
    await trx('devices')
      .insert({ ...device, userId, sessionId, registeredAt: ctx.clock.now() })
      .onConflict('token')
      .merge();
    const surplus = trx('devices')
      .where({ userId })
      .whereNot({ token: device.token })
      .orderBy('registeredAt', 'desc')
      .offset(LIMITS.devicesPerUser - 1)
      .select('id');
    await trx('devices').whereIn('id', surplus).delete();
    return device;
  });
