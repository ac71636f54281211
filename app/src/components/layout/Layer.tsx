import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { ToastHost } from '@/components/feedback/ToastHost';
import { usePendingPath } from '@/routes/open-path';
import { colors } from '@/theme/tokens';

import { QueuedModal, useIsCovered } from './QueuedModal';

/** Draws toasts and questions, unless a layer covers this place: nothing outside it would show. */
export function Overlays() {
  if (useIsCovered()) return null;
  return (
    <>
      <ToastHost />
      <ConfirmDialog />
    </>
  );
}

interface LayerProps {
  label: string;
  /** Android's back button, Escape, VoiceOver's escape gesture, and a link that is followed. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal over a scrim. It holds the focus, and hides the app behind it from screen readers. */
export function Layer({ children, ...props }: LayerProps) {
  return (
    <QueuedModal kind="layer" {...props}>
      <Scrim onRequestClose={props.onRequestClose}>{children}</Scrim>
    </QueuedModal>
  );
}

/** A tapped notification opens its screen behind the layers, so they close, from the top down. */
function useCloseOnLink(close: () => void) {
  const covered = useIsCovered();
  const [links, setLinks] = useState(0);
  const answered = useRef(0);
  useEffect(
    () => usePendingPath.subscribe((path) => path !== null && setLinks((count) => count + 1)),
    [],
  );
  useEffect(() => {
    if (covered || answered.current === links) return;
    answered.current = links;
    close();
  }, [covered, links, close]);
}

function Scrim({ onRequestClose, children }: Omit<LayerProps, 'label'>) {
  useCloseOnLink(onRequestClose);
  return (
    <SafeAreaProvider onAccessibilityEscape={onRequestClose}>
      <GestureHandlerRootView style={styles.scrim}>
        {children}
        <Overlays />
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
});
