import { describeSearch, FREQUENCY_LABELS } from '@hjs/domain/format/search';
import { useState } from 'react';

import { useSavedSearch } from '@/api/saved-searches';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { MissingData, usableData } from '@/components/feedback/QueryView';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/routes/routes';

import { EditSearchSheet } from '../components/EditSearchSheet';
import { SearchResults } from '../components/SearchResults';
import { useNewJobs } from '../hooks/useNewJobs';

export function SavedSearchScreen({ route }: ScreenProps<'SavedSearch'>) {
  const saved = useSavedSearch(route.params.id);
  const [editing, setEditing] = useState(false);
  const search = usableData(saved);
  const newJobs = useNewJobs(
    route.params.id,
    saved.isFetchedAfterMount && saved.isSuccess ? saved.data.newJobs : undefined,
  );

  if (!search) {
    return (
      <Screen header={<DetailHeader title="Saved search" />}>
        <MissingData query={saved} />
      </Screen>
    );
  }

  const header = (
    <DetailHeader
      title={search.name}
      subtitle={`Saved search · ${FREQUENCY_LABELS[search.frequency]}`}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit search"
          variant="header"
          onPress={() => setEditing(true)}
        />
      }
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <SearchResults
        query={search.query}
        myRole
        newJobs={newJobs}
        header={() => <Banner quiet icon="search" message={describeSearch(search)} />}
        empty={
          <EmptyState
            icon="search-outline"
            title="No matches right now"
            message="We will tell you when a new job matches this search."
          />
        }
      />
      {editing && <EditSearchSheet search={search} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
