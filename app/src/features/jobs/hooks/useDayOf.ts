import { formatNearDate } from '@hjs/domain/format/dates';
import { localDate } from '@hjs/domain/rules/calendar';

import { useTimeZone } from '@/device/time-zone';

/** Gives the user's day for a moment: "Jan 6", with the year where it is not this one. */
export function useDayOf() {
  const timeZone = useTimeZone();
  return (moment: string) =>
    formatNearDate(localDate(new Date(moment), timeZone), localDate(new Date(), timeZone));
}
