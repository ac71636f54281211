import { formatPlace } from '@hjs/domain/format/job';
import { countOf } from '@hjs/domain/format/words';
import { savedSearchPath } from '@hjs/domain/links';
import { nextDigestAt } from '@hjs/domain/rules/digests';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { ShownJobRow } from '../../db/tables/jobs';
import type { SavedSearchRow } from '../../db/tables/search';
import { yieldToRequests } from '../../db/yield-to-requests';
import type { DueWork } from '../../scheduler/due-work';
import { notify, type UserNotice } from '../notifications/notify';
import { closeEdition, findNewMatches, forgetPastListings } from './editions';
import { scheduleFrom } from './saved-searches';
import { jobsInOrder } from './service';

/** A query on the embedded engine blocks every request, so there a batch is small. */
const BATCH_SIZE = { embedded: 10, server: 50 };

type Claimed = SavedSearchRow & { timeZone: string; deletedAt: Date | null };

const dueSearches = (db: Db, now: Date) => db('savedSearches').where('dueAt', '<=', now);

const claim = (trx: Db, now: Date, edition: number, limit: number) =>
  dueSearches(trx, now)
    .join('users', 'users.id', 'userId')
    .where('seenEdition', '<', edition)
    .orderBy('dueAt')
    .limit(limit)
    .forUpdate('savedSearches')
    .skipLocked()
    .select<Claimed[]>('savedSearches.*', 'timeZone', 'deletedAt');

const SAVE = `
  update saved_searches set (seen_edition, new_job_ids, served_on, due_at, last_run_at)
    = (run."seenEdition", run."newJobIds", run."servedOn", run."dueAt", run."lastRunAt")
  from json_to_recordset(?) as run (
    id uuid, "seenEdition" bigint, "newJobIds" uuid[], "servedOn" date, "dueAt" timestamptz,
    "lastRunAt" timestamptz
  )
  where saved_searches.id = run.id`;

const noticeOf = (search: SavedSearchRow, count: number, newest: ShownJobRow): UserNotice => ({
  userId: search.userId,
  kind: 'saved_search',
  key: `saved_search:${search.userId}:${search.id}:${search.seenEdition}`,
  title: `${countOf(count, 'new job')} for “${search.name}”`,
  body:
    `${newest.title} · ${formatPlace(newest)}` +
    (count > 1 ? `, and ${countOf(count - 1, 'more', 'more')}` : ''),
  url: savedSearchPath(search.id),
});

/** Notifies of what each search has not seen, and gives the searches as they are afterwards. */
async function announce(ctx: Context, trx: Db, searches: Claimed[], now: Date, edition: number) {
  const matches = await findNewMatches(trx, searches, edition);
  const newest = await jobsInOrder(
    trx,
    matches.map(({ jobIds }) => jobIds[0]),
  );
  const notices: UserNotice[] = [];
  const served = searches.map((search) => {
    const found = matches.find(({ searchId }) => searchId === search.id);
    const job = newest.find(({ id }) => id === found?.jobIds[0]);
    if (found && job) notices.push(noticeOf(search, found.count, job));
    return {
      ...search,
      ...scheduleFrom(now, search.frequency, search.timeZone),
      seenEdition: edition,
      newJobIds: found?.jobIds ?? search.newJobIds,
      lastRunAt: now,
    };
  });
  await notify(ctx, trx, notices);
  return served;
}

/** The notifications commit with the record of them, so each goes out once. */
const runBatch = (ctx: Context, now: Date, edition: number) =>
  ctx.db.transaction(async (trx) => {
    const size = ctx.database.embedded ? BATCH_SIZE.embedded : BATCH_SIZE.server;
    const claimed = await claim(trx, now, edition, size);

    const orphans = claimed.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id);
    if (orphans.length > 0) await trx('savedSearches').whereIn('id', orphans).delete();

    // Its owner's zone may have changed since the time was worked out.
    const searches = claimed
      .filter(({ deletedAt }) => deletedAt === null)
      .map((one) => ({ ...one, dueAt: nextDigestAt(one.servedOn, one.frequency, one.timeZone) }));
    const early = searches.filter(({ dueAt }) => dueAt > now);
    const due = searches.filter(({ dueAt }) => dueAt <= now);
    const served = await announce(ctx, trx, due, now, edition);
    await trx.raw(SAVE, [JSON.stringify([...early, ...served])]);
    return claimed.length;
  });

export const digests: DueWork = {
  name: 'saved-search digests',
  async run(ctx) {
    const now = ctx.clock.now();
    if (await dueSearches(ctx.db, now).first('id')) {
      const edition = await ctx.db.transaction(closeEdition);
      while ((await runBatch(ctx, now, edition)) > 0) await yieldToRequests(ctx.database);
    }
    await forgetPastListings(ctx.db);
  },
};
