import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { ToastHost } from '@/components/feedback/ToastHost';
import { usePendingPath } from '@/routes/open-path';
import { colors } from '@/theme/tokens';

// react-native-web drops the role of a modal that another one covers, but leaves `aria-modal`.
const ALWAYS_A_DIALOG: object = Platform.OS === 'web' ? { accessibilityRole: 'dialog' } : {};

interface OpenLayer {
  id: string;
  /** The layer that it was opened from; none for the app itself. */
  parent: string | undefined;
}

const useLayers = create<readonly OpenLayer[]>(() => []);
const CurrentLayer = createContext<string | undefined>(undefined);

/** The layer that shows directly above `parent`: the oldest, while later ones wait. */
const useLayerAbove = (parent: string | undefined) =>
  useLayers((open) => open.find((one) => one.parent === parent)?.id);

export const isAnyLayerOpen = () => useLayers.getState().length > 0;

/** Draws toasts and questions, unless a layer covers this place: nothing outside it would show. */
export function Overlays() {
  const covered = useLayerAbove(useContext(CurrentLayer)) !== undefined;
  if (covered) return null;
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

/**
 * A modal over a scrim. It holds the focus, and hides the app behind it from screen readers.
 * iOS never shows a modal that opens beside another, so such a one waits until the other has closed.
 */
export function Layer(props: LayerProps) {
  const id = useId();
  const parent = useContext(CurrentLayer);
  useLayoutEffect(() => {
    useLayers.setState((open) => [...open, { id, parent }], true);
    return () => useLayers.setState((open) => open.filter((one) => one.id !== id), true);
  }, [id, parent]);

  if (useLayerAbove(parent) !== id) return null;
  return (
    <CurrentLayer value={id}>
      <ShownLayer {...props} />
    </CurrentLayer>
  );
}

/** A tapped notification opens its screen behind the layers, so they close, from the top down. */
function useCloseOnLink(close: () => void) {
  const covered = useLayerAbove(useContext(CurrentLayer)) !== undefined;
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

function ShownLayer({ label, onRequestClose, children }: LayerProps) {
  useCloseOnLink(onRequestClose);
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
          <Overlays />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
});
