import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApplications } from '@/api/applications';
import { useResume } from '@/features/profile/hooks/useResume';

import { closeApplySheet, useApplyStore } from '../apply-store';
import { useApplyChoices } from '../hooks/useApplyChoices';
import { ApplySheet } from './ApplySheet';

/** Shows the one Apply sheet, and keeps all that it needs loaded, so that it opens with no wait. */
export function ApplyHost() {
  const job = useApplyStore((state) => (state.isOpen ? state.job : null));
  const offer = useApplyChoices();
  const applications = useApplications().data;
  useResume();
  const navigation = useNavigation();
  // A browser's Back or a tapped notification must not leave it over another screen.
  useEffect(() => navigation.addListener('state', closeApplySheet), [navigation]);
  return job && <ApplySheet key={job.id} job={job} offer={offer} applications={applications} />;
}
