import { LIMITS } from '@hjs/domain/limits';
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
import { activeFilters, NO_FILTERS, withChanges } from '../filters';

/** Search matches whole words, so it waits for one to be finished. */
const TYPING_PAUSE_MS = 500;

export function DiscoverScreen() {
  const openTab = useOpenTab();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sheet, setSheet] = useState<'filters' | 'save' | null>(null);
  const closeSheet = () => setSheet(null);

  const keyword = text.trim();
  const { query } = withChanges(filters, { keyword: useDebounced(keyword, TYPING_PAUSE_MS) });
  const count = activeFilters(filters).length;
  const isNarrowed = count > 0 || keyword !== '';
  const startOver = () => {
    setText('');
    setFilters(NO_FILTERS);
  };

  const openSaved = (
    <IconButton icon="bookmarks" label="Saved" variant="header" onPress={() => openTab('Saved')} />
  );
  const empty = isNarrowed ? (
    <EmptyState
      icon="search-outline"
      title="No jobs found"
      message="Try whole words or fewer filters, or save this search to hear of new matches."
      action={{ label: 'Show all jobs', onPress: startOver }}
    />
  ) : (
    <EmptyState
      icon="briefcase-outline"
      title="No open jobs yet"
      message="Search for what you want and save the search, and we will tell you of new matches."
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader icon="search" title="Discover" subtitle="Every open job" actions={openSaved} />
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
          onSave={isNarrowed ? () => setSheet('save') : undefined}
        />
      </View>
      {/* Another search starts at the top of a list of its own. */}
      <SearchResults key={JSON.stringify(query)} query={query} empty={empty} />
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
