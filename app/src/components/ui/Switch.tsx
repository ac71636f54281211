import { Animated, StyleSheet, View } from 'react-native';

import { useSpring } from '@/hooks/useSpring';
import { colors, radii } from '@/theme/tokens';

/** The picture of a switch. `ToggleRow` is the control, so the whole row takes the tap. */
export function Switch({ on }: { on: boolean }) {
  const translateX = useSpring(on ? 18 : 0);
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    height: 28,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  on: { backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.card },
});
