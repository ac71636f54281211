import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme/tokens';

export function UploadProgress({ done, onCancel }: { done: number; onCancel: () => void }) {
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <Text variant="detail" color={colors.secondary}>
          Uploading… {Math.min(100, Math.round(done * 100))}%
        </Text>
        <ProgressBar label="Upload" done={done} />
      </View>
      <Button label="Cancel" aria-label="Cancel upload" variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { flex: 1, gap: space.xs },
});
