import { professionShortLabel } from '@hjs/domain/catalog/professions';
import { countOf, formatNumber } from '@hjs/domain/format/words';
import type { SearchResults } from '@hjs/domain/schemas/search';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme/tokens';

interface SearchSummaryProps {
  keyword: string;
  answer: SearchResults;
  onKeyword: (keyword: string) => void;
  onEveryRole: () => void;
}

/** How many jobs a search found, and how it read the keyword, as chips that each remove a part. */
export function SearchSummary({ keyword, answer, onKeyword, onEveryRole }: SearchSummaryProps) {
  const { total, isCapped, correctedTo, understood, role } = answer;
  return (
    <>
      <View style={styles.row}>
        <Text variant="detail" weight="600" color={colors.secondary} aria-live="polite">
          {isCapped ? `${formatNumber(total)}+ jobs` : countOf(total, 'job')}
        </Text>
        {understood.map(({ label, without }, at) => (
          <Chip key={at} kind="remove" label={label} onPress={() => onKeyword(without)} />
        ))}
        {role && (
          <Chip kind="remove" label={`${professionShortLabel(role)} only`} onPress={onEveryRole} />
        )}
      </View>
      {correctedTo !== null && (
        <Banner
          quiet
          icon="search"
          message={`Showing results for “${correctedTo}”.`}
          // Quotation marks turn spelling off.
          action={{ label: 'Search as typed', onPress: () => onKeyword(`"${keyword}"`) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
