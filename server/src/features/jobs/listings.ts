import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';

/** Few enough jobs to write without holding up other requests. */
export const BATCH_SIZE = 500;

/** The zone in which each date begins first. */
export const AHEAD_OF_ALL = 'Pacific/Kiritimati';

/** Jobs listed at or before the result have run out at `moment`. Null when none ever does. */
export const lastListingToEndBy = ({ settings }: Context, moment: Date) =>
  settings.jobListingDays === 0
    ? null
    : new Date(moment.getTime() - settings.jobListingDays * DAY_MS);

const list = prepared<{ ids: string[]; now: Date }>(
  'list jobs',
  `insert into job_listings (job_id, listed_at) select unnest(:ids::uuid[]), :now
   on conflict (job_id) do update set listed_at = excluded.listed_at, has_ended = false`,
);

/** Starts these jobs' days anew. It reopens none. */
export async function markListed(db: Db, ids: string[], now: Date) {
  await list(db, { ids: [...new Set(ids)].sort(), now });
}
