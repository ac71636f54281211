import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';

/** A screen that crashes leaves the others working. */
export const screenLayout = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

export function useSlideFrom(edge: 'right' | 'bottom'): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : `slide_from_${edge}` };
}
