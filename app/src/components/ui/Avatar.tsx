import { StyleSheet, View } from 'react-native';

import { blue, colors, radii } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const SUFFIX = /\s(Jr|Sr|II|III|IV)\.?\s*$/;

/** "Dana Reyes, RN" gives "DR": what follows a comma is a title, not a name. */
export function initialsOf(name: string): string {
  const words = (name.split(',')[0] ?? '').replace(SUFFIX, '').split(/\s+/);
  const letters = words.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
  onHeader?: boolean;
}

export function Avatar({ name, size = 48, onHeader = false }: AvatarProps) {
  const initials = initialsOf(name);
  const color = onHeader ? colors.onBrand : colors.brandDeep;
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.disc, onHeader ? styles.onHeader : styles.ring, box]}>
      {initials ? (
        <Text
          color={color}
          weight="700"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { borderWidth: 2, borderColor: blue[200], backgroundColor: colors.tint },
  onHeader: { backgroundColor: colors.headerDisc },
});
