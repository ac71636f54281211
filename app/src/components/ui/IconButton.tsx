import { StyleSheet } from 'react-native';

import { blue, colors, radii, sizes } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { fill: colors.clear, icon: colors.brand },
  quiet: { fill: colors.clear, icon: colors.secondary },
  gray: { fill: colors.input, icon: colors.text },
  tint: { fill: blue[100], icon: colors.brand },
  solid: { fill: colors.brand, icon: colors.onBrand },
  danger: { fill: colors.clear, icon: colors.danger },
  header: { fill: colors.headerDisc, icon: colors.onBrand },
};

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  disabled,
}: IconButtonProps) {
  const look = VARIANTS[variant];
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.disc, { backgroundColor: look.fill }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={look.icon} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: -2, right: -2 },
});

export const discStyle = styles.disc;
