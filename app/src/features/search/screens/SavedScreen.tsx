import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Screen } from '@/components/layout/Screen';
import { Chip } from '@/components/ui/Chip';
import type { ScreenProps } from '@/routes/routes';
import { useOpenTab } from '@/routes/useOpenTab';
import { space } from '@/theme/tokens';

import { SavedJobList } from '../components/SavedJobList';
import { SavedSearchList } from '../components/SavedSearchList';

const LISTS = [
  { show: 'jobs', label: 'Jobs' },
  { show: 'searches', label: 'Searches' },
] as const;

export function SavedScreen({ route, navigation }: ScreenProps<'Saved'>) {
  const openTab = useOpenTab();
  const shown = route.params?.show === 'searches' ? 'searches' : 'jobs';
  const List = shown === 'jobs' ? SavedJobList : SavedSearchList;

  return (
    <Screen scroll={false} header={<DetailHeader title="Saved" />}>
      <View role="radiogroup" aria-label="Show" style={styles.lists}>
        {LISTS.map(({ show, label }) => (
          <Chip
            key={show}
            kind="radio"
            label={label}
            selected={show === shown}
            onPress={() => navigation.setParams({ show })}
          />
        ))}
      </View>
      <List whenEmpty={{ label: 'Search jobs', onPress: () => openTab('Discover') }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
