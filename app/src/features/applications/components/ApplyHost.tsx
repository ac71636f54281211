import { useApplications } from '@/api/applications';
import { useResume } from '@/features/profile/hooks/useResume';

import { useApplyStore } from '../apply-store';
import { useApplyChoices } from '../hooks/useApplyChoices';
import { useSheetFollowsRoute } from '../hooks/useSheetRoute';
import { ApplySheet } from './ApplySheet';

/** Shows the one Apply sheet, and keeps all that it needs loaded, so that it opens with no wait. */
export function ApplyHost() {
  const job = useApplyStore((state) => (state.isOpen ? state.job : null));
  const offer = useApplyChoices();
  const applications = useApplications().data;
  useResume();
  useSheetFollowsRoute();
  return job && <ApplySheet key={job.id} job={job} offer={offer} applications={applications} />;
}
