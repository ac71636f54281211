import { pushPayload, type Device, type NotificationKind } from '@hjs/domain/schemas/notification';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { NotificationRow } from '../../db/tables/notifications';
import type { Worker } from '../../scheduler/queue';
import { stillCurrent } from './still-current';

/** One push to one device, so that a retry repeats it on no other. */
interface Push {
  userId: string;
  notificationId: string;
  deviceId: string;
}

const findPush = prepared<Push, NotificationRow & Device & { timeZone: string }>(
  'push',
  `select notifications.id, notifications.user_id, kind, key, title, body, url, reminder_ids,
     withdrawn, notifications.created_at, token, platform, time_zone
   from notifications, devices, users
   where notifications.id = :notificationId and devices.id = :deviceId
     and users.id = :userId and deleted_at is null`,
);

async function run(ctx: Context, push: Push) {
  const [row] = await findPush(ctx.db, push);
  if (!row) return;
  const [item] = await stillCurrent(ctx, { id: row.userId, timeZone: row.timeZone }, [row]);
  if (item) await ctx.push.send(row.token, pushPayload.parse(item), row.platform);
}

const pusher = (queue: string, retryDelaySeconds: number): Worker<Push> => ({
  queue,
  run,
  expireInSeconds: 60,
  retryDelaySeconds,
  concurrency: 64,
  orderKey: ({ deviceId }) => deviceId,
});

// Two queues, so that a person's reply never waits behind the morning's briefs.
const fromPeople = pusher('push', 30);
const scheduled = pusher('push-scheduled', 120);

export const pushWorkers = [fromPeople, scheduled];

export const workerFor = (kind: NotificationKind) =>
  kind === 'message' || kind === 'application' ? fromPeople : scheduled;
