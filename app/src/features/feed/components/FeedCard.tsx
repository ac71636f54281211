import { travelPrefNote } from '@hjs/domain/format/match';
import { milesFromHome } from '@hjs/domain/rules/match';
import type { FeedItem, NearbyJob } from '@hjs/domain/schemas/feed';

import { useProfile } from '@/api/profile';
import { JobCard } from '@/features/jobs/components/JobCard';

export function FeedCard({ item: { job, score, parts, ...marks } }: { item: FeedItem }) {
  const note = travelPrefNote(useProfile(), job);
  return <JobCard job={job} match={{ score, parts }} {...marks} note={note} />;
}

export function NearbyCard({ job }: { job: NearbyJob }) {
  const { isNew, isViewed, openings } = job;
  const miles = milesFromHome(useProfile(), job);
  return <JobCard {...{ job, isNew, isViewed, openings, miles }} />;
}
