/// <reference lib="es2024.string" />
import { LIMITS } from '@hjs/domain/limits';
import type { NotificationKind, PushPayload } from '@hjs/domain/schemas/notification';
import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { pushWorkers, workerFor } from './push';
import { MUTED_BY_DEFAULT } from './settings';

/** The purge finds a notice by its `key`, which holds the id of whoever it is about, or its `url`. */
export interface UserNotice extends PushPayload {
  userId: string;
  reminderIds?: string[];
}

/** These users' devices have something to take from `GET /notifications`. */
export const inboxChanged = defineTopic<{ userIds: string[] }>('inbox_changed');

/** Keeps an event under 8,000 bytes. */
const BATCH_SIZE = 150;

function shortened(text: string) {
  if (text.length <= LIMITS.notificationTextLength) return text;
  return `${text.slice(0, LIMITS.notificationTextLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

interface Target {
  userId: string;
  kind: NotificationKind;
  notificationId: string;
  deviceId: string;
}

// Each subquery is one index look-up per notice, so the plan suits one notice as well as many.
const addNotices = prepared<{ notices: string; createdAt: Date; muted: string[] }, Target>(
  'add notices',
  `with added as (
     insert into notifications (user_id, kind, key, title, body, url, reminder_ids, created_at)
     select notice.*, :createdAt from json_to_recordset(:notices) as notice (
       "userId" uuid, kind text, key text, title text, body text, url text, "reminderIds" text[]
     )
     where (
       select kind <> all(coalesce(muted_kinds, :muted))
       from users left join notification_settings on user_id = id
       where id = "userId" and deleted_at is null
     )
     on conflict (user_id, key) do nothing
     returning id, user_id, kind, url
   ), targets as (
     -- The lock keeps a device that signs out at this moment from failing the transaction.
     select user_id, kind, added.id as notification_id, device.id as device_id
     from added, lateral (select id from devices where user_id = added.user_id for key share) device
   ), superseded as (
     -- Of several about one screen, a device that has been away needs only the newest.
     delete from deliveries where notification_id = any(array(
       select unnest(array(
         select id from notifications
         where (user_id, kind, url) = (added.user_id, added.kind, added.url)
       )) from added where kind <> 'credential_expiry'
     ))
   ), delivered as (
     insert into deliveries (device_id, notification_id)
     select device_id, notification_id from targets
   )
   select user_id, kind, notification_id, device_id from targets`,
);

async function notifyBatch(ctx: Context, trx: Db, notices: UserNotice[]) {
  const rows = notices.map(({ title, body, reminderIds = [], ...notice }) => ({
    ...notice,
    reminderIds,
    // PostgreSQL refuses JSON that holds half of a surrogate pair.
    title: shortened(title).toWellFormed(),
    body: shortened(body).toWellFormed(),
  }));
  const targets = await addNotices(trx, {
    notices: JSON.stringify(rows),
    createdAt: ctx.clock.now(),
    muted: MUTED_BY_DEFAULT,
  });
  if (targets.length === 0) return;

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

const withdraw = prepared<{ userIds: string[]; url: string }>(
  'withdraw notices',
  `update notifications set withdrawn = true
   where user_id = any(:userIds) and url = :url and not withdrawn`,
);

/** For something that has been read or is gone: what has not yet reached a device never will. */
export async function withdrawNotices(db: Db, about: { userId: string | string[]; url: string }) {
  await withdraw(db, { userIds: [about.userId].flat(), url: about.url });
}
