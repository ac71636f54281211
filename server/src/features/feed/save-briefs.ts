import { addDays } from '@hjs/domain/rules/calendar';
import { scoreOf, type Seeker } from '@hjs/domain/rules/matches';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { BriefRow } from '../../db/tables/briefs';
import type { CandidateRow } from './candidates';
import { bestMatches } from './matcher/find-matches';
import type { JobIndex } from './matcher/job-index';

type Build = Pick<BriefRow, 'date' | 'builtAt' | 'isDaily'>;
export type Brief = Pick<BriefRow, 'userId' | 'matchVersion' | 'jobIds' | 'scores'>;

export function buildBrief(index: JobIndex, candidate: CandidateRow, seeker: Seeker): Brief {
  const matches = bestMatches(index, seeker);
  return {
    userId: candidate.userId,
    matchVersion: candidate.matchVersion,
    jobIds: matches.map(({ job }) => job.id),
    scores: matches.map(scoreOf),
  };
}

type Columns = Record<'userIds' | 'versions' | 'jobIds' | 'scores', string>;

// Each column travels as one string: binding thousands of values one by one is far slower.
const upsert = (replaces: string) =>
  prepared<Build & Columns & { oldestKept: string }>(
    'save briefs',
    `
  with pruned as (
    delete from briefs where user_id = any(cast(:userIds as uuid[])) and date < :oldestKept
  )
  insert into briefs (user_id, date, built_at, is_daily, match_version, job_ids, scores)
  select user_id, :date, :builtAt, :isDaily, match_version, job_ids::uuid[], scores::smallint[]
  from unnest(
    cast(:userIds as uuid[]), cast(:versions as integer[]),
    string_to_array(:jobIds, ';'), string_to_array(:scores, ';')
  ) as built (user_id, match_version, job_ids, scores)
  on conflict (user_id, date) do update set
    (match_version, job_ids, scores) = (excluded.match_version, excluded.job_ids, excluded.scores),
    is_daily = briefs.is_daily or excluded.is_daily
  where ${replaces}`,
  );

/** They differ in when a new brief takes the place of one with the same date. */
const UPSERTS = {
  // Once per date, whichever process or request came first.
  scheduled: upsert('not briefs.is_daily'),
  // Of two requests that race, the one that read the newer preferences wins.
  requested: upsert('briefs.match_version <= excluded.match_version'),
};

const arrayText = (values: (string | number)[]) => `{${values.join()}}`;

/** Writes the briefs and prunes their users' old ones, in one statement. */
export async function saveBriefs(
  db: Db,
  reason: keyof typeof UPSERTS,
  build: Build,
  briefs: Brief[],
) {
  await UPSERTS[reason](db, {
    ...build,
    // Someone who flies west can be back in the day before.
    oldestKept: addDays(build.date, -1),
    userIds: arrayText(briefs.map(({ userId }) => userId)),
    versions: arrayText(briefs.map(({ matchVersion }) => matchVersion)),
    jobIds: briefs.map(({ jobIds }) => arrayText(jobIds)).join(';'),
    scores: briefs.map(({ scores }) => arrayText(scores)).join(';'),
  });
}
