import { addDays, localDate } from '@hjs/domain/rules/calendar';
import { calendarDate, instant } from '@hjs/domain/schemas/fields';
import { format, isValid, parse } from 'date-fns';
import { RowProblem } from './row-problem';

/** As date-fns writes them, once every separator is a space. Two-digit years come first. */
const FORMATS = [
  'M d yy',
  'M d yyyy',
  'yyyy M d',
  'MMMM d yyyy',
  'MMMM do yyyy',
  'd MMMM yy',
  'd MMMM yyyy',
  'yyyyMMdd',
];
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const SPREADSHEET_EPOCH = '1899-12-30';

function readDate(cell: string, now: Date) {
  // A date cell that has lost its format holds a count of days.
  if (/^[45]\d{4}(\.\d+)?$/.test(cell)) return addDays(SPREADSHEET_EPOCH, parseInt(cell));
  const text = cell
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\bsept\b/i, 'Sep')
    .trim();
  for (const pattern of FORMATS) {
    const date = parse(text, pattern, now);
    const read = isValid(date) && calendarDate.safeParse(format(date, 'yyyy-MM-dd'));
    if (read && read.success) return read.data;
  }
  return null;
}

function readPosted(cell: string, now: Date): Date | RowProblem {
  if (cell === '') return now;
  const isInstant = instant.safeParse(cell).success;
  const date = isInstant ? null : readDate(cell, now);
  if (!isInstant && !date) return new RowProblem('Unreadable posted date', cell);
  if (date ? date > localDate(now, 'UTC') : new Date(cell) > now) {
    return new RowProblem('Posted date is in the future', cell);
  }
  // At noon UTC it is the same date in every US zone, from American Samoa to Guam.
  return new Date(Math.min(Date.parse(date ? `${date}T12:00:00Z` : cell), now.getTime()));
}

const REMEMBERED_DATES = 5000;

/** Reads `posted` cells as of `now`. A file repeats few dates, and parsing one is slow. */
export function postedReader(now: Date) {
  const known = new Map<string, Date | RowProblem>();
  return (cell = '') => {
    const posted = known.get(cell) ?? readPosted(cell, now);
    if (known.size < REMEMBERED_DATES) known.set(cell, posted);
    return posted;
  };
}
