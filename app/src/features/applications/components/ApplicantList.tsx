import { useState } from 'react';

import { useApplicants, useSetApplicantStatus } from '@/api/applicants';
import { pagedItems } from '@/api/paging';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';

import { ApplicantCard } from './ApplicantCard';
import { StatusSheet } from './StatusSheet';

/** One job's applicants, or without `jobId` those of all the recruiter's jobs. */
export function ApplicantList({ jobId }: { jobId?: string }) {
  const query = useApplicants(jobId);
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
        query={query}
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
          <EmptyState
            icon="people-outline"
            title="No applicants yet"
            message="Open jobs appear in the daily briefs of candidates who match. You are notified when someone applies."
          />
        }
      />
      {changing && (
        <StatusSheet
          subject={changing.profile.displayName}
          status={changing.status}
          side="recruiter"
          shared
          save={(status) => setStatus.mutateAsync({ id: changing.id, status })}
          onClose={() => setChangingId(null)}
        />
      )}
    </>
  );
}
