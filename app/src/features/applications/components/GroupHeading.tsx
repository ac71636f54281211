import { formatNumber } from '@hjs/domain/format/words';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { splitRow } from '@/theme/tokens';

interface GroupHeadingProps {
  name: string;
  count: number;
  /** How many the group shows while it is folded. */
  foldedSize: number;
  isOpen: boolean;
  onToggle: () => void;
}

export function GroupHeading({ name, count, foldedSize, isOpen, onToggle }: GroupHeadingProps) {
  const label = isOpen ? 'Show fewer' : 'Show all';
  return (
    <View style={styles.row}>
      <SectionLabel>{`${name} · ${formatNumber(count)}`}</SectionLabel>
      {count > foldedSize && (
        <Button
          label={label}
          aria-label={`${label}: ${name}`}
          variant="plain"
          size="small"
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: splitRow,
});
