import { formatDate } from '@hjs/domain/format/dates';
import type { Application } from '@hjs/domain/schemas/application';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, space, splitRow } from '@/theme/tokens';

import { StatusBadge } from './StatusBadge';

type StatusLineProps = Pick<Application, 'status' | 'appliedAt' | 'source'>;

export function StatusLine({ status, appliedAt, source }: StatusLineProps) {
  return (
    <View style={styles.line}>
      <Text variant="detail" color={colors.caption} style={styles.date}>
        {`Sent ${formatDate(appliedAt)}${source === 'external' ? ' · External' : ''}`}
      </Text>
      <StatusBadge status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...splitRow, gap: space.sm },
  date: { flexShrink: 1 },
});
