import type { SavedSearch } from '@hjs/domain/schemas/search';

export interface SavedSearchRow extends Omit<SavedSearch, 'lastRunAt' | 'query'> {
  /** Release 0.1.0 stored fewer fields, so read it with `completeQuery`. */
  query: Partial<SavedSearch['query']>;
  /** The version of the job list at its last run. */
  seenVersion: number;
  /** Announced, and not yet opened. */
  newJobIds: string[];
  servedOn: string;
  dueAt: Date;
  lastRunAt: Date;
  createdAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    savedSearches: SavedSearchRow;
  }
}
