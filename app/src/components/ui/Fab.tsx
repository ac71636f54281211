import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '@/theme/tokens';

import type { Action } from './Button';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating "add" disc. `Screen` places it, and keeps content clear of it. */
export function Fab({ label, onPress }: Action) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shadow}>
      <Gradient kind="action" style={styles.disc}>
        <Icon name="add" size={28} color={colors.onBrand} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.pill, boxShadow: shadows.floating },
  disc: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.fab / 2,
  },
});
