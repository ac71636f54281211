import { useApplications } from '@/api/applications';
import { useResume } from '@/features/resume/hooks/useResume';

import { useApplyChoices } from '../hooks/useApplyChoices';
import { useApplyStore } from '../store';
import { ApplySheet } from './ApplySheet';

/** Shows the one Apply sheet, and keeps all that it needs loaded, so that it opens with no wait. */
export function ApplyHost() {
  const job = useApplyStore((state) => (state.isOpen ? state.job : null));
  const offer = useApplyChoices();
  const applications = useApplications().data;
  useResume();
  return job && <ApplySheet key={job.id} job={job} offer={offer} applications={applications} />;
}
