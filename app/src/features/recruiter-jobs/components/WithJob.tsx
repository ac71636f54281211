import type { Job } from '@hjs/domain/schemas/job';
import { useState, type ReactNode } from 'react';

import { useJob } from '@/api/jobs';
import { MissingData } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';

interface WithJobProps {
  id: string;
  /** Shown until the job has loaded. */
  title: string;
  children: (job: Job) => ReactNode;
}

/** Holds a form back until the server has said how the job stands, and then keeps those values. */
export function WithJob({ id, title, children }: WithJobProps) {
  const query = useJob(id);
  const [job, setJob] = useState<Job>();
  if (job) return children(job);
  if (query.isSuccess && query.isFetchedAfterMount) setJob(query.data);
  return (
    <Screen header={<DetailHeader title={title} />}>
      <MissingData query={query} />
    </Screen>
  );
}
