import type { JobSummary } from '@hjs/domain/schemas/job';

import { useHasApplied } from '@/api/applications';
import { Button, type ButtonProps } from '@/components/ui/Button';

import { openApplySheet } from '../apply-store';

/** Opens the Apply sheet. On an applied job that says "Already applied"; a closed job has none. */
export function ApplyButton({
  job,
  ...look
}: { job: JobSummary } & Pick<ButtonProps, 'size' | 'style'>) {
  const hasApplied = useHasApplied(job.id);
  if (job.status === 'closed') return null;
  return (
    <Button
      {...look}
      label="Apply"
      aria-label={`Apply to ${job.title}`}
      {...(hasApplied && {
        label: 'Applied',
        'aria-label': `Applied to ${job.title}`,
        variant: 'secondary',
        icon: 'checkmark',
      })}
      onPress={() => openApplySheet(job)}
    />
  );
}
