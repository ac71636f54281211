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

const differing = (after: object, before: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

/** Only what was edited is sent, so the rest stays as it is: not stated, read, or changed meanwhile. */
function changesTo(job: Job, { requirements, ...draft }: JobDraft) {
  const asked = differing(requirements ?? {}, job.requirements);
  return jobChanges.parse({
    ...differing(draft, draftOf(job)),
    ...(Object.keys(asked).length > 0 && { requirements: asked }),
  });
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
