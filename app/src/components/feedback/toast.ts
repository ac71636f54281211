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
  action?: Action;
}

/** Held here and not in the view, so that a toast outlives the sheet that raised it. */
export const useShownToast = create<ShownToast | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

function hide() {
  clearTimeout(timer);
  useShownToast.setState(null, true);
}

function show(tone: Tone, message: string, action?: Action) {
  clearTimeout(timer);
  timer = setTimeout(hide, action || tone === 'red' ? LINGERING_MS : SHOWN_MS);
  useShownToast.setState({ tone, message, action }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string, action?: Action) => show('green', message, action),
  info: (message: string, action?: Action) => show('blue', message, action),
  /** Takes a sentence, or whatever was thrown. It fits a mutation's `onError` as it is. */
  error: (cause: unknown) => show('red', typeof cause === 'string' ? cause : errorMessage(cause)),
  hide,
};
