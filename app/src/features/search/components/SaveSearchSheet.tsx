import { describeSearch, suggestName, type PlacedQuery } from '@hjs/domain/format/search';
import { LIMITS } from '@hjs/domain/limits';
import { useQueryClient } from '@tanstack/react-query';

import { savedSearchesQuery, useSaveSearch } from '@/api/saved-searches';
import { confirm } from '@/components/feedback/confirm';
import { toast } from '@/components/feedback/toast';
import { askForNotifications } from '@/features/notifications/permission';
import { useOpenTab } from '@/routes/useOpenTab';

import { isSameSearch } from '../filters';
import { SearchFormSheet } from './SearchFormSheet';

export function SaveSearchSheet({ search, onClose }: { search: PlacedQuery; onClose: () => void }) {
  const openTab = useOpenTab();
  const save = useSaveSearch();
  const showSaved = () => openTab('Saved', { show: 'searches' });
  const queryClient = useQueryClient();

  async function isWanted() {
    const saved = await queryClient.query({ ...savedSearchesQuery, staleTime: 0 });
    const same = saved.find(({ query }) => isSameSearch(query, search.query));
    if (!same) return true;
    return confirm({
      title: 'Save this search again?',
      message: `You already saved it as “${same.name}”, so you would hear of each job twice.`,
      confirmLabel: 'Save again',
    });
  }

  return (
    <SearchFormSheet
      title="Save search"
      subtitle={describeSearch(search)}
      initial={{ name: suggestName(search).slice(0, LIMITS.nameLength), frequency: 'daily' }}
      onSubmit={async (values) => {
        if (!(await isWanted())) return;
        await save.mutateAsync({ ...search, ...values });
        toast.success('Search saved', { label: 'View', onPress: showSaved });
        askForNotifications();
      }}
      onClose={onClose}
    />
  );
}
