import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import type { Db } from '../../db/database';
import { acquireLock } from '../../db/locks';
import { liveApplications, type ApplicationRow } from '../../db/tables/applications';
import type { JobRow } from '../../db/tables/jobs';
import { found, limitReached } from '../../http/api-error';
import type { FileGrant } from '../files/policy';
import { disclose } from './disclosure';

/** What the candidate's Tracker holds: their own applications, without the deleted ones. */
export const trackedBy = (db: Db, userId: string) =>
  db('applications').where({ userId, hiddenFromStatus: null });

/** Holds the row until the transaction ends, since the recruiter writes its status too. */
export const lockTracked = async (trx: Db, userId: string, id: string) =>
  found(await trackedBy(trx, userId).where({ id }).forUpdate().first(), 'application');

/** Every write that adds to a Tracker starts with this. */
export const lockTracker = (trx: Db, userId: string) => acquireLock(trx, `tracker:${userId}`);

export async function requireTrackerRoom(trx: Db, userId: string) {
  const last = await trackedBy(trx, userId)
    .offset(LIMITS.applications - 1)
    .first('id');
  if (last) {
    const most = formatNumber(LIMITS.applications);
    throw limitReached(`The Tracker holds up to ${most} applications. Delete an old one first.`);
  }
}

export type ReceivedRow = ApplicationRow &
  Pick<JobRow, 'requirements' | 'weeks' | 'licenseStateRequired'> & {
    jobId: string;
    jobTitle: string;
  };

/** The applications to a recruiter's own jobs. */
export const receivedBy = (db: Db, recruiterId: string) =>
  liveApplications(db)
    .where('jobs.recruiterId', recruiterId)
    .select<ReceivedRow[]>(
      'applications.*',
      'jobs.title as jobTitle',
      'jobs.requirements',
      'jobs.weeks',
      'jobs.licenseStateRequired',
    );

/** A recruiter downloads exactly the files that their Applicants view names. */
export const applicantFiles: FileGrant = async (db, viewer, file) => {
  const received = await receivedBy(db, viewer.id).where('applications.userId', file.ownerId);
  return (await disclose(db, received)).some(
    ({ resume, credentials }) =>
      resume?.id === file.id || credentials.some(({ fileId }) => fileId === file.id),
  );
};
