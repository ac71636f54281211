import { jobInput, type Job } from '@hjs/domain/schemas/job';

import { useJob } from '@/api/jobs';
import { usePostJob } from '@/api/recruiter-jobs';
import { toast } from '@/components/feedback/toast';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import type { ScreenProps } from '@/routes/routes';
import { useOpenTab } from '@/routes/useOpenTab';

import { JobFields } from '../components/JobFields';
import { useJobForm } from '../hooks/useJobForm';

const TITLE = 'Post a job';

export function PostJobScreen({ route: { params } }: ScreenProps<'PostJob'>) {
  return params?.copyOf === undefined ? <PostJobForm /> : <CopiedJob id={params.copyOf} />;
}

function CopiedJob({ id }: { id: string }) {
  return (
    <FormLoader query={useJob(id)} title={TITLE}>
      {(job) => <PostJobForm copied={job} />}
    </FormLoader>
  );
}

function PostJobForm({ copied }: { copied?: Job }) {
  const openTab = useOpenTab();
  const form = useJobForm({ copied });
  const post = usePostJob();
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={copied && `A copy of ${copied.title}`}
      submitLabel="Post job"
      onSubmit={(values) => post.mutateAsync(jobInput.parse(values))}
      onSaved={({ id }) => {
        toast.success('Job posted');
        openTab('Jobs', { posted: id });
      }}
    >
      <JobFields form={form} />
    </FormScreen>
  );
}
