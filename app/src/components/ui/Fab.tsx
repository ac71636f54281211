import { StyleSheet } from 'react-native';

import { colors, shadows, sizes, space } from '@/theme/tokens';

import type { Action } from './Button';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The "add" disc. Content ends above it, since over a list it would hide some card's badge. */
export function Fab({ label, onPress }: Action) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="strong" color={colors.brand} style={styles.label}>
        {label}
      </Text>
      <Gradient kind="action" style={styles.disc}>
        <Icon name="add" size={28} color={colors.onBrand} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flexShrink: 1 },
  disc: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.fab / 2,
    boxShadow: shadows.floating,
  },
});
