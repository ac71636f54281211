import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The phone's IANA zone. Hermes keeps the one that it started in, so `Date` and `Intl` miss a move. */
export const currentTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** Calls `look` whenever the date or the zone may have changed. Android announces neither. */
export function watchClock(look: () => void) {
  const timer = setInterval(look, MINUTE_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The phone's zone, drawn again when it changes. */
export function useTimeZone(): string {
  const [timeZone, setTimeZone] = useState(currentTimeZone);
  useEffect(() => watchClock(() => setTimeZone(currentTimeZone())), []);
  return timeZone;
}
