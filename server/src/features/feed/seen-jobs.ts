import { LIMITS } from '@hjs/domain/limits';
import { addDays } from '@hjs/domain/rules/calendar';
import type { Listing } from '@hjs/domain/rules/matches';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { JobIndex } from './matcher/job-index';

export type SeenRow = [jobId: string, shownOn: string | null, isViewed: boolean];

/** SQL for a user's `SeenRow`s as JSON, or null. */
export const seenRowsOf = (user: string) => `(
  select json_agg(json_build_array(job_id, shown_on, viewed_at is not null))
  from seen_jobs where seen_jobs.user_id = ${user}
)`;

const record = prepared<{ userId: string; jobIds: string[]; today: string; oldestKept: string }>(
  'record shown jobs',
  `with forgotten as (
     delete from seen_jobs
     where user_id = :userId and coalesce(shown_on, viewed_at::date) < :oldestKept
       and job_id <> all(:jobIds) and (select status from jobs where id = job_id) = 'closed'
   )
   insert into seen_jobs (user_id, job_id, shown_on)
   select :userId, id, :today from jobs where id = any(:jobIds) order by id
   on conflict (user_id, job_id) do update set shown_on = excluded.shown_on
   where seen_jobs.shown_on is null`,
);

/** What one user has been shown and has opened. What holds for a job holds for its look-alikes. */
export class SeenJobs {
  /** The `lookAlikeId`s of what is no longer new. */
  readonly shownBefore = new Set<number>();
  readonly lastNewOn: string | null = null;
  private readonly viewed = new Set<number>();
  private readonly shownIds = new Set<string>();

  constructor(
    private readonly index: JobIndex,
    private readonly today: string,
    rows: SeenRow[] | null,
  ) {
    for (const [jobId, shownOn, isViewed] of rows ?? []) {
      const wasBefore = shownOn !== null && shownOn < today;
      if (wasBefore && shownOn > (this.lastNewOn ?? '')) this.lastNewOn = shownOn;
      const job = index.get(jobId);
      if (!job) continue;
      if (shownOn !== null) this.shownIds.add(job.id);
      if (wasBefore) this.shownBefore.add(job.lookAlikeId);
      if (isViewed) this.viewed.add(job.lookAlikeId);
    }
  }

  isNew(job: Listing) {
    return !this.shownBefore.has(job.lookAlikeId);
  }

  isViewed(job: Listing) {
    return this.viewed.has(job.lookAlikeId);
  }

  /** A card shows all its openings. Most reads show nothing more, and then write nothing. */
  async recordShown(ctx: Context, userId: string, cards: readonly Listing[]) {
    const { index, today, shownIds } = this;
    const jobIds: string[] = [];
    for (const card of cards) {
      for (const { id } of index.openingsOf(card.lookAlikeId))
        if (!shownIds.has(id)) jobIds.push(id);
    }
    if (jobIds.length === 0 || ctx.disk.isLow()) return;
    const oldestKept = addDays(today, -LIMITS.seenClosedJobDays);
    await record(ctx.db, { userId, jobIds, today, oldestKept });
  }
}
