import type { Seeker } from '@hjs/domain/rules/matches';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/tables/accounts';
import type { BriefRow } from '../../db/tables/briefs';
import { profileRequired } from '../profile/service';
import { briefDay } from './brief-day';
import { CANDIDATE_COLUMNS, seekerOf, type CandidateRow } from './candidates';
import { stampsOf, type Stamps } from './job-json';
import type { JobIndex } from './matcher/job-index';
import { currentIndex } from './matcher/live-index';
import { buildBrief, saveBriefs } from './save-briefs';
import { SeenJobs, seenRowsOf, type SeenRow } from './seen-jobs';

type StoredBrief = Pick<BriefRow, 'date' | 'isDaily' | 'matchVersion' | 'jobIds'> & {
  builtAt: string;
  stamps: Stamps | null;
};

const findCandidate = prepared<
  { userId: string; today: string },
  { candidate: CandidateRow & { seen: SeenRow[] | null; brief: StoredBrief | null } }
>(
  'candidate with brief',
  `select to_json(own) as candidate from (
     select ${CANDIDATE_COLUMNS}, ${seenRowsOf(':userId')} as seen, (
       select json_build_object(
         'date', date, 'builtAt', built_at, 'isDaily', is_daily, 'matchVersion', match_version,
         'jobIds', job_ids, 'stamps', ${stampsOf('job_ids')}
       ) from (
         select * from briefs where user_id = :userId and date <= :today order by date desc limit 1
       ) as latest
     ) as brief
     from profiles where user_id = :userId
   ) as own`,
);

/** All that a candidate's lists and counts are worked out from. */
export interface CurrentBrief extends Pick<BriefRow, 'userId' | 'date' | 'builtAt' | 'jobIds'> {
  index: JobIndex;
  seeker: Seeker;
  seen: SeenJobs;
  stamps: Stamps;
}

/**
 * The latest brief. It is built on the spot after onboarding, after a change of preferences, and
 * when 06:00 has come before the scheduled build, as it does for someone who flew east. A rebuild
 * keeps the brief's date and the time of its first build.
 */
export async function currentBrief(
  ctx: Context,
  { id: userId, timeZone }: Pick<UserRow, 'id' | 'timeZone'>,
  { rebuild = false } = {},
): Promise<CurrentBrief> {
  const index = await currentIndex(ctx);
  const now = ctx.clock.now();
  const { today, due } = briefDay(now, timeZone);
  const candidate = (await findCandidate(ctx.db, { userId, today }))[0]?.candidate;
  if (!candidate) throw profileRequired();

  const stored = candidate.brief && candidate.brief.date >= due ? candidate.brief : null;
  const date = stored?.date ?? today;
  const isDaily = date === due;
  const builtAt = stored ? new Date(stored.builtAt) : now;
  const seeker = seekerOf(index, candidate, builtAt);
  const seen = new SeenJobs(index, today, candidate.seen);
  const current = { userId, date, builtAt, index, seeker, seen, stamps: stored?.stamps ?? {} };

  const isUpToDate =
    stored?.matchVersion === candidate.matchVersion && (stored.isDaily || !isDaily);
  if (isUpToDate && !rebuild) return { ...current, jobIds: stored.jobIds };

  const brief = buildBrief(index, candidate, seeker);
  // A read must not write to a full disk.
  if (!ctx.disk.isLow()) await saveBriefs(ctx.db, 'requested', { date, builtAt, isDaily }, [brief]);
  return { ...current, jobIds: brief.jobIds };
}
