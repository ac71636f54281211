import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { blue, colors, radii, space } from '@/theme/tokens';

export function UploadProgress({ done, onCancel }: { done: number; onCancel: () => void }) {
  const percent = Math.min(100, Math.round(done * 100));
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <Text variant="detail" color={colors.secondary}>
          Uploading… {percent}%
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label="Upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button label="Cancel" aria-label="Cancel upload" variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { flex: 1, gap: space.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: blue[100] },
  done: { height: 6, backgroundColor: colors.brand },
});
