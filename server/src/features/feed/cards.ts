import { scoreListing, type Listing, type Ranked } from '@hjs/domain/rules/matches';
import type { FeedItem, NearbyJob } from '@hjs/domain/schemas/feed';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { JOB_COLUMNS, type ShownJobRow } from '../../db/tables/jobs';
import { presentJob } from '../jobs/presenter';
import type { CurrentBrief } from './current-brief';

const findJobs = prepared<{ ids: string[] }, { jobs: ShownJobRow[] | null }>(
  'jobs of cards',
  `select json_agg(shown) as jobs from (select ${JOB_COLUMNS} from jobs where id = any(:ids)) as shown`,
);

/** Reads the jobs in full, and records that the user has been shown them. */
async function showCards(ctx: Context, brief: CurrentBrief, listings: readonly Listing[]) {
  if (listings.length === 0) return [];
  const { index, seen, userId } = brief;
  const [row] = await findJobs(ctx.db, { ids: listings.map(({ id }) => id) });
  const rows = new Map(row?.jobs?.map((job) => [job.id, job]));
  await seen.recordShown(ctx, userId, listings);
  return listings.flatMap((listing) => {
    const job = rows.get(listing.id);
    const marks = {
      isNew: seen.isNew(listing),
      isViewed: seen.isViewed(listing),
      openings: index.openingsOf(listing.lookAlikeId).length,
    };
    return job ? [{ listing, job: presentJob(job), marks }] : [];
  });
}

export async function showMatches(ctx: Context, brief: CurrentBrief, matches: readonly Ranked[]) {
  const listings = matches.map(({ job }) => job);
  return (await showCards(ctx, brief, listings)).map(({ listing, job, marks }): FeedItem => {
    const { score, parts } = scoreListing(brief.seeker, listing);
    return { job, score, parts, ...marks };
  });
}

export const showNearby = async (ctx: Context, brief: CurrentBrief, jobs: readonly Listing[]) =>
  (await showCards(ctx, brief, jobs)).map(({ job, marks }): NearbyJob => ({ ...job, ...marks }));
