import { countOf } from '@hjs/domain/format/words';
import {
  applicationStatusLabel,
  type ApplicationStatus,
} from '@hjs/domain/rules/application-status';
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
import { GroupHeading } from '../components/GroupHeading';
import { UpcomingInterviews } from '../components/UpcomingInterviews';
import { FOLDED_SIZE, trackerRows, type TrackerRow } from '../tracker-rows';

/** A Tracker up to this long is quicker to scroll than to search. */
const SHORT_TRACKER = 10;

export function TrackerScreen() {
  const navigation = useNavigation();
  const count = useApplications().data?.items.length;
  const lastSentId = useApplyStore((state) => state.lastSentId);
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
      <Applications key={lastSentId} justApplied={lastSentId !== null} />
    </Screen>
  );
}

function Applications({ justApplied }: { justApplied: boolean }) {
  const openTab = useOpenTab();
  const query = useApplications();
  const upcoming = useUpcomingInterviews();
  useRefetchOnFocus(upcoming);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<ApplicationStatus[]>([]);
  const [confirming, setConfirming] = useState(justApplied);
  useFocusEffect(useCallback(() => () => setConfirming(false), []));

  const items = query.data?.items;
  const rows = useMemo(() => items && trackerRows(items, search, opened), [items, search, opened]);

  const renderRow = (row: TrackerRow) =>
    row.type === 'card' ? (
      <ApplicationCard application={row.application} />
    ) : (
      <GroupHeading
        name={applicationStatusLabel(row.id)}
        count={row.count}
        foldedSize={FOLDED_SIZE}
        isOpen={row.isOpen}
        onToggle={() =>
          setOpened(row.isOpen ? opened.filter((one) => one !== row.id) : [...opened, row.id])
        }
      />
    );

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
          {confirming && (
            <Banner
              tone="green"
              message="Application sent"
              action={{ label: 'Back to your brief', onPress: () => openTab('Feed') }}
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
