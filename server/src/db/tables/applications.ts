import {
  APPLICATION_STATUSES,
  isCandidateOnly,
  type ApplicationStatus,
} from '@hjs/domain/rules/application-status';
import type {
  ApplicantProfile,
  Application,
  ApplyPreferences,
  Interview,
  StatusChange,
} from '@hjs/domain/schemas/application';
import type { Db } from '../database';
import { notBarred } from './moderation';

/** What a candidate's application shows of its job and its recruiter as they are now. */
export type ApplicationNews = Pick<Application, 'recruiter' | 'isJobClosed' | 'hasInvite'>;

export interface ApplicationRow extends Omit<
  Application,
  'source' | 'includeResume' | keyof ApplicationNews
> {
  /** Oldest first. */
  history: StatusChange[];
  createdAt: Date;
  /** Not null while the candidate has deleted it: the status that restoring brings back. */
  hiddenFromStatus: ApplicationStatus | null;
  /** Not null while it shares nothing: the profile as it was when sharing ended. */
  lastSharedProfile: ApplicantProfile | null;
  /** Its recruiter has yet to be emailed about it. */
  awaitsEmail: boolean;
}

export interface InterviewRow extends Omit<Interview, 'startsAt'> {
  startsAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    applications: ApplicationRow;
    interviews: InterviewRow;
    applyPreferences: ApplyPreferences & { userId: string };
  }
}

/**
 * The applications that their job's recruiter may see, joined to that job. Few accounts are
 * deleted, so it looks among these, not all users.
 */
export const liveApplications = (db: Db) =>
  db('applications')
    .join('jobs', 'jobs.id', 'applications.jobId')
    .whereNotExists(db('users').whereRaw('id = applications.user_id').whereNotNull('deletedAt'))
    .whereRaw(notBarred('applications.user_id'));

/** Those of one candidate that still follow changes to the profile, experience and credentials. */
export const sharedApplicationsOf = (db: Db, candidateId: string) =>
  liveApplications(db)
    .where('applications.userId', candidateId)
    .whereNull('hiddenFromStatus')
    .whereNotIn('applications.status', APPLICATION_STATUSES.filter(isCandidateOnly));
