import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// parseISO reads a calendar date as local midnight, so these show the same day in every zone.

/** "Jan 6, 2027" */
export const formatDate = (date: string) => format(parseISO(date), 'MMM d, yyyy');

/** "Jan 6" */
export const formatDay = (date: string) => format(parseISO(date), 'MMM d');

/** "Jan 6", with its year where that is not the year of `today`. */
export const formatNearDate = (date: string, today: string) =>
  today.startsWith(date.slice(0, 4)) ? formatDay(date) : formatDate(date);

/** "Wed, Jan 6" */
export const formatWeekday = (date: string) => format(parseISO(date), 'EEE, MMM d');

/** "2:30 PM", in the device's zone. */
export const formatTime = (moment: string) => format(parseISO(moment), 'h:mm a');
