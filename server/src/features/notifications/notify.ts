/// <reference lib="es2024.string" />
import { LIMITS } from '@hjs/domain/limits';
import type { NotificationKind, PushPayload } from '@hjs/domain/schemas/notification';
import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { queueMail, type UserMail } from './mail';
import { pushWorkers, workerFor } from './push';
import { MUTED_BY_DEFAULT } from './settings';

/** The purge finds a notice by its `key`, which holds the id of whoever it is about, or its `url`. */
export interface UserNotice extends PushPayload {
  userId: string;
  reminderIds?: string[];
  /**
   * Also emails a user who has email on, even with this kind turned off. `true` sends the title,
   * the body and a link to the screen.
   */
  email?: true | Pick<UserMail, 'subject' | 'text'>;
}

/** These users' devices have something to take from `GET /notifications`. */
export const inboxChanged = defineTopic<{ userIds: string[] }>('inbox_changed');

/** Keeps an event under 8,000 bytes. */
const BATCH_SIZE = 150;

function shortened(text: string) {
  if (text.length <= LIMITS.notificationTextLength) return text;
  return `${text.slice(0, LIMITS.notificationTextLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** A new notice, once for each device that it goes to, or once with none. */
interface Added {
  userId: string;
  kind: NotificationKind;
  key: string;
  notificationId: string;
  deviceId: string | null;
}

// Each subquery is one index look-up per notice, so the plan suits one notice as well as many.
const addNotices = prepared<{ notices: string; createdAt: Date; muted: string[] }, Added>(
  'add notices',
  `with added as (
     insert into notifications
       (user_id, kind, key, title, body, url, reminder_ids, withdrawn, created_at)
     select "userId", kind, key, title, body, url, "reminderIds", is_muted, :createdAt
     from json_to_recordset(:notices) as notice (
       "userId" uuid, kind text, key text, title text, body text, url text, "reminderIds" text[],
       "isMailed" boolean
     ), lateral (
       select kind = any(coalesce(muted_kinds, :muted)) as is_muted
       from users left join notification_settings on user_id = id
       where id = "userId" and deleted_at is null limit 1
     ) recipient
     -- One that is only emailed is stored too, as withdrawn, so that it is emailed once.
     where "isMailed" or not is_muted
     on conflict (user_id, key) do nothing
     returning id, user_id, kind, key, url, withdrawn
   ), targets as (
     -- The lock keeps a device that signs out at this moment from failing the transaction.
     select user_id, kind, key, added.id as notification_id, device.id as device_id
     from added left join lateral (
       select id from devices where user_id = added.user_id and not withdrawn for key share
     ) device on true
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
     select device_id, notification_id from targets where device_id is not null
   )
   select user_id, kind, key, notification_id, device_id from targets`,
);

function mailsFor({ settings }: Context, notices: UserNotice[], added: Added[]): UserMail[] {
  const unmailed = new Set(added.map(({ userId, key }) => userId + key));
  return notices.flatMap(({ userId, key, title, body, url, email }) => {
    if (!email || !unmailed.delete(userId + key)) return [];
    const link = `${settings.publicUrl}/app${url}`;
    const { subject, text } =
      email === true ? { subject: title, text: `${body}\n\n${link}` } : email;
    return { userId, key, subject: subject.toWellFormed(), text: text.toWellFormed() };
  });
}

async function notifyBatch(ctx: Context, trx: Db, notices: UserNotice[]) {
  const rows = notices.map(({ title, body, reminderIds = [], email, ...notice }) => ({
    ...notice,
    isMailed: email !== undefined,
    reminderIds,
    // PostgreSQL refuses JSON that holds half of a surrogate pair.
    title: shortened(title).toWellFormed(),
    body: shortened(body).toWellFormed(),
  }));
  const added = await addNotices(trx, {
    notices: JSON.stringify(rows),
    createdAt: ctx.clock.now(),
    muted: MUTED_BY_DEFAULT,
  });
  await queueMail(ctx, trx, mailsFor(ctx, notices, added));

  const targets = added.flatMap(({ userId, kind, notificationId, deviceId }) =>
    deviceId === null ? [] : { userId, kind, notificationId, deviceId },
  );
  if (targets.length === 0) return;
  for (const worker of pushWorkers) {
    const pushes = targets.filter(({ kind }) => workerFor(kind) === worker);
    await ctx.queue.send(trx, worker, pushes);
  }
  const userIds = [...new Set(targets.map(({ userId }) => userId))];
  await ctx.events.publish(trx, inboxChanged, { userIds });
}

/**
 * Puts each notice in its user's inbox and queues a push to each of their devices and its email,
 * as part of `trx`. Left out are a key that the user has had in the last `inboxDays`, a kind that
 * they turned off and a deleted account.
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
