import type { Listing } from '@hjs/domain/rules/matches';
import type { Job } from '@hjs/domain/schemas/job';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { JOB_COLUMNS, type ShownJobRow } from '../../db/tables/jobs';
import { rawJson } from '../../http/raw-json';
import { perContext } from '../../per-context';
import { presentJob } from '../jobs/presenter';

/** The parts of a job that can change without a write to its row, which the index would follow. */
const STAMP = `concat("listedAt", recruiter)`;

const jobsAmong = (ids: string) =>
  `(select ${JOB_COLUMNS} from jobs where id = any(${ids})) as job`;

/** By job id. */
export type Stamps = Partial<Record<string, string>>;

/** SQL for the `Stamps` of an array of job ids, as JSON or null. */
export const stampsOf = (ids: string) =>
  `(select json_object_agg(id, ${STAMP}) from ${jobsAmong(ids)})`;

type StampedRow = ShownJobRow & { stamp: string };

const findJobs = prepared<{ ids: string[] }, { rows: StampedRow[] | null }>(
  'jobs of cards',
  `select json_agg(stamped) as rows
   from (select job.*, ${STAMP} as stamp from ${jobsAmong(':ids')}) as stamped`,
);

export async function readJobs({ db }: Context, listings: readonly Listing[]) {
  const ids = listings.map(({ id }) => id);
  const [found] = ids.length > 0 ? await findJobs(db, { ids }) : [];
  return new Map(found?.rows?.map((row) => [row.id, row]));
}

const MOST_CACHED_BYTES = 64_000_000;

/** An edit gives a job a new listing, which has no entry. */
const emptyCache = () => ({
  bytes: 0,
  entries: new WeakMap<Listing, { stamp: string; json: Buffer }>(),
});

const cacheOf = perContext(emptyCache);

/**
 * The jobs, ready to be sent. Most of a Feed is descriptions, which many users are sent alike, so
 * each job's JSON is kept. It is used again where `stamps` shows that it is up to date.
 */
export async function jobsToSend(ctx: Context, listings: readonly Listing[], stamps: Stamps) {
  const cache = cacheOf(ctx);
  const jobs = new Map<Listing, Job>();
  for (const listing of listings) {
    const entry = cache.entries.get(listing);
    if (entry && entry.stamp === stamps[listing.id]) jobs.set(listing, rawJson(entry.json) as Job);
  }

  const missing = listings.filter((listing) => !jobs.has(listing));
  const rows = await readJobs(ctx, missing);
  for (const listing of missing) {
    const row = rows.get(listing.id);
    if (!row) continue;
    const json = Buffer.from(JSON.stringify(presentJob(row)));
    jobs.set(listing, rawJson(json) as Job);
    // Only a brief's own jobs are asked for with their stamps, and so can be used again.
    if (stamps[listing.id] === undefined) continue;
    if (cache.bytes > MOST_CACHED_BYTES) Object.assign(cache, emptyCache());
    cache.entries.set(listing, { stamp: row.stamp, json });
    cache.bytes += json.length;
  }
  return jobs;
}
