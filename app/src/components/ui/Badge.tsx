import { StyleSheet, View } from 'react-native';

import { radii, space, tones, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** A status always has one, so that color is never the only sign. */
  icon?: IconName;
  /** With less padding, for several that share a row. */
  tight?: boolean;
}

export function Badge({ label, tone, icon, tight }: BadgeProps) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.pill, tight && styles.tight, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="pill" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  tight: { gap: 2, paddingHorizontal: 7 },
  label: { flexShrink: 1 },
});
