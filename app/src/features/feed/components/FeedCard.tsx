import { travelPrefNote } from '@hjs/domain/format/match';
import type { FeedItem } from '@hjs/domain/schemas/feed';

import { useProfile } from '@/api/profile';
import { JobCard, type JobChip } from '@/features/jobs/components/JobCard';
import { useExplanation } from '@/features/jobs/hooks/useExplanation';

export function FeedCard({ item: { job, score, parts, isNew } }: { item: FeedItem }) {
  const note = travelPrefNote(useProfile(), job);
  const chips = useExplanation(job, parts).map(({ chip, points }): JobChip =>
    points > 0
      ? { label: chip, tone: 'green', icon: 'checkmark', spoken: `${chip}, fits` }
      : { label: chip, tone: 'gray', icon: 'close', spoken: `${chip}, does not fit` },
  );
  return <JobCard job={job} score={score} isNew={isNew} chips={chips} note={note} />;
}
