import { account } from './account/feature';
import { applications } from './applications/feature';
import { applicantFiles } from './applications/policy';
import { withRecruiterRefresh } from './applications/recruiter-refresh';
import { auth } from './auth/feature';
import { calendar } from './calendar/feature';
import { cities } from './cities/feature';
import { conversations } from './conversations/feature';
import { credentialUses } from './credential-uses/feature';
import { credentials } from './credentials/feature';
import type { Feature } from './feature';
import { feed } from './feed/feature';
import { files } from './files/feature';
import { invites } from './invites/feature';
import { jobImport } from './job-import/feature';
import { jobs } from './jobs/feature';
import { meta } from './meta/feature';
import { moderation } from './moderation/feature';
import { notifications } from './notifications/feature';
import { withOpenApi } from './openapi/document';
import { profile } from './profile/feature';
import { search } from './search/feature';
import { shareLinks } from './share-links/feature';
import { socket } from './socket/feature';

const features: Feature[] = [
  meta,
  auth,
  account,
  profile,
  cities,
  jobs,
  jobImport,
  files(applicantFiles),
  credentials,
  shareLinks,
  notifications,
  applications,
  feed,
  credentialUses,
  calendar,
  search,
  invites,
  conversations,
  moderation,
  socket,
];

export const routes = withOpenApi(
  features.flatMap((feature) => feature.routes ?? []).map(withRecruiterRefresh),
);
export const pages = features.flatMap((feature) => feature.pages ?? []);
export const workers = features.flatMap((feature) => feature.workers ?? []);
export const dueWork = features.flatMap((feature) => feature.dueWork ?? []);
export const attachments = features.flatMap((feature) => feature.attach ?? []);
