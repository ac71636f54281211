import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { shadows, sizes, space } from '@/theme/tokens';

import { Banner } from './Banner';
import { toast, useShownToast } from './toast';

const config = { banner: () => <ToastBanner /> };

/** Slides in the toast that `toast` raised; a swipe sends it away. */
export function ToastHost() {
  const shown = useShownToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (shown) Toast.show({ type: 'banner', autoHide: false, onHide: toast.hide });
  }, [shown]);
  return shown && <Toast config={config} type="banner" topOffset={top + space.sm} />;
}

function ToastBanner() {
  const shown = useShownToast();
  if (!shown) return null;
  const { tone, message } = shown;
  const actions = shown.actions.map(({ label, onPress }) => ({
    label,
    onPress: () => {
      toast.hide();
      onPress();
    },
  }));
  return (
    <View role="status" style={styles.frame}>
      <Banner tone={tone} message={message} action={actions} style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrow enough to leave the header's two discs free.
  frame: {
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: 64,
    pointerEvents: 'box-none',
  },
  banner: { minHeight: 60, borderRadius: 12, boxShadow: shadows.floating },
});
