import { countOf } from '@hjs/domain/format/words';
import { RECRUITER_JOBS_PATH } from '@hjs/domain/links';
import { DAY_MS, HOUR_MS, latestDateAtHour, localDate } from '@hjs/domain/rules/calendar';
import type { Job } from '@hjs/domain/schemas/job';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { UserRow } from '../../db/tables/accounts';
import { yieldToRequests } from '../../db/yield-to-requests';
import { perContext } from '../../per-context';
import type { DueWork } from '../../scheduler/due-work';
import { queueMail } from '../notifications/mail';
import { notify, withdrawNotices } from '../notifications/notify';
import { AHEAD_OF_ALL, BATCH_SIZE, lastListingToEndBy, markListed } from './listings';

type Recruiter = Pick<UserRow, 'id' | 'timeZone'>;

/** Jobs with a last day come up at this hour, and not at midnight. */
const NOTICE_HOUR = 9;

/** A week; less where listings are so short that every job would always be about to close. */
const noticeMs = ({ settings }: Context) => Math.min(7, settings.jobListingDays / 2 || 7) * DAY_MS;

/** A notice also covers what would be due the day after it, so notices are a day apart. */
const soonMs = (ctx: Context) => (noticeMs(ctx) * 8) / 7;

function boundsAfter(ctx: Context, ms: number, timeZone: string) {
  const moment = new Date(ctx.clock.now().getTime() + ms);
  return {
    listedBy: lastListingToEndBy(ctx, moment),
    expiresBy: latestDateAtHour(moment, NOTICE_HOUR, timeZone),
  };
}

/** The condition on `jobs` that they are open and will close by themselves within `ms`. */
const closesWithin = (ctx: Context, ms: number, timeZone: string) =>
  ctx.db.raw(
    `jobs.id in (
       select job_id from job_listings where not has_ended and listed_at <= :listedBy
       union all select id from jobs where status = 'open' and expires_on <= :expiresBy
     ) and status = 'open'`,
    boundsAfter(ctx, ms, timeZone),
  );

/** The condition on `jobs` that they are about to close by themselves. */
export const isClosingSoon = (ctx: Context, { timeZone }: Recruiter) =>
  closesWithin(ctx, soonMs(ctx), timeZone);

const closingSoon = (ctx: Context, db: Db, recruiter: Recruiter) =>
  db('jobs').where({ recruiterId: recruiter.id }).where(isClosingSoon(ctx, recruiter));

/** The job's last day in the recruiter's zone, or null unless it is about to close. */
export function closesOn(ctx: Context, { timeZone }: Recruiter, job: Job) {
  if (job.status === 'closed') return null;
  const { listedBy, expiresBy } = boundsAfter(ctx, soonMs(ctx), timeZone);
  const listedAt = new Date(job.listedAt);
  const endsAt = new Date(listedAt.getTime() + ctx.settings.jobListingDays * DAY_MS);
  const dates = [
    ...(listedBy && listedAt <= listedBy ? [localDate(endsAt, timeZone)] : []),
    ...(job.expiresOn && job.expiresOn <= expiresBy ? [job.expiresOn] : []),
  ];
  return dates.sort()[0] ?? null;
}

export async function countClosingSoon(ctx: Context, recruiter: Recruiter) {
  const [row] = await closingSoon(ctx, ctx.db, recruiter).count<{ count: number }[]>();
  return row?.count ?? 0;
}

/** Lists them all again, and takes away a last day that is near. Resolves with how many. */
export async function keepClosingSoon(ctx: Context, recruiter: Recruiter) {
  const ids = await closingSoon(ctx, ctx.db, recruiter).orderBy('id').pluck('id');
  const { expiresBy } = boundsAfter(ctx, soonMs(ctx), recruiter.timeZone);
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const batch = ids.slice(start, start + BATCH_SIZE);
    await ctx.db.transaction(async (trx) => {
      await trx('jobs')
        .whereIn('id', batch)
        .where('expiresOn', '<=', expiresBy)
        .update({ expiresOn: null });
      await markListed(trx, batch, ctx.clock.now());
    });
    await yieldToRequests(ctx.database);
  }
  await withdrawNotices(ctx.db, { userId: recruiter.id, url: RECRUITER_JOBS_PATH });
  return ids.length;
}

/** Jobs that close within a week, and that no notice about this closing has covered. */
const unannounced = (ctx: Context, db: Db, timeZone: string) =>
  db('jobs')
    .join('jobListings', 'jobId', 'id')
    .where(closesWithin(ctx, noticeMs(ctx), timeZone))
    .whereRaw('(warned_at is null or warned_at < ?)', [
      new Date(ctx.clock.now().getTime() - soonMs(ctx) - DAY_MS),
    ]);

const warn = (ctx: Context, recruiter: Recruiter) =>
  withLock(ctx.db, `closing-notice:${recruiter.id}`, async (trx) => {
    const { id: userId, timeZone } = recruiter;
    if (!(await unannounced(ctx, trx, timeZone).where({ recruiterId: userId }).first('id'))) return;
    const now = ctx.clock.now();
    const count = await trx('jobListings')
      .whereIn('jobId', closingSoon(ctx, trx, recruiter).select('id'))
      .update({ warnedAt: now });
    const title = `${countOf(count, 'job is', 'jobs are')} about to close`;
    const body = `Still hiring? Keep ${count === 1 ? 'it' : 'them'} open with one tap.`;
    const key = `closing:${userId}:${now.toISOString()}`;
    const url = RECRUITER_JOBS_PATH;
    await notify(ctx, trx, [{ userId, kind: 'application', key, title, body, url }]);
    const text = `${title}. ${body}\n\n${ctx.settings.publicUrl}/app${url}`;
    await queueMail(ctx, trx, { userId, subject: title, text });
  });

const lastLook = perContext(() => ({ at: -Infinity }));

/** Hourly, because it reads every job that is in its last week. */
export const closingNotices: DueWork = {
  name: 'closing notices',
  async run(ctx) {
    const last = lastLook(ctx);
    const now = ctx.clock.now().getTime();
    if (Math.abs(now - last.at) < HOUR_MS) return;
    const owners = unannounced(ctx, ctx.db, AHEAD_OF_ALL).select('recruiterId');
    for (const recruiter of await ctx.db('users').whereIn('id', owners)) await warn(ctx, recruiter);
    last.at = now;
  },
};
