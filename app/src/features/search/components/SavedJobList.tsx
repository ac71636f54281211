import { pagedItems } from '@/api/paging';
import { useSavedJobs } from '@/api/saved-jobs';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import type { Action } from '@/components/ui/Button';
import { JobCard } from '@/features/jobs/components/JobCard';

export function SavedJobList({ whenEmpty }: { whenEmpty: Action }) {
  const saved = useSavedJobs();
  return (
    <QueryList
      query={saved}
      items={pagedItems(saved.data)}
      keyOf={(job) => job.id}
      renderItem={(job) => <JobCard job={job} />}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title="No saved jobs"
          message="Tap the bookmark on a job to keep it here."
          action={whenEmpty}
        />
      }
    />
  );
}
