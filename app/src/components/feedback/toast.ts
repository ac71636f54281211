import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { errorMessage } from '@/api/errors';
import type { Action } from '@/components/ui/Button';
import type { Tone } from '@/theme/tokens';

const SHOWN_MS = 3000;
/** An error takes longer to read, and an action longer to reach. */
const LINGERING_MS = 7000;

interface ShownToast {
  tone: Tone;
  message: string;
  actions: Action[];
}

/** Held here and not in the view, so that a toast outlives the sheet that raised it. */
export const useShownToast = create<ShownToast | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

function hide() {
  clearTimeout(timer);
  useShownToast.setState(null, true);
}

function show(tone: Tone, message: string, ...actions: Action[]) {
  clearTimeout(timer);
  timer = setTimeout(hide, actions.length > 0 || tone === 'red' ? LINGERING_MS : SHOWN_MS);
  useShownToast.setState({ tone, message, actions }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string, ...actions: Action[]) => show('green', message, ...actions),
  info: (message: string, ...actions: Action[]) => show('blue', message, ...actions),
  /** Takes a sentence, or whatever was thrown. It fits a mutation's `onError` as it is. */
  error: (cause: unknown) => show('red', typeof cause === 'string' ? cause : errorMessage(cause)),
  hide,
};
