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
  action?: Action;
  /** A lighter voice, for a note that needs no attention. */
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted line of news, with at most one action. */
export function Banner({ message, tone = 'blue', icon, action, quiet, style }: BannerProps) {
  const { fill, text } = tones[tone];
  const backgroundColor = quiet && tone === 'blue' ? colors.tint : fill;
  const variant = quiet ? 'detail' : 'small';
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < WIDTH_FOR_ONE_ROW;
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
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, stacked && styles.ownLine]}
        >
          <Text variant={variant} weight="700" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
          {!quiet && <Icon name="chevron-forward" size={16} color={text} />}
        </Touchable>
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
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  besideIcon: { flexBasis: '50%' },
  ownLine: { width: '100%', maxWidth: '100%' },
  actionLabel: { flexShrink: 1 },
});
