import { LIMITS } from '@hjs/domain/limits';
import { NEAR_ME } from '@hjs/domain/schemas/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import { useDebounced } from '@/hooks/useDebounced';
import { useOpenTab } from '@/routes/useOpenTab';
import { space } from '@/theme/tokens';

import { FilterBar } from '../components/FilterBar';
import { FilterSheet } from '../components/FilterSheet';
import { SaveSearchSheet } from '../components/SaveSearchSheet';
import { SearchResults } from '../components/SearchResults';
import { SearchSummary } from '../components/SearchSummary';
import { activeFilters, NO_FILTERS, withChanges } from '../filters';

const TYPING_PAUSE_MS = 300;

export function DiscoverScreen() {
  const openTab = useOpenTab();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [myRole, setMyRole] = useState(true);
  const [sheet, setSheet] = useState<'filters' | 'save' | null>(null);
  const closeSheet = () => setSheet(null);

  const keyword = text.trim();
  const { query } = withChanges(filters, { keyword: useDebounced(keyword, TYPING_PAUSE_MS) });
  const count = activeFilters(filters).length;
  const isNarrowed = count > 0 || keyword !== '';
  const startOver = () => {
    setText('');
    setFilters(NO_FILTERS);
    setMyRole(false);
  };

  const openSaved = (
    <IconButton icon="bookmarks" label="Saved" variant="header" onPress={() => openTab('Saved')} />
  );
  const empty = isNarrowed ? (
    <EmptyState
      icon="search-outline"
      title="No jobs found"
      message="Try other words or fewer filters, or save this search to hear of new matches."
      action={{ label: 'Show all jobs', onPress: startOver }}
    />
  ) : (
    <EmptyState
      icon="briefcase-outline"
      title={myRole ? 'No open jobs in your role yet' : 'No open jobs yet'}
      message="Search for what you want and save the search, and we will tell you of new matches."
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader icon="search" title="Discover" subtitle="Search open jobs" actions={openSaved} />
      }
    >
      <View style={styles.search}>
        <SearchBar
          label="Search jobs"
          placeholder="Title, unit or employer"
          maxLength={LIMITS.keywordLength}
          value={text}
          onChangeText={setText}
          filters={{ count, onPress: () => setSheet('filters') }}
        />
        <FilterBar
          filters={filters}
          onChange={setFilters}
          asksNearMe={NEAR_ME.test(query.keyword)}
          onMyRole={myRole ? undefined : () => setMyRole(true)}
          onSave={isNarrowed ? () => setSheet('save') : undefined}
        />
      </View>
      {/* Another search starts at the top of a list of its own. */}
      <SearchResults
        key={JSON.stringify([query, myRole])}
        query={query}
        myRole={myRole}
        header={(answer) =>
          answer && (
            <SearchSummary
              keyword={query.keyword}
              answer={answer}
              onKeyword={setText}
              onEveryRole={() => setMyRole(false)}
            />
          )
        }
        empty={empty}
      />
      {sheet === 'filters' && (
        <FilterSheet filters={filters} onApply={setFilters} onClose={closeSheet} />
      )}
      {sheet === 'save' && (
        <SaveSearchSheet search={withChanges(filters, { keyword })} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
