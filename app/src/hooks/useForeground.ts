import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app comes back to the front. */
export function useForeground(listener: () => void) {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notify();
    });
    return () => subscription.remove();
  }, []);
}
