import { job, type Job } from '@hjs/domain/schemas/job';
import { toSnakeCase } from '../column-names';

export interface JobRow extends Omit<Job, 'postedAt'> {
  importKey: string | null;
  postedAt: Date;
}

/** The columns that a job is shown with, named so that they suit JSON too. */
export const JOB_COLUMNS = Object.keys(job.shape)
  .map((field) => `${toSnakeCase(field)} as "${field}"`)
  .join();

export type ShownJobRow = Omit<JobRow, 'importKey'>;

declare module 'knex/types/tables' {
  interface Tables {
    jobs: JobRow & { searchTerms: string };
  }
}
