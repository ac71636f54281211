import { describeSearch, suggestName, type PlacedQuery } from '@hjs/domain/format/search';
import { LIMITS } from '@hjs/domain/limits';

import { useSaveSearch } from '@/api/saved-searches';
import { toast } from '@/components/feedback/toast';
import { askForNotifications } from '@/features/notifications/permission';
import { useOpenTab } from '@/routes/useOpenTab';

import { SearchFormSheet } from './SearchFormSheet';

export function SaveSearchSheet({ search, onClose }: { search: PlacedQuery; onClose: () => void }) {
  const openTab = useOpenTab();
  const save = useSaveSearch();
  const showSaved = () => openTab('Saved', { show: 'searches' });

  return (
    <SearchFormSheet
      title="Save search"
      subtitle={describeSearch(search)}
      initial={{ name: suggestName(search).slice(0, LIMITS.nameLength), frequency: 'daily' }}
      onSubmit={async (values) => {
        await save.mutateAsync({ ...search, ...values });
        toast.success('Search saved', { label: 'View', onPress: showSaved });
        askForNotifications();
      }}
      onClose={onClose}
    />
  );
}
