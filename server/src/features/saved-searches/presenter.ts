import type { SavedSearch } from '@hjs/domain/schemas/search';
import type { SavedSearchRow } from '../../db/tables/search';

export const presentSavedSearch = (row: SavedSearchRow): SavedSearch => ({
  id: row.id,
  userId: row.userId,
  name: row.name,
  frequency: row.frequency,
  query: row.query,
  place: row.place,
  lastRunAt: row.lastRunAt.toISOString(),
});
