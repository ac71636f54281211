import { localDate, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useTimeZone } from '@/device/time-zone';

function watchClock(look: () => void) {
  const timer = setInterval(look, MINUTE_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today's date on this phone. It turns over at midnight, also for an app that is left open. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useSyncExternalStore(watchClock, () => localDate(new Date(), timeZone));
}
