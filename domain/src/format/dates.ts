import { localDateTime } from '../rules/calendar';

// Date libraries format in Date's local time, which Hermes keeps at the zone that the app started in.

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The parts of a calendar date. A moment has a different date in each zone: use `localDate` first. */
export function dateParts(date: string) {
  const utc = new Date(date);
  const [month, weekday] = [MONTHS[utc.getUTCMonth()], WEEKDAYS[utc.getUTCDay()]];
  if (date.length !== 10 || !month || !weekday) throw new RangeError(`Not a date: ${date}`);
  return { year: utc.getUTCFullYear(), month, day: utc.getUTCDate(), weekday };
}

/** "Jan 6" */
export function formatDay(date: string) {
  const { month, day } = dateParts(date);
  return `${month} ${day}`;
}

/** "Jan 6, 2027" */
export const formatDate = (date: string) => `${formatDay(date)}, ${dateParts(date).year}`;

/** "Jan 2027" */
export function formatMonth(date: string) {
  const { month, year } = dateParts(date);
  return `${month} ${year}`;
}

/** "Jan 6", with its year where that is not the year of `today`. */
export const formatNearDate = (date: string, today: string) =>
  today.startsWith(date.slice(0, 4)) ? formatDay(date) : formatDate(date);

/** "Wed, Jan 6" */
export const formatWeekday = (date: string) => `${dateParts(date).weekday}, ${formatDay(date)}`;

/** "2:30 PM", for a clock's `YYYY-MM-DDTHH:mm`. */
export function formatClock(dateTime: string) {
  const hour = Number(dateTime.slice(11, 13));
  return `${hour % 12 || 12}:${dateTime.slice(14, 16)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "2:30 PM" */
export const formatTime = (moment: string, timeZone: string) =>
  formatClock(localDateTime(new Date(moment), timeZone));

/** "Jan 6, 2027, 2:30 PM" */
export function formatMoment(moment: string, timeZone: string) {
  const dateTime = localDateTime(new Date(moment), timeZone);
  return `${formatDate(dateTime.slice(0, 10))}, ${formatClock(dateTime)}`;
}
