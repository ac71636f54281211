import { StyleSheet, View } from 'react-native';

import { blue, colors, radii } from '@/theme/tokens';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }) {
  const percent = Math.min(100, Math.round(done * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: blue[100] },
  done: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.brand },
});
