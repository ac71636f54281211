import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeaderBand } from '@/components/layout/HeaderBand';
import { Text } from '@/components/ui/Text';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { colors, radii, space } from '@/theme/tokens';

const MARK = require('../../../../assets/mark.png') as number;

/** In a window lower than this, the whole greeting would push the form's button out of sight. */
const FULL_GREETING_HEIGHT = 640;

/** The name and logo above sign-in. It shrinks to the name when the form needs the room. */
export function Welcome() {
  const { height } = useWindowDimensions();
  const compact = useKeyboardOpen() || height < FULL_GREETING_HEIGHT;
  return (
    <HeaderBand radius={32} style={[styles.band, !compact && styles.tall]}>
      {!compact && (
        <View aria-hidden style={styles.disc}>
          <Image source={MARK} alt="" tintColor={colors.brand} style={styles.mark} />
        </View>
      )}
      <Text
        heading={1}
        variant={compact ? 'h3' : 'display'}
        color={colors.onBrand}
        maxFontSizeMultiplier={1.2}
        center
      >
        Healthcare Job Search
      </Text>
      {!compact && (
        <Text color={colors.onBrandSoft} maxFontSizeMultiplier={1.2} center>
          A daily brief of roles that fit your license, specialty and shifts.
        </Text>
      )}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'column', gap: space.sm, paddingHorizontal: space.xxl },
  tall: { paddingTop: space.huge, paddingBottom: space.xxxl },
  disc: { marginBottom: space.sm, borderRadius: radii.pill, backgroundColor: colors.card },
  mark: { width: 80, height: 80 },
});
