import { useEffect, useId, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { ToastHost } from '@/components/feedback/ToastHost';
import { colors } from '@/theme/tokens';

// react-native-web drops the role of a modal that another one covers, but leaves `aria-modal`.
const ALWAYS_A_DIALOG: object = Platform.OS === 'web' ? { accessibilityRole: 'dialog' } : {};

const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

/**
 * Draws toasts and questions if `layer` is on top; without `layer`, if none is open. Nothing
 * outside a modal shows above it, and iOS presents a second one only from within the first.
 */
export function Overlays({ layer }: { layer?: string }) {
  const onTop = useLayers(({ open }) => open.at(-1) === layer);
  if (!onTop) return null;
  return (
    <>
      <ToastHost />
      <ConfirmDialog />
    </>
  );
}

interface LayerProps {
  label: string;
  /** Android's back button, Escape, and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal over a scrim. It holds the focus, and hides the app behind it from screen readers. */
export function Layer({ label, onRequestClose, children }: LayerProps) {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((one) => one !== id) }));
  }, [id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
      {...ALWAYS_A_DIALOG}
    >
      <SafeAreaProvider onAccessibilityEscape={onRequestClose}>
        <GestureHandlerRootView style={styles.scrim}>
          {children}
          <Overlays layer={id} />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
});
