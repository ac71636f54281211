import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { blue, colors, tones } from '@/theme/tokens';

const STROKE = 4.5;
const STRONG_SCORE = 90;

export function ScoreRing({ score, size = 52 }: { score: number; size?: number }) {
  const center = size / 2;
  const radius = center - STROKE / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE };
  return (
    <View
      accessible
      role="img"
      aria-label={`Match score ${score} of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={blue[100]} fill={colors.tint} />
          {score > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={score >= STRONG_SCORE ? tones.green.text : colors.brand}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        color={blue[900]}
        weight="700"
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.5 }}
      >
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An arc starts at three o'clock; turned, it starts at the top.
  drawing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
