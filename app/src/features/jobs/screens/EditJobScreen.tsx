import { jobChanges, type Job } from '@hjs/domain/schemas/job';

import { useJob } from '@/api/jobs';
import { useUpdateJob } from '@/api/recruiter-jobs';
import { toast } from '@/components/feedback/toast';
import { changedValues } from '@/components/form/useZodForm';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import type { ScreenProps } from '@/routes/routes';

import { JobFields } from '../components/JobFields';
import { useJobForm } from '../hooks/useJobForm';

const TITLE = 'Edit job';

export function EditJobScreen({ route: { params } }: ScreenProps<'EditJob'>) {
  return (
    <FormLoader query={useJob(params.id)} title={TITLE}>
      {(job) => <EditJobForm job={job} />}
    </FormLoader>
  );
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
        await update.mutateAsync(jobChanges.parse(changedValues(form, draft)));
        toast.success('Job saved');
      }}
    >
      <JobFields form={form} />
    </FormScreen>
  );
}
