import type { SavedSearch } from '@hjs/domain/schemas/search';

export interface SavedSearchRow extends Omit<SavedSearch, 'lastRunAt'> {
  seenEdition: number;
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
