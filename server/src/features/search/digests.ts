import { formatPlace } from '@hjs/domain/format/job';
import { countOf, formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { savedSearchPath } from '@hjs/domain/links';
import { addDays, localDate } from '@hjs/domain/rules/calendar';
import { nextDigestAt } from '@hjs/domain/rules/digests';
import type { FoundJob } from '@hjs/domain/schemas/search';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { SavedSearchRow } from '../../db/tables/search';
import { yieldToRequests } from '../../db/yield-to-requests';
import type { DueWork } from '../../scheduler/due-work';
import { isReadingStoredJobs } from '../job-import/read-stored-jobs';
import { notify, type UserNotice } from '../notifications/notify';
import { closeVersion, forgetHistory } from './list-versions';
import { findNewMatches, findStillNew } from './new-matches';
import { onePerCard } from './rank';
import { scheduleFrom } from './saved-searches';
import { currentSearchIndex, type SearchIndex } from './search-index';
import { loadCards } from './service';

/** A query on the embedded engine blocks every request, so there a batch is small. */
const BATCH_SIZE = { embedded: 10, server: 50 };

type Claimed = SavedSearchRow & { timeZone: string; deletedAt: Date | null };

const dueSearches = (db: Db, now: Date) => db('savedSearches').where('dueAt', '<=', now);

/** One pass over the searches that are due. `index` holds every write up to `version`. */
interface Run {
  now: Date;
  version: number;
  index: SearchIndex;
}

const claim = (trx: Db, { now, version }: Run, limit: number) =>
  dueSearches(trx, now)
    .join('users', 'users.id', 'userId')
    .where('seenVersion', '<', version)
    .orderBy('dueAt')
    .limit(limit)
    .forUpdate('savedSearches')
    .skipLocked()
    .select<Claimed[]>('savedSearches.*', 'timeZone', 'deletedAt');

const SAVE = `
  update saved_searches set (seen_version, new_job_ids, served_on, due_at, last_run_at)
    = (run."seenVersion", run."newJobIds", run."servedOn", run."dueAt", run."lastRunAt")
  from json_to_recordset(?) as run (
    id uuid, "seenVersion" bigint, "newJobIds" uuid[], "servedOn" date, "dueAt" timestamptz,
    "lastRunAt" timestamptz
  )
  where saved_searches.id = run.id`;

function noticeOf(search: SavedSearchRow, count: number, best: FoundJob): UserNotice {
  const isCapped = count > LIMITS.digestJobsKept;
  const news = isCapped
    ? `${formatNumber(LIMITS.digestJobsKept)}+ new jobs`
    : countOf(count, 'new job');
  const others = isCapped ? 'more' : countOf(count - 1, 'more', 'more');
  return {
    userId: search.userId,
    kind: 'saved_search',
    key: `saved_search:${search.userId}:${search.id}:${search.seenVersion}`,
    title: `${news} for “${search.name}”`,
    body: `${best.title} · ${formatPlace(best)}${count > 1 ? `, and ${others}` : ''}`,
    url: savedSearchPath(search.id),
    email: true,
  };
}

/** Notifies of what each search has not seen, and gives the searches as they are afterwards. */
async function announce(ctx: Context, trx: Db, searches: Claimed[], run: Run) {
  const notices: UserNotice[] = [];
  const served = [];
  for (const search of searches) {
    const hits = await findNewMatches(trx, run.index, search, run);
    const [best] = await loadCards(trx, hits.slice(0, 1));
    if (best) notices.push(noticeOf(search, hits.length, best));
    const unopened = [...hits, ...(await findStillNew(trx, run.index, search, run.now))];
    served.push({
      ...search,
      ...scheduleFrom(run.now, search.frequency, search.timeZone),
      seenVersion: run.version,
      newJobIds: [...onePerCard(unopened)].slice(0, LIMITS.digestJobsKept).map(({ job }) => job.id),
      lastRunAt: run.now,
    });
  }
  await notify(ctx, trx, notices);
  return served;
}

/** The notifications commit with the record of them, so each goes out once. */
const runBatch = (ctx: Context, run: Run) =>
  ctx.db.transaction(async (trx) => {
    const { now } = run;
    const size = ctx.database.embedded ? BATCH_SIZE.embedded : BATCH_SIZE.server;
    const claimed = await claim(trx, run, size);

    const orphans = claimed.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id);
    if (orphans.length > 0) await trx('savedSearches').whereIn('id', orphans).delete();

    // Its owner's zone may have changed since the time was worked out.
    const searches = claimed
      .filter(({ deletedAt }) => deletedAt === null)
      .map((one) => ({ ...one, dueAt: nextDigestAt(one.servedOn, one.frequency, one.timeZone) }));
    const early = searches.filter(({ dueAt }) => dueAt > now);
    const due = searches.filter(({ dueAt }) => dueAt <= now);
    const served = await announce(ctx, trx, due, run);
    await trx.raw(SAVE, [JSON.stringify([...early, ...served])]);
    return claimed.length;
  });

export const digests: DueWork = {
  name: 'saved-search digests',
  async run(ctx) {
    const now = ctx.clock.now();
    // Until stored jobs have this release's terms, a digest could miss some for good.
    if ((await dueSearches(ctx.db, now).first('id')) && !(await isReadingStoredJobs(ctx.db))) {
      const version = await ctx.db.transaction(closeVersion);
      const run = { now, version, index: await currentSearchIndex(ctx) };
      while ((await runBatch(ctx, run)) > 0) await yieldToRequests(ctx.database);
    }
    await forgetHistory(ctx.db);
  },
  async rewind({ db, clock }) {
    const now = clock.now();
    // The next run works out each one's time from this date, in its owner's zone.
    const servedOn = addDays(localDate(now, 'UTC'), -1);
    await db('savedSearches')
      .where('lastRunAt', '>', now)
      .update({ servedOn, dueAt: now, lastRunAt: now });
  },
};
