import type { ApplicationStatus } from '@hjs/domain/rules/application-status';
import type { Application, ApplyPreferences, StatusChange } from '@hjs/domain/schemas/application';
import type { Interview } from '@hjs/domain/schemas/interview';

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
