import type { Job } from '@hjs/domain/schemas/job';

import { useIsSaved, useSetSaved } from '@/api/saved-jobs';
import { toast } from '@/components/feedback/toast';
import { IconButton } from '@/components/ui/IconButton';

export function SaveJobButton({ job, variant }: { job: Job; variant?: 'header' }) {
  const saved = useIsSaved(job.id);
  const { mutateAsync: setSaved } = useSetSaved();
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${job.title}`}
      variant={variant}
      onPress={() => void setSaved({ jobId: job.id, saved: !saved }).catch(toast.error)}
    />
  );
}
