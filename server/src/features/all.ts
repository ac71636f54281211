import { account } from './account/feature';
import { applicants } from './applicants/feature';
import { applications } from './applications/feature';
import { auth } from './auth/feature';
import { chat } from './chat/feature';
import { cities } from './cities/feature';
import { conversations } from './conversations/feature';
import { credentials } from './credentials/feature';
import { experiences } from './experiences/feature';
import type { Feature } from './feature';
import { feed } from './feed/feature';
import { files } from './files/feature';
import { interviews } from './interviews/feature';
import { invites } from './invites/feature';
import { jobs } from './jobs/feature';
import { meta } from './meta/feature';
import { notifications } from './notifications/feature';
import { withOpenApi } from './openapi/route';
import { profile } from './profile/feature';
import { recruiterJobs } from './recruiter-jobs/feature';
import { reminders } from './reminders/feature';
import { savedJobs } from './saved-jobs/feature';
import { savedSearches } from './saved-searches/feature';
import { search } from './search/feature';
import { shareLinks } from './share-links/feature';

const features: Feature[] = [
  meta,
  auth,
  account,
  profile,
  cities,
  jobs,
  recruiterJobs,
  files,
  credentials,
  shareLinks,
  notifications,
  reminders,
  experiences,
  applications,
  interviews,
  applicants,
  savedJobs,
  feed,
  search,
  savedSearches,
  invites,
  conversations,
  chat,
];

export const routes = withOpenApi(features.flatMap((feature) => feature.routes ?? []));
export const pages = features.flatMap((feature) => feature.pages ?? []);
export const workers = features.flatMap((feature) => feature.workers ?? []);
export const dueWork = features.flatMap((feature) => feature.dueWork ?? []);
export const attachments = features.flatMap((feature) => feature.attach ?? []);
