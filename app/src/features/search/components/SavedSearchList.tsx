import type { SavedSearch } from '@hjs/domain/schemas/search';
import { useState } from 'react';

import { useDeleteSearch, useSavedSearches } from '@/api/saved-searches';
import { confirm } from '@/components/feedback/confirm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { toast } from '@/components/feedback/toast';
import type { Action } from '@/components/ui/Button';
import { NotificationsOffBanner } from '@/features/notifications/components/NotificationsOffBanner';

import { EditSearchSheet } from './EditSearchSheet';
import { SavedSearchCard } from './SavedSearchCard';

export function SavedSearchList({ whenEmpty }: { whenEmpty: Action }) {
  const searches = useSavedSearches();
  const remove = useDeleteSearch();
  const [editing, setEditing] = useState<SavedSearch | null>(null);

  const askToDelete = async ({ id, name }: SavedSearch) => {
    const agreed = await confirm({
      title: 'Delete this search?',
      message: `You will no longer hear of new jobs for “${name}”.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) await remove.mutateAsync(id);
  };

  return (
    <>
      <QueryList
        query={searches}
        items={searches.data}
        keyOf={(search) => search.id}
        header={searches.data?.length ? <NotificationsOffBanner /> : null}
        renderItem={(search) => (
          <SavedSearchCard
            search={search}
            onEdit={() => setEditing(search)}
            onDelete={() => void askToDelete(search).catch(toast.error)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No saved searches"
            message="Save a search to hear of its new matches each day or each week."
            action={whenEmpty}
          />
        }
      />
      {editing && <EditSearchSheet search={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
