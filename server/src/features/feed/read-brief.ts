import { briefOf } from '@hjs/domain/rules/brief';
import type { Feed } from '@hjs/domain/schemas/feed';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { BriefRow } from '../../db/tables/briefs';
import { JOB_COLUMNS, type ShownJobRow } from '../../db/tables/jobs';
import { notBarred } from '../../db/tables/moderation';
import { presentJob } from '../jobs/presenter';
import { EXCLUDED_JOBS, PREFERENCE_COLUMNS, preferencesOf, type PreferenceRow } from './candidates';

const LATEST_BRIEF = `
  select brief.date, built_at, is_daily, ${PREFERENCE_COLUMNS},
    brief.match_version = profiles.match_version as fits_preferences,
    (
      select json_agg(shown) from (
        select ${JOB_COLUMNS}, id <> all(array(
          select unnest(job_ids) from briefs where user_id = :userId and date < brief.date
        )) as "isNew"
        from jobs where id = any(brief.job_ids) and id <> all(array(${EXCLUDED_JOBS}))
          and ${notBarred(':userId')}
      ) as shown
    ) as jobs
  from profiles, (
    select * from briefs where user_id = :userId and date <= :today order by date desc limit 1
  ) as brief
  where profiles.user_id = :userId`;

export interface StoredBrief extends PreferenceRow, Pick<BriefRow, 'date' | 'builtAt' | 'isDaily'> {
  fitsPreferences: boolean;
  jobs: (ShownJobRow & { isNew: boolean })[] | null;
}

const latestBrief = prepared<{ userId: string; today: string }, StoredBrief>(
  'latest brief',
  LATEST_BRIEF,
);

export const readBrief = async (db: Db, userId: string, today: string) =>
  (await latestBrief(db, { userId, today }))[0];

/** Scores the jobs as they are now, so one that was closed or edited is dropped or moved. */
export function presentBrief(brief: StoredBrief): Feed {
  const rows = brief.jobs ?? [];
  const newIds = new Set(rows.filter(({ isNew }) => isNew).map(({ id }) => id));
  const jobs = rows.map(presentJob);
  return {
    date: brief.date,
    builtAt: brief.builtAt.toISOString(),
    items: briefOf(preferencesOf(brief), jobs, brief.builtAt).map(({ job, score, parts }) => ({
      job,
      score,
      parts,
      isNew: newIds.has(job.id),
    })),
  };
}
