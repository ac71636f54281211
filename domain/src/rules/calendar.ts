/**
 * Calendar dates are `YYYY-MM-DD` strings from end to end. Nothing here reads the device's own
 * zone, and it uses only the parts of Intl that Hermes has.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string) {
  // Zone names ignore case, so this key keeps the cache as small as the list of zones.
  const key = timeZone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string) {
  try {
    return /^[a-z]/i.test(name) && Boolean(formatterFor(name));
  } catch {
    return false;
  }
}

/** What a wall clock in the zone shows at a moment, as if that reading were UTC. */
function wallClock(moment: number, timeZone: string) {
  const reading = formatterFor(timeZone).format(moment).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = reading.map(Number);
  const clock = new Date(Date.UTC(2000, 0, 1, hour % 24, minute, second));
  // Date.UTC would read the year 27 as 1927, and a year passes through there while it is typed.
  return clock.setUTCFullYear(year, month - 1, day);
}

const toDate = (utc: number) => new Date(utc).toISOString().slice(0, 10);

export const localDate = (moment: Date, timeZone: string) =>
  toDate(wallClock(moment.getTime(), timeZone));

/** What the zone's clocks show at a moment, as `YYYY-MM-DDTHH:mm`. */
export const localDateTime = (moment: Date, timeZone: string) =>
  new Date(wallClock(moment.getTime(), timeZone)).toISOString().slice(0, 16);

/**
 * The moment at which the zone's clocks show `YYYY-MM-DDTHH:mm`. A time that a clock change
 * repeats gives its first occurrence, and one that it skips gives the hour after.
 */
export function momentAt(dateTime: string, timeZone: string) {
  const wanted = Date.parse(`${dateTime}:00Z`);
  const byOffsetAt = (probe: number) => wanted - (wallClock(probe, timeZone) - probe);
  const before = byOffsetAt(wanted - DAY_MS);
  const after = byOffsetAt(wanted + DAY_MS);
  const shows = (moment: number) => wallClock(moment, timeZone) === wanted;
  return new Date(before === after || shows(before) || !shows(after) ? before : after);
}

/** The moment at which the zone's clocks show `hour`:00 on a date. */
export const localMoment = (date: string, hour: number, timeZone: string) =>
  momentAt(`${date}T${String(hour).padStart(2, '0')}:00`, timeZone);

export const addDays = (date: string, days: number) => toDate(Date.parse(date) + days * DAY_MS);

/** Calendar days from one date to another; negative when `to` is the earlier. */
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The latest local date whose `hour`:00 has come: today from that hour on, yesterday before. */
export function latestDateAtHour(now: Date, hour: number, timeZone: string) {
  const today = localDate(now, timeZone);
  return now >= localMoment(today, hour, timeZone) ? today : addDays(today, -1);
}
