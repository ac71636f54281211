import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { blue, colors, radii, sizes, space, tones } from '@/theme/tokens';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.brand, text: colors.onBrand },
  secondary: { fill: blue[100], text: colors.brand },
  destructive: { fill: colors.danger, text: colors.onBrand },
  destructiveSoft: tones.red,
  plain: { fill: colors.clear, text: colors.brand },
};

const SIZES = {
  small: { minHeight: 36, paddingHorizontal: space.lg, fontSize: 14 },
  medium: { minHeight: 44, paddingHorizontal: space.xl, fontSize: 15 },
  large: { minHeight: 52, paddingHorizontal: space.xl, fontSize: 16 },
};

/** What a banner, a toast or an empty state offers to do next. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, such as "Apply to ICU Nurse". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  loading = false,
  disabled = false,
  'aria-label': name = label,
  style,
}: ButtonProps) {
  const { fill, text } = VARIANTS[variant];
  const { fontSize, ...box } = SIZES[size];
  return (
    <Touchable
      aria-label={name}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.body, box, { backgroundColor: fill }]}>
        {variant === 'primary' && <Gradient kind="action" style={styles.gradient} />}
        {loading && <ActivityIndicator aria-hidden size="small" color={text} />}
        {!loading && icon && <Icon name={icon} size={18} color={text} />}
        <Text variant="strong" color={text} center style={[styles.label, { fontSize }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0 },
  label: { flexShrink: 1 },
});
