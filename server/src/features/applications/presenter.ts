import type { Application } from '@hjs/domain/schemas/application';
import type { ApplicationRow } from '../../db/tables/applications';

/** For the candidate alone: it holds their notes. A recruiter gets `presentApplicant`. */
export const presentApplication = (row: ApplicationRow): Application => ({
  id: row.id,
  userId: row.userId,
  jobId: row.jobId,
  clientId: row.clientId,
  source: row.jobId === null ? 'external' : 'in_app',
  externalTitle: row.externalTitle,
  externalEmployer: row.externalEmployer,
  externalSource: row.externalSource,
  status: row.status,
  appliedAt: row.appliedAt,
  notes: row.notes,
  terms: row.terms,
  includeExperience: row.includeExperience,
  includeResume: row.resumeFileId !== null,
  resumeFileId: row.resumeFileId,
  sharedCredentialIds: row.sharedCredentialIds,
});
