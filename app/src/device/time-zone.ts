import { getCalendars, useCalendars } from 'expo-localization';

/** The phone's IANA zone. Hermes caches the one that `Intl` reports, so it misses a move. */
export const currentTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** The same, drawn again when it changes. */
export const useTimeZone = (): string => useCalendars()[0].timeZone ?? 'UTC';
