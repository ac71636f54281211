import { LIMITS } from '@hjs/domain/limits';
import type { NotificationKind, PushPayload } from '@hjs/domain/schemas/notification';
import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { pushWorkers, workerFor } from './push';
import { MUTED_BY_DEFAULT } from './settings';

/** The purge finds a notice by its `key`, which holds the id of whoever it is about, or its `url`. */
export interface UserNotice extends PushPayload {
  userId: string;
  reminderIds?: string[];
}

/** These users' devices have something to take from `GET /notifications`. */
export const inboxChanged = defineTopic<{ userIds: string[] }>('inbox_changed');

/** Keeps a statement under PostgreSQL's 65,535 values, and an event under 8,000 bytes. */
const BATCH_SIZE = 150;

function shortened(text: string) {
  if (text.length <= LIMITS.notificationTextLength) return text;
  return `${text.slice(0, LIMITS.notificationTextLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

async function wanted(trx: Db, notices: UserNotice[]) {
  const users = await trx('users')
    .leftJoin('notificationSettings', 'userId', 'id')
    .whereIn(
      'id',
      notices.map(({ userId }) => userId),
    )
    .whereNull('deletedAt')
    .select<{ id: string; mutedKinds: NotificationKind[] | null }[]>('id', 'mutedKinds');
  const muted = new Map(users.map(({ id, mutedKinds }) => [id, mutedKinds ?? MUTED_BY_DEFAULT]));
  return notices.filter(({ userId, kind }) => muted.get(userId)?.includes(kind) === false);
}

/** Of several about one screen, a device that has been away needs only the newest. */
const dropSuperseded = (trx: Db, ids: string[]) =>
  trx.raw(
    `delete from deliveries using notifications older, notifications newer
     where newer.id = any(?) and newer.kind <> 'credential_expiry'
       and (older.user_id, older.kind, older.url) = (newer.user_id, newer.kind, newer.url)
       and deliveries.notification_id = older.id`,
    [ids],
  );

async function notifyBatch(ctx: Context, trx: Db, notices: UserNotice[]) {
  const createdAt = ctx.clock.now();
  const rows = (await wanted(trx, notices)).map(
    ({ userId, kind, key, title, body, url, reminderIds = [] }) => ({
      ...{ userId, kind, key, url, reminderIds, createdAt },
      title: shortened(title),
      body: shortened(body),
    }),
  );
  if (rows.length === 0) return;
  const added = await trx('notifications')
    .insert(rows)
    .onConflict(['userId', 'key'])
    .ignore()
    .returning('id');
  const ids = added.map(({ id }) => id);

  // The lock keeps a device that signs out at this moment from failing the caller's transaction.
  const targets = await trx('notifications')
    .join('devices', 'devices.userId', 'notifications.userId')
    .whereIn('notifications.id', ids)
    .forKeyShare('devices')
    .select<{ userId: string; kind: NotificationKind; notificationId: string; deviceId: string }[]>(
      ...['devices.userId', 'kind', 'notifications.id as notificationId', 'devices.id as deviceId'],
    );
  if (targets.length === 0) return;

  await dropSuperseded(trx, ids);
  await trx('deliveries').insert(
    targets.map(({ deviceId, notificationId }) => ({ deviceId, notificationId })),
  );
  for (const worker of pushWorkers) {
    const pushes = targets.filter(({ kind }) => workerFor(kind) === worker);
    await ctx.queue.send(trx, worker, pushes);
  }
  const userIds = [...new Set(targets.map(({ userId }) => userId))];
  await ctx.events.publish(trx, inboxChanged, { userIds });
}

/**
 * Puts each notice in its user's inbox and queues a push to each of their devices, as part of
 * `trx`. Left out are a key that the user has had in the last `inboxDays`, a kind that they turned
 * off and a deleted account.
 */
export async function notify(ctx: Context, trx: Db, notices: UserNotice[]) {
  for (let start = 0; start < notices.length; start += BATCH_SIZE) {
    await notifyBatch(ctx, trx, notices.slice(start, start + BATCH_SIZE));
  }
}

/** For something that has been read or is gone: what has not yet reached a device never will. */
export async function withdrawNotices(db: Db, about: { userId: string | string[]; url: string }) {
  await db('notifications')
    .whereRaw('user_id = any(?)', [[about.userId].flat()])
    .where({ url: about.url, withdrawn: false })
    .update({ withdrawn: true });
}
