import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { yieldToRequests } from '../../db/yield-to-requests';
import { prepared } from '../../db/prepared';
import type { Worker } from '../../scheduler/queue';
import { notify } from '../notifications/notify';
import { briefDay } from './brief-day';
import { CANDIDATE_COLUMNS, seekerOf, type CandidateRow } from './candidates';
import type { JobIndex } from './matcher/job-index';
import { currentIndex } from './matcher/live-index';
import { newsFor, readyNotices, type News } from './ready-notices';
import { buildBrief, saveBriefs, type Brief } from './save-briefs';
import { SeenJobs, seenRowsOf, type SeenRow } from './seen-jobs';

/** The candidates of a zone whose ids lie in `(after, through]`. */
interface Page {
  after: string;
  through: string;
}

export interface BriefBatch {
  timeZone: string;
  date: string;
  pages: Page[];
}

/** A database server reads and writes some pages while this process matches another. */
export const pagesAtOnce = ({ embedded }: Database) => (embedded ? 1 : 3);

/** Requests get their turn after this many briefs, under a millisecond of work, and after any news. */
const MATCHES_PER_TURN = 16;

interface WaitingCandidate extends CandidateRow {
  /** Of a brief that was built for this date before 06:00. */
  builtAt: string | null;
  /** Null unless they want to be told when their brief is ready. */
  seen: SeenRow[] | null;
}

// Each subquery is one index look-up per user, so the plan holds whatever the statistics say. One
// JSON value parses far quicker than rows do, and like candidates in a row read the same jobs.
const waitingCandidates = prepared<
  Page & Omit<BriefBatch, 'pages'>,
  { candidates: WaitingCandidate[] | null }
>(
  'waiting candidates',
  `
  select json_agg(waiting) as candidates from (
    select candidate.*, latest.built_at as "builtAt", (
      select coalesce(${seenRowsOf('users.id')}, '[]') from notification_settings
      where user_id = users.id and 'brief' <> all(muted_kinds)
    ) as seen
    from users left join lateral (
      select built_at, is_daily or date > :date as is_done from briefs
      where user_id = users.id and date >= :date order by date desc limit 1
    ) as latest on true, lateral (
      select ${CANDIDATE_COLUMNS} from profiles where user_id = users.id limit 1
    ) as candidate
    where time_zone = :timeZone and role = 'candidate' and deleted_at is null
      and id > :after and id <= :through and is_done is not true
    order by profession, "licenseStates"[1], specialties[1], id
  ) as waiting`,
);

async function buildPage(ctx: Context, index: JobIndex, batch: BriefBatch, page: Page) {
  const { timeZone, date } = batch;
  const builtAt = ctx.clock.now();
  const { today, due } = briefDay(builtAt, timeZone);
  // After downtime only the latest date is built.
  if (due > date) return;

  const [row] = await waitingCandidates(ctx.db, { timeZone, date, ...page });
  const briefs: Brief[] = [];
  const allNews: News[] = [];
  for (const candidate of row?.candidates ?? []) {
    const seeker = seekerOf(
      index,
      candidate,
      candidate.builtAt ? new Date(candidate.builtAt) : builtAt,
    );
    briefs.push(buildBrief(index, candidate, seeker));
    // A brief caught up after midnight is about to be replaced, so it wakes nobody.
    const seen = candidate.seen && date === today && new SeenJobs(index, today, candidate.seen);
    const news = seen && newsFor(index, candidate.userId, seeker, seen);
    if (news) allNews.push(news);
    if (seen || briefs.length % MATCHES_PER_TURN === 0) await yieldToRequests(ctx.database);
  }

  const build = { date, builtAt, isDaily: true };
  if (allNews.length > 0) {
    const notices = await readyNotices(ctx.db, allNews);
    await ctx.db.transaction(async (trx) => {
      await saveBriefs(trx, 'scheduled', build, briefs);
      await notify(ctx, trx, notices);
    });
  } else if (briefs.length > 0) {
    await saveBriefs(ctx.db, 'scheduled', build, briefs);
  }
}

/** Safe to run again: a candidate who has the date's brief is not read a second time. */
export const briefBuilder: Worker<BriefBatch> = {
  queue: 'briefs',
  async run(ctx, batch) {
    const index = await currentIndex(ctx);
    const waiting = batch.pages.values();
    const lanes = Array.from({ length: pagesAtOnce(ctx.database) }, async () => {
      for (const page of waiting) {
        await yieldToRequests(ctx.database);
        await buildPage(ctx, index, batch, page);
      }
    });
    await Promise.all(lanes);
  },
};
