import type { Job } from '@hjs/domain/schemas/job';
import { useState, type ReactNode } from 'react';

import { pagedItems } from '@/api/paging';
import { useRecruiterJobs, type JobFilter } from '@/api/recruiter-jobs';
import { QueryList } from '@/components/feedback/QueryList';

import { JobActionsSheet } from './JobActionsSheet';
import { RecruiterJobCard } from './RecruiterJobCard';

interface ListProps {
  filter: JobFilter;
  empty: ReactNode;
}

export function RecruiterJobList({ filter, empty }: ListProps) {
  const query = useRecruiterJobs(filter);
  const [chosen, setChosen] = useState<Job | null>(null);

  return (
    <>
      <QueryList
        // Another search starts at the top of a list of its own.
        key={JSON.stringify(filter)}
        query={query}
        items={pagedItems(query.data)}
        keyOf={({ id }) => id}
        renderItem={(job) => <RecruiterJobCard job={job} onMore={() => setChosen(job)} />}
        empty={empty}
      />
      {chosen && <JobActionsSheet job={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
