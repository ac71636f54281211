import { countOf } from '@hjs/domain/format/words';
import type { Context } from '../../context';
import type { Worker } from '../../scheduler/queue';
import { notify } from '../notifications/notify';
import { briefDay } from './brief-day';
import { CANDIDATE_COLUMNS, type CandidateRow } from './candidates';
import { currentIndex } from './matcher/live-index';
import { matchCandidate, saveBriefs } from './save-briefs';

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

const WAITING_CANDIDATES = `
  select ${CANDIDATE_COLUMNS},
    coalesce('brief' <> all(muted_kinds), false) as wants_notice
  from users
  join profiles on profiles.user_id = users.id
  left join notification_settings on notification_settings.user_id = users.id
  where time_zone = :timeZone and role = 'candidate' and deleted_at is null
    and users.id > :after and users.id <= :through
    and profiles.user_id > :after and profiles.user_id <= :through
    and not exists (
      select from briefs where briefs.user_id = users.id and briefs.user_id > :after
        and briefs.user_id <= :through and (date > :date or (date = :date and is_daily))
    )
  order by users.id`;

const readyNotice = (userId: string, date: string, matches: number) => ({
  userId,
  kind: 'brief' as const,
  key: `brief:${date}`,
  title: 'Your brief is ready',
  body: `${countOf(matches, 'job matches', 'jobs match')} your license state and preferences.`,
  url: '/feed',
});

async function buildPage(ctx: Context, { timeZone, date }: BriefBatch, page: Page) {
  const builtAt = ctx.clock.now();
  const day = briefDay(builtAt, timeZone);
  // After downtime only the latest date is built.
  if (day.due > date) return;

  const [index, { rows: candidates }] = await Promise.all([
    currentIndex(ctx),
    ctx.db.raw<{ rows: (CandidateRow & { wantsNotice: boolean })[] }>(WAITING_CANDIDATES, {
      timeZone,
      date,
      ...page,
    }),
  ]);
  if (candidates.length === 0) return;
  const briefs = candidates.map((candidate) => matchCandidate(index, candidate, builtAt));

  // A brief caught up after midnight is about to be replaced, so it wakes nobody.
  const notices = briefs
    .filter(({ jobIds }, at) => candidates[at]?.wantsNotice && jobIds.length > 0)
    .map(({ userId, jobIds }) => readyNotice(userId, date, jobIds.length));
  await ctx.db.transaction(async (trx) => {
    await saveBriefs(trx, 'scheduled', { date, builtAt, isDaily: true }, briefs);
    if (date === day.today) await notify(ctx, trx, notices);
  });
}

/** Safe to run again: a candidate who has the date's brief is not read a second time. */
export const briefBuilder: Worker<BriefBatch> = {
  queue: 'briefs',
  async run(ctx, batch) {
    const waiting = batch.pages.values();
    const lanes = Array.from({ length: ctx.database.embedded ? 1 : PAGES_AT_ONCE }, async () => {
      for (const page of waiting) await buildPage(ctx, batch, page);
    });
    await Promise.all(lanes);
  },
};
