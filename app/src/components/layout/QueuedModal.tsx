import { createContext, useContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';

/** How long iOS is given to take a modal away. It reports nothing for one that was unmounted. */
const LEAVE_MS = 150;

// react-native-web drops the role of a modal that another one covers, but leaves `aria-modal`.
const ALWAYS_A_DIALOG: object = Platform.OS === 'web' ? { accessibilityRole: 'dialog' } : {};

interface Place {
  id: string;
  kind: 'layer' | 'dialog';
  /** The modal that it was opened from; none for the app itself. */
  parent: string | undefined;
}

/** Every modal that is open, waiting or leaving, oldest first. */
export const useModals = create<readonly Place[]>(() => []);
const Parent = createContext<{ id?: string; shown: boolean }>({ shown: true });

const firstAbove = (places: readonly Place[], parent: string | undefined) =>
  places.find((one) => one.parent === parent);

/** Whether a layer is over this part of the app. */
export function useIsCovered() {
  const { id } = useContext(Parent);
  return useModals((places) => firstAbove(places, id)?.kind === 'layer');
}

export const isAnyLayerOpen = () => useModals.getState().some(({ kind }) => kind === 'layer');

/** Runs `next` once a modal that is closing now has gone. */
export function afterLeaving(next: () => void) {
  if (Platform.OS === 'ios') setTimeout(next, LEAVE_MS);
  else next();
}

/** Joins the queue above `parent`, and says whether it is this modal's turn. */
function useTurn({ id, kind, parent }: Place) {
  useLayoutEffect(() => {
    const place = { id, kind, parent };
    const leave = () => useModals.setState((places) => places.filter((one) => one !== place), true);
    useModals.setState((places) => [...places, place], true);
    return () => {
      if (firstAbove(useModals.getState(), parent) === place) afterLeaving(leave);
      else leave();
    };
  }, [id, kind, parent]);
  return useModals((places) => firstAbove(places, parent)?.id === id);
}

interface QueuedModalProps {
  kind: Place['kind'];
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The app's only `Modal`. iOS refuses one that opens while another is open, arriving or leaving
 * beside it. It never tries again, and the unseen modal blocks all touches. So each waits its turn.
 */
export function QueuedModal({ kind, label, onRequestClose, children }: QueuedModalProps) {
  const parent = useContext(Parent);
  const [self, setSelf] = useState({ id: useId(), shown: false });
  const hasTurn = useTurn({ id: self.id, kind, parent: parent.id });
  if (!hasTurn || !parent.shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setSelf(({ id }) => ({ id, shown: true }))}
      onRequestClose={onRequestClose}
      {...ALWAYS_A_DIALOG}
    >
      <Parent value={self}>{children}</Parent>
    </Modal>
  );
}
