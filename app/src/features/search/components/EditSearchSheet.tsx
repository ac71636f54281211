import { describeSearch } from '@hjs/domain/format/search';
import type { SavedSearch } from '@hjs/domain/schemas/search';

import { useEditSearch } from '@/api/saved-searches';

import { SearchFormSheet } from './SearchFormSheet';

export function EditSearchSheet({ search, onClose }: { search: SavedSearch; onClose: () => void }) {
  const edit = useEditSearch(search.id);
  return (
    <SearchFormSheet
      title="Edit search"
      subtitle={describeSearch(search)}
      initial={{ name: search.name, frequency: search.frequency }}
      onSubmit={(_values, changes) => edit.mutateAsync(changes)}
      onClose={onClose}
    />
  );
}
