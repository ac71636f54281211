import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { wrapAtDots } from '@/components/ui/wrap-at-dots';
import { colors, radii, space } from '@/theme/tokens';

interface HeaderBandProps {
  radius: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The blue band at the top of every screen. It runs under the status bar. */
export function HeaderBand({ radius, style, children }: HeaderBandProps) {
  const { top } = useSafeAreaInsets();
  const corners = { borderBottomLeftRadius: radius, borderBottomRightRadius: radius };
  return (
    <Gradient kind="header" style={[styles.band, corners, { paddingTop: top }]}>
      <View style={styles.circles}>
        <View style={[styles.circle, styles.topRight]} />
        <View style={[styles.circle, styles.bottomLeft]} />
      </View>
      <View style={[styles.content, style]}>{children}</View>
    </Gradient>
  );
}

export interface HeaderText {
  title: string;
  subtitle?: string;
}

export function HeaderTitle({ title, subtitle, large }: HeaderText & { large?: boolean }) {
  return (
    <View style={styles.titles}>
      <Text
        heading={1}
        variant={large ? 'h2' : 'title'}
        color={colors.onBrand}
        numberOfLines={2}
        maxFontSizeMultiplier={large ? 1.3 : 1.6}
        style={large ? styles.large : styles.compact}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" weight="500" color={colors.onBrandSoft} numberOfLines={2}>
          {wrapAtDots(subtitle)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
  },
  circles: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.pill },
  topRight: { top: -40, right: -30, width: 120, height: 120, backgroundColor: colors.headerCircle },
  bottomLeft: {
    bottom: -30,
    left: -20,
    width: 80,
    height: 80,
    backgroundColor: colors.headerCircleFaint,
  },
  titles: { flex: 1 },
  large: { fontWeight: '800' },
  compact: { fontSize: 17, lineHeight: 22 },
});
