import { reminderNotice } from '@hjs/domain/format/reminder';
import type { Context } from '../../../context';
import type { Db } from '../../../db/database';
import { acquireLock } from '../../../db/locks';
import { yieldToRequests } from '../../../db/yield-to-requests';
import type { DueWork } from '../../../scheduler/due-work';
import { notify, type UserNotice } from '../../notifications/notify';
import { reminderMailWorker } from './mail';
import { readPlans } from './plans';

/** With 100 credentials each, one batch's ledger rows still fit in one statement. */
const USERS_PER_BATCH = 100;

const dueChecks = (db: Db, now: Date) => db('reminderChecks').where('dueAt', '<=', now);

/** A credential that is added after the day's notification went out needs a second one. */
async function withUnusedKeys<Notice extends UserNotice>(trx: Db, notices: Notice[]) {
  const userIds = notices.map(({ userId }) => userId);
  const earlier = trx('notifications')
    .whereIn('userId', userIds)
    .where('kind', 'credential_expiry');
  const used = new Set(await earlier.pluck('key'));
  return notices.map((notice) => {
    let { key } = notice;
    for (let turn = 2; used.has(key); turn++) key = `${notice.key}:${turn}`;
    return { ...notice, key };
  });
}

/** The ledger, the inbox, the pushes, the emails and the next check commit together. */
async function checkBatch(ctx: Context, trx: Db) {
  await acquireLock(trx, 'reminders');
  const now = ctx.clock.now();
  const userIds = await dueChecks(trx, now).orderBy('dueAt').limit(USERS_PER_BATCH).pluck('userId');
  // Deleted before the plans are read: a change that commits in between leaves its own check.
  await trx('reminderChecks').whereIn('userId', userIds).delete();
  const plans = await readPlans(trx, userIds, now);

  const checks = plans.flatMap(({ userId, upcoming: [next] }) =>
    next ? { userId, dueAt: next.at } : [],
  );
  if (checks.length > 0) await trx('reminderChecks').insert(checks);

  const reminders = plans.flatMap(({ due }) => due?.reminders ?? []);
  if (reminders.length === 0) return;
  await trx('sentReminders').insert(
    reminders.map(({ credential: { id, expiresOn }, threshold }) => ({
      credentialId: id,
      expiresOn,
      threshold,
      sentAt: now,
    })),
  );
  const notices = plans.flatMap(({ userId, due }) =>
    due ? { userId, ...reminderNotice(userId, due) } : [],
  );
  await notify(ctx, trx, await withUnusedKeys(trx, notices));
  const mails = notices.map(({ userId, reminderIds }) => ({ userId, reminderIds }));
  await ctx.queue.send(trx, reminderMailWorker, mails);
}

export const dueReminders: DueWork = {
  name: 'credential reminders',
  async run(ctx) {
    while (await dueChecks(ctx.db, ctx.clock.now()).orderBy('dueAt').first('id')) {
      await ctx.db.transaction((trx) => checkBatch(ctx, trx));
      await yieldToRequests(ctx.database);
    }
  },
  async rewind({ db, clock }) {
    await db.raw(
      `with forgotten as (delete from sent_reminders where sent_at > ? returning credential_id)
       insert into reminder_checks (user_id, due_at)
       select distinct user_id, 'epoch'::timestamptz
       from credentials join forgotten on credential_id = id`,
      [clock.now()],
    );
  },
};
