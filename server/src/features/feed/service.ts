import { suggestWidening } from '@hjs/domain/rules/widening';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { found } from '../../http/api-error';
import { briefDay, type BriefDay } from './brief-day';
import { excludedOf, preferencesOf, requireCandidate } from './candidates';
import { bestJobs } from './matcher/best-jobs';
import { currentIndex } from './matcher/live-index';
import { presentBrief, readBrief, type StoredBrief } from './read-brief';
import { matchCandidate, saveBriefs } from './save-briefs';

const isCurrent = ({ fitsPreferences, date, isDaily }: StoredBrief, { due }: BriefDay) =>
  fitsPreferences && (date > due || (date === due && isDaily));

export async function rebuildFeed(ctx: Context, user: UserRow) {
  const candidate = await requireCandidate(ctx.db, user.id);
  const index = await currentIndex(ctx);
  const builtAt = ctx.clock.now();
  const { today, due } = briefDay(builtAt, user.timeZone);
  const build = { date: today, builtAt, isDaily: today === due };
  await saveBriefs(ctx.db, 'requested', build, [matchCandidate(index, candidate, builtAt)]);
  return presentBrief(found(await readBrief(ctx.db, user.id, today), 'brief'));
}

/**
 * The latest brief. It is built on the spot after onboarding, after a change of preferences, and
 * when 06:00 has come before the scheduled build, as it does for someone who flew east.
 */
export async function readFeed(ctx: Context, user: UserRow) {
  const day = briefDay(ctx.clock.now(), user.timeZone);
  const brief = await readBrief(ctx.db, user.id, day.today);
  // A read must not write to a full disk, and what it shows is checked against the profile anyway.
  if (brief && (isCurrent(brief, day) || ctx.disk.isLow())) return presentBrief(brief);
  return rebuildFeed(ctx, user);
}

export async function suggestChanges(ctx: Context, userId: string) {
  const candidate = await requireCandidate(ctx.db, userId);
  const index = await currentIndex(ctx);
  const excluded = excludedOf(index, candidate);
  const now = ctx.clock.now();
  return suggestWidening(
    preferencesOf(candidate),
    (preferences) => bestJobs(index, preferences, now, excluded).jobIds.length,
  );
}

export const isHidden = async (db: Db, userId: string, jobId: string) =>
  (await db('hiddenJobs').where({ userId, jobId }).first('jobId')) !== undefined;

export const unhideJob = (db: Db, userId: string, jobId: string) =>
  db.transaction(async (trx) => {
    if ((await trx('hiddenJobs').where({ userId, jobId }).delete()) === 0) return;
    // A brief built while the job was hidden lacks it. Version 0 fits no profile, so it is rebuilt.
    await trx('briefs')
      .where({ userId })
      .whereRaw('? <> all(job_ids)', [jobId])
      .update({ matchVersion: 0 });
  });
