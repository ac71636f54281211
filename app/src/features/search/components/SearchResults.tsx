import { lacksLicense, licenseSentence } from '@hjs/domain/rules/license';
import type { Job } from '@hjs/domain/schemas/job';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import type { ReactNode } from 'react';

import { pagedItems } from '@/api/paging';
import { useProfile } from '@/api/profile';
import { useJobSearch } from '@/api/search';
import { QueryList } from '@/components/feedback/QueryList';
import { JobCard } from '@/features/jobs/components/JobCard';

interface SearchResultsProps {
  query: SearchQuery;
  /** Listed first, and marked as new. */
  newJobs?: Job[];
  header?: ReactNode;
  empty: ReactNode;
}

export function SearchResults({ query, newJobs = [], header, empty }: SearchResultsProps) {
  const profile = useProfile();
  const search = useJobSearch(query);
  const isNew = (job: Job) => newJobs.some(({ id }) => id === job.id);
  const found = pagedItems(search.data);

  return (
    <QueryList
      query={search}
      items={found && [...newJobs, ...found.filter((job) => !isNew(job))]}
      keyOf={(job) => job.id}
      renderItem={(job) => (
        <JobCard
          job={job}
          isNew={isNew(job)}
          note={lacksLicense(profile, job) ? licenseSentence(profile, job) : null}
        />
      )}
      header={header}
      empty={empty}
    />
  );
}
