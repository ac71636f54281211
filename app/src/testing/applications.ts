import type { Application } from '@hjs/domain/schemas/application';

import { candidate } from './accounts';
import { icuJob } from './jobs';

export const icuApplication: Application = {
  id: '3f0c7f0e-0000-4000-8000-000000000002',
  userId: candidate.user.id,
  jobId: icuJob.id,
  clientId: null,
  source: 'in_app',
  externalTitle: null,
  externalEmployer: null,
  externalSource: null,
  externalPay: null,
  status: 'applied',
  appliedAt: '2027-01-06',
  notes: '',
  terms: icuJob,
  includeExperience: false,
  includeResume: false,
  resumeFileId: null,
  sharedCredentialIds: [],
  coverNote: null,
  recruiter: icuJob.recruiter,
  isJobClosed: false,
  hasInvite: false,
};
