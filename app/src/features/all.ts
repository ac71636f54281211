import type { Feature } from '@/navigation/feature';

import { applicants } from './applicants/feature';
import { applications } from './applications/feature';
import { apply } from './apply/feature';
import { chat } from './chat/feature';
import { credentials } from './credentials/feature';
import { discover } from './discover/feature';
import { files } from './files/feature';
import { feed } from './feed/feature';
import { interviews } from './interviews/feature';
import { invites } from './invites/feature';
import { jobs } from './jobs/feature';
import { notifications } from './notifications/feature';
import { onboarding } from './onboarding/feature';
import { profile } from './profile/feature';
import { recruiterJobs } from './recruiter-jobs/feature';
import { savedSearches } from './saved-searches/feature';
import { shareLinks } from './share-links/feature';

/** Every feature of the app, one to a line. */
// prettier-ignore
export const FEATURES: readonly Feature[] = [
  onboarding,
  feed,
  jobs,
  discover,
  savedSearches,
  notifications,
  credentials,
  files,
  shareLinks,
  apply,
  applications,
  interviews,
  applicants,
  chat,
  invites,
  profile,
  recruiterJobs,
];
