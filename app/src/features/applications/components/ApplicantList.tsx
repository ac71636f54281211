import { useState } from 'react';

import { useApplicants, useSetApplicantStatus, type ApplicantFilter } from '@/api/applicants';
import { pagedItems } from '@/api/paging';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Button } from '@/components/ui/Button';

import { ApplicantCard } from './ApplicantCard';
import { ApplicantFilters } from './ApplicantFilters';
import { StatusSheet } from './StatusSheet';

const EVERYONE: ApplicantFilter = { coversState: false };

/** One job's applicants, or without `jobId` those of all the recruiter's jobs. */
export function ApplicantList({
  jobId,
  applicationId,
}: {
  jobId?: string;
  applicationId?: string;
}) {
  const [filter, setFilter] = useState<ApplicantFilter>({ ...EVERYONE, applicationId });
  const query = useApplicants(jobId, filter);
  const setStatus = useSetApplicantStatus();
  const [changingId, setChangingId] = useState<string | null>(null);
  const items = pagedItems(query.data);
  // A full application can fill two screens, so only a lone one starts open.
  const [toggled, setToggled] = useState<Partial<Record<string, boolean>>>({});
  const isOpen = (id: string) => toggled[id] ?? items?.length === 1;
  const changing = items?.find(({ id }) => id === changingId);

  return (
    <>
      <QueryList
        // Another filter's rows are not shown while this one's load.
        query={query.isPlaceholderData ? { ...query, data: undefined, hasNextPage: false } : query}
        header={
          filter.applicationId ? (
            <Button
              label="Show all applicants"
              variant="secondary"
              onPress={() => setFilter(EVERYONE)}
            />
          ) : (
            <ApplicantFilters
              filter={filter}
              counts={query.data?.pages[0]?.counts}
              namesJob={jobId === undefined}
              onChange={setFilter}
            />
          )
        }
        items={items}
        keyOf={({ id }) => id}
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            namesJob={jobId === undefined}
            open={isOpen(applicant.id)}
            onToggle={() => setToggled({ ...toggled, [applicant.id]: !isOpen(applicant.id) })}
            onChangeStatus={() => setChangingId(applicant.id)}
          />
        )}
        empty={
          filter.coversState || filter.status || filter.applicationId ? (
            <EmptyState
              icon="funnel-outline"
              title="No applicant matches"
              message="Nobody fits these filters."
              action={{ label: 'Show everyone', onPress: () => setFilter(EVERYONE) }}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title="No applicants yet"
              message="Open jobs appear in the daily briefs of candidates who match. You are notified when someone applies."
            />
          )
        }
      />
      {changing && (
        <StatusSheet
          subject={changing.profile.displayName}
          status={changing.status}
          side="recruiter"
          shared
          save={({ status }) => setStatus.mutateAsync({ id: changing.id, status })}
          onClose={() => setChangingId(null)}
        />
      )}
    </>
  );
}
