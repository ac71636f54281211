import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, space } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** The label is still its name for screen readers. */
  iconOnly?: boolean;
  /** A `remove` chip shows a cross and is named "Remove …". */
  kind?: 'button' | 'checkbox' | 'radio' | 'remove';
}

/** A pill that can be tapped. For one that only shows something, use `Badge`. */
export function Chip(props: ChipProps) {
  const { label, onPress, selected = false, icon, iconOnly, kind = 'button' } = props;
  const solid = selected || kind === 'remove';
  const color = solid ? colors.onBrand : colors.secondary;
  const isChoice = kind === 'checkbox' || kind === 'radio';
  return (
    <Touchable
      role={isChoice ? kind : 'button'}
      aria-label={kind === 'remove' ? `Remove ${label}` : label}
      aria-checked={isChoice ? selected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, solid && styles.solid]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        {!iconOnly && (
          <Text variant="detail" weight="600" color={color} style={styles.label}>
            {label}
          </Text>
        )}
        {kind === 'remove' && <Icon name="close" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  solid: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
});
