import { localDate, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { useSyncExternalStore } from 'react';

import { useTimeZone, watchClock } from '@/device/time-zone';

/** The start of the present minute, in milliseconds. */
export const useMinute = () =>
  useSyncExternalStore(watchClock, () => Date.now() - (Date.now() % MINUTE_MS));

/** Today's date on this phone. It turns over at midnight, also for an app that is left open. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useSyncExternalStore(watchClock, () => localDate(new Date(), timeZone));
}
