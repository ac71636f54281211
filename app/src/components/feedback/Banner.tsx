import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, space, tones, type Tone } from '@/theme/tokens';

const ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
  blue: 'information-circle',
  gray: 'information-circle',
};

/** With less width than this for each step of the text size, the action takes a line of its own. */
const WIDTH_FOR_ONE_ROW = 240;

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Two take a line of their own. */
  action?: Action | Action[];
  /** A lighter voice, for a note that needs no attention. */
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted line of news, with what can be done about it. */
export function Banner({ message, tone = 'blue', icon, action, quiet, style }: BannerProps) {
  const { fill, text } = tones[tone];
  const backgroundColor = quiet && tone === 'blue' ? colors.tint : fill;
  const variant = quiet ? 'detail' : 'small';
  const { width, fontScale } = useWindowDimensions();
  const actions = [action ?? []].flat();
  const stacked = actions.length > 1 || width / fontScale < WIDTH_FOR_ONE_ROW;
  return (
    <View style={[styles.banner, stacked && styles.stacked, { backgroundColor }, style]}>
      <Icon name={icon ?? ICONS[tone]} size={18} color={text} />
      <Text
        role={tone === 'red' ? 'alert' : undefined}
        variant={variant}
        weight={quiet ? '400' : '600'}
        color={text}
        style={[styles.message, stacked && styles.besideIcon]}
      >
        {message}
      </Text>
      {actions.length > 0 && (
        <View style={[styles.actions, stacked && styles.ownLine]}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} aria-label={label} onPress={onPress} style={styles.action}>
              <Text variant={variant} weight="700" color={text} style={styles.actionLabel}>
                {label}
              </Text>
              {!quiet && actions.length === 1 && (
                <Icon name="chevron-forward" size={16} color={text} />
              )}
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  message: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: 10 },
  actions: {
    maxWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
  },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  besideIcon: { flexBasis: '50%' },
  ownLine: { marginTop: -space.sm, width: '100%', maxWidth: '100%' },
  actionLabel: { flexShrink: 1 },
});
