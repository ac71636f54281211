import { jobChanges, type Job, type JobDraft } from '@hjs/domain/schemas/job';

import { useJob } from '@/api/jobs';
import { useUpdateJob } from '@/api/recruiter-jobs';
import { toast } from '@/components/feedback/toast';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import type { ScreenProps } from '@/routes/routes';

import { JobFields } from '../components/JobFields';
import { draftOf, useJobForm } from '../hooks/useJobForm';

const TITLE = 'Edit job';

export function EditJobScreen({ route: { params } }: ScreenProps<'EditJob'>) {
  return (
    <FormLoader query={useJob(params.id)} title={TITLE}>
      {(job) => <EditJobForm job={job} />}
    </FormLoader>
  );
}

/** Only what was edited is sent, so the rest stays as it is: not stated, or changed meanwhile. */
function changesTo(job: Job, draft: JobDraft) {
  const before: Record<string, unknown> = draftOf(job);
  const edited = Object.entries(draft).filter(([name, value]) => value !== before[name]);
  return jobChanges.parse(Object.fromEntries(edited));
}

function EditJobForm({ job }: { job: Job }) {
  const form = useJobForm({ edited: job });
  const update = useUpdateJob(job.id);
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={job.title}
      onSubmit={async (draft) => {
        await update.mutateAsync(changesTo(job, draft));
        toast.success('Job saved');
      }}
    >
      <JobFields form={form} />
    </FormScreen>
  );
}
