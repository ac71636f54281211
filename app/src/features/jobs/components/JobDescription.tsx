import { descriptionLines, type DescriptionLine } from '@hjs/domain/format/description';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme/tokens';

export function JobDescription({ text }: { text: string }) {
  return (
    <View style={styles.lines}>
      {descriptionLines(text).map((line, at) => (
        <View
          key={at}
          style={at > 0 && (line.isSetApart || line.kind === 'heading') && styles.setApart}
        >
          <Line {...line} />
        </View>
      ))}
    </View>
  );
}

function Line({ kind, text }: DescriptionLine) {
  if (kind === 'heading') {
    return (
      <Text selectable heading={3} variant="strong">
        {text}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      {kind === 'item' && (
        <Text aria-hidden color={colors.secondary}>
          •
        </Text>
      )}
      <Text selectable color={colors.secondary} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  setApart: { marginTop: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
