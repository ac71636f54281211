import { pushPayload, type NotificationKind } from '@hjs/domain/schemas/notification';
import type { Context } from '../../context';
import type { Worker } from '../../scheduler/queue';
import { findActiveUser } from './recipient';
import { stillCurrent } from './still-current';

/** One push to one device, so that a retry repeats it on no other. */
interface Push {
  userId: string;
  notificationId: string;
  deviceId: string;
}

async function run(ctx: Context, { userId, notificationId, deviceId }: Push) {
  const user = await findActiveUser(ctx.db, userId);
  const device = await ctx.db('devices').where({ id: deviceId }).first();
  if (!user || !device) return;
  const rows = await ctx.db('notifications').where({ id: notificationId });
  const [item] = await stillCurrent(ctx, user, rows);
  if (item) await ctx.push.send(device.token, pushPayload.parse(item), device.platform);
}

const expireInSeconds = 60;

// Two queues, so that a person's reply never waits behind the morning's briefs.
const fromPeople: Worker<Push> = { queue: 'push', run, expireInSeconds };
const scheduled: Worker<Push> = { queue: 'push-scheduled', run, expireInSeconds, concurrency: 8 };

export const pushWorkers = [fromPeople, scheduled];

export const workerFor = (kind: NotificationKind) =>
  kind === 'message' || kind === 'application' ? fromPeople : scheduled;
