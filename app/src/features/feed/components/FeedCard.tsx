import { travelPrefNote, type PartExplanation } from '@hjs/domain/format/match';
import type { FeedItem } from '@hjs/domain/schemas/feed';

import { useProfile } from '@/api/profile';
import { JobCard, type JobChip } from '@/features/jobs/components/JobCard';
import { useExplanation } from '@/features/jobs/hooks/useExplanation';

function chipFor({ chip: label, points, isUnknown }: PartExplanation): JobChip {
  if (points > 0) return { label, tone: 'green', icon: 'checkmark', spoken: `${label}, fits` };
  if (isUnknown) return { label, tone: 'gray', icon: 'help' };
  return { label, tone: 'gray', icon: 'close', spoken: `${label}, does not fit` };
}

export function FeedCard({ item: { job, score, parts, isNew } }: { item: FeedItem }) {
  const note = travelPrefNote(useProfile(), job);
  const chips = useExplanation(job, parts).map(chipFor);
  return <JobCard job={job} score={score} isNew={isNew} chips={chips} note={note} />;
}
