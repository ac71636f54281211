import { jobInput, type Job } from '@hjs/domain/schemas/job';

import { usePostJob } from '@/api/recruiter-jobs';
import { toast } from '@/components/feedback/toast';
import { FormScreen } from '@/components/layout/FormScreen';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/useOpenTab';

import { JobFields } from '../components/JobFields';
import { WithJob } from '../components/WithJob';
import { useJobForm } from '../hooks/useJobForm';

const TITLE = 'Post a job';

export function PostJobScreen({ route: { params } }: ScreenProps<'PostJob'>) {
  if (params?.copyOf === undefined) return <PostJobForm />;
  return (
    <WithJob id={params.copyOf} title={TITLE}>
      {(job) => <PostJobForm copied={job} />}
    </WithJob>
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
