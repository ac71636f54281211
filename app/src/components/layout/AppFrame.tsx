import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useOnline } from '@/hooks/useOnline';
import { blue, colors, sizes, space } from '@/theme/tokens';

import { Overlays } from './Layer';

/**
 * The phone-width column around every screen. It shrinks for the keyboard and shows the offline
 * and sample strips, and hands down only the insets that are still left to clear.
 */
export function AppFrame({ sampleData, children }: { sampleData: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const keyboardOpen = useKeyboardOpen();
  const hasStrip = sampleData || !online;
  const remaining = useMemo(
    () => ({ ...insets, top: hasStrip ? 0 : insets.top, bottom: keyboardOpen ? 0 : insets.bottom }),
    [insets, hasStrip, keyboardOpen],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View style={styles.column}>
        <View aria-live="polite" style={[styles.strips, hasStrip && { paddingTop: insets.top }]}>
          {!online && <Strip icon="cloud-offline" text="You're offline" />}
          {sampleData && <Strip icon="flask" text="Sample data" />}
        </View>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
        <Overlays />
      </View>
    </KeyboardAvoidingView>
  );
}

function Strip({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.strip}>
      <Icon name={icon} size={13} color={colors.onBrand} />
      <Text variant="pill" color={colors.onBrand}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: blue[100] },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  strips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    backgroundColor: blue[900],
  },
  strip: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: space.xs },
});
