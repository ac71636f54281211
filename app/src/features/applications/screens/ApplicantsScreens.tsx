import { formatPlace } from '@hjs/domain/format/job';

import { useJob } from '@/api/jobs';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import type { ScreenProps } from '@/routes/routes';

import { ApplicantList } from '../components/ApplicantList';

export function LatestApplicantsScreen() {
  return (
    <Screen
      scroll={false}
      header={<TabHeader icon="people" title="Applicants" subtitle="All your jobs, latest first" />}
    >
      <ApplicantList />
    </Screen>
  );
}

export function JobApplicantsScreen({ route: { params } }: ScreenProps<'JobApplicants'>) {
  const job = useJob(params.id).data;
  return (
    <Screen
      scroll={false}
      header={
        <DetailHeader title={job?.title ?? 'Applicants'} subtitle={job && formatPlace(job)} />
      }
    >
      <ApplicantList
        key={params.applicationId}
        jobId={params.id}
        applicationId={params.applicationId}
      />
    </Screen>
  );
}
