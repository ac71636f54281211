import { countOf } from '@hjs/domain/format/words';
import type { Context } from '../../context';
import { yieldToRequests } from '../../db/yield-to-requests';
import { prepared } from '../../db/prepared';
import type { Worker } from '../../scheduler/queue';
import { notify, type UserNotice } from '../notifications/notify';
import { briefDay } from './brief-day';
import { CANDIDATE_COLUMNS, type CandidateRow } from './candidates';
import type { JobIndex } from './matcher/job-index';
import { currentIndex } from './matcher/live-index';
import { matchCandidate, saveBriefs, type Brief } from './save-briefs';

/** The candidates of a zone whose ids lie in `(after, through]`. */
export interface Page {
  after: string;
  through: string;
}

export interface BriefBatch {
  timeZone: string;
  date: string;
  pages: Page[];
}

/** A database server reads and writes some pages while this process matches another. */
const PAGES_AT_ONCE = 3;

/** Requests get their turn after this many matches, under a millisecond of work. */
const MATCHES_PER_TURN = 16;

// Each subquery is one index look-up per user, so the plan holds whatever the statistics say.
const waitingCandidates = prepared<
  Page & Omit<BriefBatch, 'pages'>,
  CandidateRow & { wantsNotice: boolean | null }
>(
  'waiting candidates',
  `
  select candidate.*,
    (select 'brief' <> all(muted_kinds) from notification_settings where user_id = users.id)
      as wants_notice
  from users, lateral (
    select ${CANDIDATE_COLUMNS} from profiles where user_id = users.id limit 1
  ) as candidate
  where time_zone = :timeZone and role = 'candidate' and deleted_at is null
    and id > :after and id <= :through
    and (
      select date from briefs
      where user_id = users.id and date >= :date and (is_daily or date > :date) limit 1
    ) is null
  order by id`,
);

const readyNotice = (userId: string, date: string, matches: number) => ({
  userId,
  kind: 'brief' as const,
  key: `brief:${userId}:${date}`,
  title: 'Your brief is ready',
  body: `${countOf(matches, 'job matches', 'jobs match')} your license state and preferences.`,
  url: '/feed',
});

async function buildPage(ctx: Context, index: JobIndex, batch: BriefBatch, page: Page) {
  const { timeZone, date } = batch;
  const builtAt = ctx.clock.now();
  const { today, due } = briefDay(builtAt, timeZone);
  // After downtime only the latest date is built.
  if (due > date) return;

  const rows = await waitingCandidates(ctx.db, { timeZone, date, ...page });
  const briefs: Brief[] = [];
  const notices: UserNotice[] = [];
  for (const candidate of rows) {
    const brief = matchCandidate(index, candidate, builtAt);
    briefs.push(brief);
    // A brief caught up after midnight is about to be replaced, so it wakes nobody.
    if (candidate.wantsNotice && brief.jobIds.length > 0 && date === today) {
      notices.push(readyNotice(brief.userId, date, brief.jobIds.length));
    }
    if (briefs.length % MATCHES_PER_TURN === 0) await yieldToRequests(ctx.database);
  }

  const build = { date, builtAt, isDaily: true };
  if (notices.length > 0) {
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
    const lanes = Array.from({ length: ctx.database.embedded ? 1 : PAGES_AT_ONCE }, async () => {
      for (const page of waiting) {
        await yieldToRequests(ctx.database);
        await buildPage(ctx, index, batch, page);
      }
    });
    await Promise.all(lanes);
  },
};
