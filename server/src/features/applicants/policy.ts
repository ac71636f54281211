import { isCandidateOnly } from '@hjs/domain/rules/application-status';
import type { Db } from '../../db/database';
import type { ApplicationRow } from '../../db/tables/applications';
import type { FileGrant } from '../files/grants';
import { disclose } from './disclosure';

export type ReceivedRow = ApplicationRow & { jobId: string; jobTitle: string };

/** Those of accounts that still exist. Few are deleted, so it looks among these, not all users. */
export const liveApplications = (db: Db) =>
  db('applications').whereNotExists(
    db('users').whereRaw('id = applications.user_id').whereNotNull('deletedAt'),
  );

/** The applications to a recruiter's own jobs. */
export const receivedBy = (db: Db, recruiterId: string) =>
  liveApplications(db)
    .join('jobs', 'jobs.id', 'applications.jobId')
    .where('jobs.recruiterId', recruiterId)
    .select<ReceivedRow[]>('applications.*', 'jobs.title as jobTitle');

export const recruiterMayChange = ({ status, hiddenFromStatus }: ApplicationRow) =>
  hiddenFromStatus === null && !isCandidateOnly(status);

/** A recruiter downloads exactly the files that their Applicants view names. */
export const applicantFiles: FileGrant = async (db, viewer, file) => {
  const received = await receivedBy(db, viewer.id).where('applications.userId', file.ownerId);
  return (await disclose(db, received)).some(
    ({ resume, credentials }) =>
      resume?.id === file.id || credentials.some(({ fileId }) => fileId === file.id),
  );
};
