import type { Job } from '@hjs/domain/schemas/job';

export interface JobRow extends Omit<Job, 'postedAt'> {
  importKey: string | null;
  postedAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    jobs: JobRow & { searchTerms: string };
  }
}
