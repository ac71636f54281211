import { formatNumber } from '@hjs/domain/format/words';
import { countRules } from '@hjs/domain/rules/brief-rules';
import type { Feed } from '@hjs/domain/schemas/feed';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useProfile } from '@/api/profile';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme/tokens';

import { rulesLabel } from '../wording';

export type FeedView = 'today' | 'new' | 'all';

/** Narrower than this, at the usual text size, the rules chip drops its words to make room. */
const WIDTH_FOR_WORDS = 360;

interface ViewChipsProps {
  feed: Feed;
  view: FeedView;
  onChange: (view: FeedView) => void;
}

export function ViewChips({ feed, view, onChange }: ViewChipsProps) {
  const navigation = useNavigation();
  const { briefRules } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < WIDTH_FOR_WORDS;
  const views: [FeedView, string][] = [
    ['today', `Today’s ${feed.items.length}`],
    ['new', `${formatNumber(feed.newCount)} new`],
    ['all', `All ${formatNumber(feed.matchCount)}`],
  ];
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Matches to show" style={styles.views}>
          {views.map(([value, label]) => (
            <Chip
              key={value}
              kind="radio"
              label={label}
              selected={view === value}
              onPress={() => onChange(value)}
            />
          ))}
        </View>
      </ScrollView>
      <Chip
        icon="options-outline"
        iconOnly={isNarrow}
        selected={isNarrow && countRules(briefRules) > 0}
        label={rulesLabel(briefRules)}
        onPress={() => navigation.navigate('BriefRules')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.lg, paddingTop: 6 },
  views: { flexDirection: 'row', columnGap: space.xs },
});
