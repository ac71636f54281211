import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { FIRST_ID } from '../../db/paging';
import { yieldToRequests } from '../../db/yield-to-requests';
import type { DueWork } from '../../scheduler/due-work';
import { briefDay } from './brief-day';
import { briefBuilder, type BriefBatch } from './daily-build';
import { currentIndex } from './matcher/live-index';

/** A query on the embedded engine blocks every request, so there a page is small. */
const PAGE_SIZE = { embedded: 100, server: 500 };
const PAGES_PER_BATCH = 40;

const LAST_POSSIBLE_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const CANDIDATES = `users where role = 'candidate' and deleted_at is null`;

// Hops from zone to zone through the index, so its cost does not grow with the number of users.
const ZONES = `
  with recursive zones as (
    select min(time_zone) as time_zone from ${CANDIDATES}
    union all
    select (select min(time_zone) from ${CANDIDATES} and time_zone > zones.time_zone)
    from zones where time_zone is not null
  )
  select time_zone, date from zones left join brief_runs using (time_zone)
  where time_zone is not null`;

const PAGE_ENDS = `
  select id from (
    select id, row_number() over (order by id) as place from ${CANDIDATES} and time_zone = ?
  ) as numbered where place % ? = 0 order by id`;

async function planBatches(trx: Db, timeZone: string, date: string, pageSize: number) {
  const { rows } = await trx.raw<{ rows: { id: string }[] }>(PAGE_ENDS, [timeZone, pageSize]);
  const ends = [...rows.map(({ id }) => id), LAST_POSSIBLE_ID];
  const pages = ends.map((through, at) => ({ after: ends[at - 1] ?? FIRST_ID, through }));
  const batches: BriefBatch[] = [];
  while (pages.length > 0)
    batches.push({ timeZone, date, pages: pages.splice(0, PAGES_PER_BATCH) });
  return batches;
}

/** The claim and the queued batches commit together, so one process queues each date, once. */
const queueZone = (ctx: Context, timeZone: string, date: string) =>
  ctx.db.transaction(async (trx) => {
    const claimed = await trx('briefRuns')
      .insert({ timeZone, date })
      .onConflict('timeZone')
      .merge()
      .where('briefRuns.date', '<', date)
      .returning('timeZone');
    if (claimed.length === 0) return;
    const pageSize = ctx.database.embedded ? PAGE_SIZE.embedded : PAGE_SIZE.server;
    await ctx.queue.send(trx, briefBuilder, await planBatches(trx, timeZone, date, pageSize));
  });

/** Queues the build of each zone whose 06:00 has come. */
export const dailyBriefs: DueWork = {
  name: 'daily briefs',
  async run(ctx) {
    const { rows } = await ctx.db.raw<{ rows: { timeZone: string; date: string | null }[] }>(ZONES);
    for (const { timeZone, date } of rows) {
      const { due } = briefDay(ctx.clock.now(), timeZone);
      if (date !== null && date >= due) continue;
      await yieldToRequests(ctx.database);
      await queueZone(ctx, timeZone, due);
    }
  },
  async rewind({ db, clock }) {
    await db('briefs').where('builtAt', '>', clock.now()).delete();
    // Each zone's build is queued again, and passes over those who still have their brief.
    await db('briefRuns').delete();
  },
};

/** So that no request waits for the first load, or for all the jobs of a large import. */
export const warmIndex: DueWork = {
  name: 'match index',
  async run(ctx) {
    await currentIndex(ctx);
  },
};
