import type { Shift } from './work';

const HOURS =
  /^(\d{1,2})(:?\d\d)? ?(?:([ap])[.m]*)? ?(?:\W|to|until) ?(\d{1,2})(:?\d\d)? ?(?:([ap])[.m]*)?$/;
const MILITARY = /^([01]\d|2[0-3]):?[0134][05] ?(?:\W|to) ?(?:[01]\d|2[0-3]):?[0134][05]$/;

/** The eight-hour shifts, which people write without AM and PM. */
const CUSTOMARY_STARTS = new Map([
  ['7-3', 7],
  ['6-2', 6],
  ['3-11', 15],
  ['2-10', 14],
  ['11-7', 23],
  ['10-6', 22],
]);

function startHour(word: string): number | undefined {
  const military = MILITARY.exec(word);
  if (military) return Number(military[1]);
  const [, from, fromMinutes, fromHalf, to, toMinutes, toHalf] = HOURS.exec(word) ?? [];
  if (!(Number(from) <= 12 && Number(to) <= 12)) return undefined;
  if (fromHalf) return (Number(from) % 12) + (fromHalf === 'p' ? 12 : 0);
  // "8-4:30" and "8-5pm" are office hours, where "8-10" could be anything.
  const isClock = (fromMinutes ?? toMinutes) !== undefined || toHalf === 'p';
  const isOfficeDay = Number(from) >= 6 && Number(from) <= 9 && Number(to) <= 6 && toHalf !== 'a';
  if (isClock && isOfficeDay) return Number(from);
  const start = CUSTOMARY_STARTS.get(`${from}-${to}`);
  // "11-7pm" and "10-6p" start in the morning.
  return start !== undefined && start >= 22 && toHalf === 'p' ? undefined : start;
}

/** The shift that working hours such as "7p-7a", "1900-0730" or "3-11" describe. */
export function shiftFromHours(word: string): Shift | null {
  const start = startHour(word);
  if (start === undefined) return null;
  if (start >= 3 && start < 11) return 'day';
  return start >= 11 && start < 17 ? 'evening' : 'night';
}
