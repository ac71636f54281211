import type { ApplicationStatus } from '@hjs/domain/rules/application-status';
import type { Application, ApplyPreferences, StatusChange } from '@hjs/domain/schemas/application';
import type { Interview } from '@hjs/domain/schemas/interview';
import type { Db } from '../database';

export interface ApplicationRow extends Omit<Application, 'source' | 'includeResume'> {
  /** Oldest first. */
  history: StatusChange[];
  createdAt: Date;
  /** Not null while the candidate has deleted it: the status that restoring brings back. */
  hiddenFromStatus: ApplicationStatus | null;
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

/** The applications of accounts that still exist. Few are deleted, so it looks among these, not all users. */
export const liveApplications = (db: Db) =>
  db('applications').whereNotExists(
    db('users').whereRaw('id = applications.user_id').whereNotNull('deletedAt'),
  );
