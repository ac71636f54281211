import { countOf } from '@hjs/domain/format/words';
import { applicationStatusLabel } from '@hjs/domain/rules/application-status';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useApplications } from '@/api/applications';
import { useUpcomingInterviews } from '@/api/interviews';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SearchBar } from '@/components/ui/SearchBar';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useOpenTab } from '@/routes/useOpenTab';

import { useApplyStore } from '../apply-store';
import { ApplicationCard } from '../components/ApplicationCard';
import { DeletedCard } from '../components/DeletedCard';
import { GroupHeading } from '../components/GroupHeading';
import { UpcomingInterviews } from '../components/UpcomingInterviews';
import { trackerRows, type GroupId, type TrackerRow } from '../tracker-rows';

/** A Tracker up to this long is quicker to scroll than to search. */
const SHORT_TRACKER = 10;

export function TrackerScreen() {
  const navigation = useNavigation();
  const count = useApplications().data?.items.length;
  const lastAddedId = useApplyStore((state) => state.lastAddedId);
  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          icon="checkmark-done"
          title="Tracker"
          subtitle={count ? countOf(count, 'application') : 'Applications and interviews'}
        />
      }
      fab={{ label: 'Add external', onPress: () => navigation.navigate('NewExternal') }}
    >
      {/* A new application starts the list afresh: at the top and with no search, it is in view. */}
      <Applications key={lastAddedId} addedId={lastAddedId} />
    </Screen>
  );
}

function Applications({ addedId }: { addedId: string | null }) {
  const openTab = useOpenTab();
  const query = useApplications();
  const upcoming = useUpcomingInterviews();
  useRefetchOnFocus(upcoming);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<GroupId[]>([]);
  const [confirming, setConfirming] = useState(true);
  useFocusEffect(useCallback(() => () => setConfirming(false), []));

  const items = query.data?.items;
  const added = confirming ? items?.find(({ id }) => id === addedId) : undefined;
  const rows = useMemo(
    () => query.data && trackerRows(query.data, { search, opened, firstId: addedId }),
    [query.data, search, opened, addedId],
  );

  function renderRow(row: TrackerRow) {
    if (row.type === 'card') return <ApplicationCard application={row.application} />;
    if (row.type === 'deleted') return <DeletedCard application={row.application} />;
    const { id, count, foldedSize, isOpen } = row;
    return (
      <GroupHeading
        name={id === 'deleted' ? 'Deleted' : applicationStatusLabel(id)}
        {...{ count, foldedSize, isOpen }}
        onToggle={() => setOpened(isOpen ? opened.filter((one) => one !== id) : [...opened, id])}
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={rows}
      keyOf={(row) => row.id}
      typeOf={(row) => row.type}
      renderItem={renderRow}
      onRefresh={() => Promise.all([query.refetch(), upcoming.refetch()])}
      header={
        <>
          {added?.source === 'in_app' && (
            <Banner
              tone="green"
              message="Application sent"
              action={{ label: 'Back to your brief', onPress: () => openTab('Feed') }}
            />
          )}
          {added?.source === 'external' && (
            <Banner
              tone="green"
              message="Application saved"
              action={{ label: 'View', onPress: () => openTab('Application', { id: added.id }) }}
            />
          )}
          {items && <UpcomingInterviews query={upcoming} applications={items} />}
          {(search !== '' || (items?.length ?? 0) > SHORT_TRACKER) && (
            <SearchBar label="Search applications" value={search} onChangeText={setSearch} />
          )}
        </>
      }
      empty={
        search === '' ? (
          <EmptyState
            icon="checkmark-done-outline"
            title="No applications yet"
            message="Apply from your brief, or tap + to track a job you applied to elsewhere."
            action={{ label: 'See your brief', onPress: () => openTab('Feed') }}
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No application matches"
            message="Try a job title, an employer or a city."
          />
        )
      }
    />
  );
}
