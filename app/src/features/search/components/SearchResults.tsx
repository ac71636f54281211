import { milesBetween } from '@hjs/domain/rules/distance';
import { lacksLicense, licenseSentence } from '@hjs/domain/rules/license';
import { homeOf } from '@hjs/domain/rules/match';
import type { FoundJob, SearchQuery, SearchResults as Answer } from '@hjs/domain/schemas/search';
import type { ReactNode } from 'react';

import { pagedItems } from '@/api/paging';
import { useProfile } from '@/api/profile';
import { useJobSearch } from '@/api/search';
import { QueryList } from '@/components/feedback/QueryList';
import { JobCard } from '@/features/jobs/components/JobCard';

interface SearchResultsProps {
  query: SearchQuery;
  myRole: boolean;
  /** Listed first, and marked as new. */
  newJobs?: FoundJob[];
  /** Takes the first page, once that has come. */
  header: (answer?: Answer) => ReactNode;
  empty: ReactNode;
}

export function SearchResults({ query, myRole, newJobs = [], header, empty }: SearchResultsProps) {
  const profile = useProfile();
  const search = useJobSearch(query, myRole);
  const newIds = new Set(newJobs.map(({ id }) => id));
  const found = pagedItems(search.data);
  const answer = search.data?.pages[0];
  const center = answer?.center ?? homeOf(profile);

  return (
    <QueryList
      query={search}
      items={found && [...newJobs, ...found.filter(({ id }) => !newIds.has(id))]}
      keyOf={(job) => job.id}
      renderItem={(job) => (
        <JobCard
          job={job}
          isNew={newIds.has(job.id)}
          openings={job.openings}
          miles={center && milesBetween(center, job)}
          note={lacksLicense(profile, job) ? licenseSentence(profile, job) : null}
        />
      )}
      header={header(answer)}
      empty={empty}
    />
  );
}
