import { localDate } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { yieldToRequests } from '../../db/yield-to-requests';
import type { DueWork } from '../../scheduler/due-work';
import { todayOf } from '../../today';
import { BATCH_SIZE, lastListingToEndBy, AHEAD_OF_ALL } from './listings';

const closeAged = prepared<{ listedBy: Date }, { id: string }>(
  'close aged jobs',
  `with due as (
     select id from job_listings join jobs on id = job_id
     where not has_ended and listed_at <= :listedBy
     order by listed_at limit ${BATCH_SIZE} for no key update skip locked
   ), closed as (
     update jobs set status = 'closed', closed_by = 'age'
     where id = any(array(select id from due)) and status = 'open'
   )
   update job_listings set has_ended = true where job_id = any(array(select id from due))
   returning job_id as id`,
);

const closeExpired = prepared<{ recruiterId: string; today: string }, { id: string }>(
  'close expired jobs',
  `update jobs set status = 'closed', closed_by = 'expiry' where id = any(array(
     select id from jobs
     where status = 'open' and expires_on < :today and recruiter_id = :recruiterId
     limit ${BATCH_SIZE} for no key update skip locked
   )) returning id`,
);

async function inBatches(ctx: Context, close: () => Promise<unknown[]>) {
  while ((await close()).length === BATCH_SIZE) await yieldToRequests(ctx.database);
}

export const closeEndedJobs: DueWork = {
  name: 'closing ended jobs',
  async run(ctx) {
    const { db } = ctx;
    const now = ctx.clock.now();
    const expiring = db('jobs')
      .where({ status: 'open' })
      .where('expiresOn', '<', localDate(now, AHEAD_OF_ALL));
    for (const recruiter of await db('users').whereIn('id', expiring.select('recruiterId'))) {
      const today = todayOf(ctx, recruiter);
      await inBatches(ctx, () => closeExpired(db, { recruiterId: recruiter.id, today }));
    }
    const listedBy = lastListingToEndBy(ctx, now);
    if (listedBy) await inBatches(ctx, () => closeAged(db, { listedBy }));
  },
  async rewind(ctx) {
    const now = ctx.clock.now();
    await ctx.db.raw(
      `with running as (
         update job_listings set has_ended = false where has_ended and listed_at > :listedBy
       )
       update jobs set status = 'open', closed_by = null from job_listings
       where job_id = id and closed_by in ('age', 'expiry') and listed_at > :listedBy
         and (expires_on is null or expires_on >= :today)`,
      {
        listedBy: lastListingToEndBy(ctx, now) ?? new Date(0),
        today: localDate(now, AHEAD_OF_ALL),
      },
    );
  },
};
