import { scoreListing, type Listing, type Ranked } from '@hjs/domain/rules/matches';
import type { FeedItem, NearbyJob } from '@hjs/domain/schemas/feed';
import type { Context } from '../../context';
import { presentJob } from '../jobs/presenter';
import type { CurrentBrief } from './current-brief';
import { jobsToSend, readJobs } from './job-json';

// Both read the jobs in full, and record that the user has been shown them.

const marksOf = ({ index, seen }: CurrentBrief, listing: Listing) => ({
  isNew: seen.isNew(listing),
  isViewed: seen.isViewed(listing),
  openings: index.openingsOf(listing.lookAlikeId).length,
});

export async function showMatches(ctx: Context, brief: CurrentBrief, matches: readonly Ranked[]) {
  const listings = matches.map(({ job }) => job);
  const jobs = await jobsToSend(ctx, listings, brief.stamps);
  await brief.seen.recordShown(ctx, brief.userId, listings);
  return listings.flatMap((listing): FeedItem[] => {
    const job = jobs.get(listing);
    const { score, parts } = scoreListing(brief.seeker, listing);
    return job ? [{ job, score, parts, ...marksOf(brief, listing) }] : [];
  });
}

export async function showNearby(ctx: Context, brief: CurrentBrief, listings: readonly Listing[]) {
  const rows = await readJobs(ctx, listings);
  await brief.seen.recordShown(ctx, brief.userId, listings);
  return listings.flatMap((listing): NearbyJob[] => {
    const row = rows.get(listing.id);
    return row ? [{ ...presentJob(row), ...marksOf(brief, listing) }] : [];
  });
}
