import { StyleSheet, View } from 'react-native';

import { blue, colors, radii, space } from '@/theme/tokens';

export function StepDots({ count, current }: { count: number; current: number }) {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index <= current && styles.reached, index === current && styles.now]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, marginBottom: space.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: blue[200] },
  reached: { backgroundColor: colors.brand },
  now: { width: 24 },
});
