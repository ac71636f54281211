import { job, type ClosedBy, type Job, type JobFact, type Quote } from '@hjs/domain/schemas/job';
import { toSnakeCase } from '../column-names';
import type { Db } from '../database';

export interface JobRow extends Omit<Job, 'recruiter' | 'shift' | 'postedAt' | 'listedAt'> {
  importKey: string | null;
  postedAt: Date;
  /** Null while the job is open, and where release 0.1.0 closed an imported one. */
  closedBy: ClosedBy | null;
  quotes: Quote[];
  /** Given outright, so a reading of the text never changes them. */
  enteredFacts: JobFact[];
  /** Generated. Open jobs that share it and their recruiter are look-alikes. */
  lookAlikeKey: string;
}

/** What a job's row said when it was last imported. Both are null for a job posted by hand. */
export interface ImportRecord {
  importHash: string | null;
  importDigests: Partial<Record<string, string>> | null;
}

interface JobListingRow {
  jobId: string;
  listedAt: Date;
  hasEnded: boolean;
  warnedAt: Date | null;
}

const FROM_OTHER_TABLES: Partial<Record<string, string>> = {
  listedAt: `coalesce((select listed_at from job_listings where job_id = jobs.id), jobs.posted_at)`,
  recruiter: `(
    select json_build_object('name', name, 'organization', organization)
    from users where users.id = jobs.recruiter_id and deleted_at is null
  )`,
};

/** What to select from `jobs` for a job without some fields, named so that it suits JSON too. */
export const jobColumns = (...without: (keyof Job)[]) =>
  Object.keys(job.shape)
    .filter((field) => !['shift', ...without].includes(field))
    .map((field) => `${FROM_OTHER_TABLES[field] ?? `jobs.${toSnakeCase(field)}`} as "${field}"`)
    .join();

/** What to select from `jobs` for `presentJob`. */
export const JOB_COLUMNS = jobColumns();

/** Its moments are text where it was read as JSON. */
export interface ShownJobRow extends Omit<Job, 'recruiter' | 'shift' | 'postedAt' | 'listedAt'> {
  recruiter: Job['recruiter'] | null;
  postedAt: Date | string;
  listedAt: Date | string;
}

/** Jobs as `presentJob` takes them, with any `more` columns. */
export const shownJobs = <More = object>(db: Db, ...more: (keyof More & string)[]) =>
  db('jobs').select<(ShownJobRow & More)[]>(db.raw(JOB_COLUMNS), ...more);

declare module 'knex/types/tables' {
  interface Tables {
    jobs: JobRow & ImportRecord & { searchTerms: string };
    jobReading: { version: string | null; nextJobId: string | null };
    jobListings: JobListingRow;
  }
}
