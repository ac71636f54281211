import type { JobSummary } from '@hjs/domain/schemas/job';

import { useIsSaved, useSetSaved } from '@/api/saved-jobs';
import { toast } from '@/components/feedback/toast';
import { IconButton } from '@/components/ui/IconButton';

export function SaveJobButton({ job, variant }: { job: JobSummary; variant?: 'header' }) {
  const saved = useIsSaved(job.id);
  const { mutateAsync: setSaved } = useSetSaved();
  const save = () => void setSaved({ jobId: job.id, saved: true }).catch(toast.error);
  const unsave = () =>
    void setSaved({ jobId: job.id, saved: false }).then(
      () => toast.info('Removed from Saved.', { label: 'Undo', onPress: save }),
      toast.error,
    );
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={`${saved ? 'Unsave' : 'Save'} ${job.title}`}
      variant={variant}
      onPress={saved ? unsave : save}
    />
  );
}
