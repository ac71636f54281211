import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { colors, radii, space } from '@/theme/tokens';

/** Pulses the `Bone`s inside it, and tells screen readers that something is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 500, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Bone({ width = '100%', height = 14, radius = radii.xs }: BoneProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** The shape of a list of cards. */
export function CardSkeletons({ count = 3 }: { count?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} contentStyle={styles.stack}>
          <View style={styles.row}>
            <Bone width={48} height={48} radius={radii.pill} />
            <View style={styles.lines}>
              <Bone width="75%" height={16} />
              <Bone width="50%" height={12} />
            </View>
          </View>
          <Bone width="90%" height={20} radius={radii.sm} />
          <Bone width="35%" height={16} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
