import { addDays, localDate } from '@hjs/domain/rules/calendar';
import { calendarDate, instant } from '@hjs/domain/schemas/fields';
import { format, isValid, parse } from 'date-fns';
import type { Cells } from './columns';
import { RowProblem } from './row-problem';

const NUMERIC_DATE = /^(?:[a-z]+,? )?(\d\d?) ?([/. -]) ?(\d\d?) ?\2 ?\d\d/i;

/** Which of the first two numbers can be the month, for a date such as 3/12/2026. */
function orderOf(cell: string) {
  const [, left, separator, right] = NUMERIC_DATE.exec(cell) ?? [];
  const [first, second] = [Number(left), Number(right)];
  if (!separator || first === second || Math.min(first, second) > 12) return null;
  if (Math.max(first, second) > 31) return null;
  if (first > 12) return 'day first';
  if (second > 12) return 'month first';
  return separator === '/' ? 'either, with slashes' : 'either';
}

/** What a whole file's dates show about the order of day and month. */
export class DateOrder {
  private readonly examples = new Map<ReturnType<typeof orderOf>, string>();

  see({ line, cells: { posted = '', expires = '' } }: { line: number; cells: Cells }) {
    for (const cell of [posted, expires]) {
      const order = orderOf(cell);
      if (this.examples.has(order)) continue;
      this.examples.set(order, `line ${line}: ${JSON.stringify(cell.slice(0, 60))}`);
    }
  }

  refuseDayFirst() {
    const example = this.examples.get('day first');
    const isAmbiguous = this.examples.has('either') || this.examples.has('either, with slashes');
    if (!example || !isAmbiguous || this.examples.has('month first')) return;
    throw new Error(
      `The dates are written day first (${example}). Write them as 2027-01-31 or 1/31/2027.`,
    );
  }

  /** Slashes are the US form. Points and dashes are as common where the day comes first. */
  isUnclear(cell: string) {
    const order = orderOf(cell);
    if (!order?.startsWith('either')) return false;
    if (this.examples.has('day first')) return true;
    return order === 'either' && !this.examples.has('month first');
  }
}

/** As date-fns writes them, once every separator is a space. Two-digit years come first. */
const FORMATS = [
  'M d yy',
  'M d yyyy',
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'MMMM d yyyy',
  'MMMM do yyyy',
  'd MMMM yy',
  'd MMMM yyyy',
  'do MMMM yyyy',
  'yyyyMMdd',
];
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const SPREADSHEET_EPOCH = '1899-12-30';

function parseDate(day: string, now: Date) {
  // A date cell that has lost its format holds a count of days.
  if (/^[45]\d{4}(\.\d+)?$/.test(day)) return addDays(SPREADSHEET_EPOCH, parseInt(day));
  const text = day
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

const REMEMBERED_DATES = 500;

/** Reads a file's date cells as of `now`. */
export function dateReader(now: Date, order: DateOrder) {
  const today = localDate(now, 'UTC');
  // A file repeats few dates, and parsing one is slow.
  const known = new Map<string, string | null>();

  function readDate(column: 'posted' | 'expires', cell: string) {
    if (order.isUnclear(cell)) {
      const cause = `The order of day and month in the ${column} date is unclear (write 2027-01-31)`;
      return new RowProblem(cause, cell);
    }
    const day = cell.replace(TIME_OF_DAY, '');
    if (known.size > REMEMBERED_DATES) known.clear();
    if (!known.has(day)) known.set(day, parseDate(day, now));
    return known.get(day) ?? new RowProblem(`Unreadable ${column} date`, cell);
  }

  function readPosted(cell = ''): Date | RowProblem {
    if (cell === '') return now;
    const date = readDate('posted', cell);
    if (date instanceof RowProblem) return date;
    const isInstant = cell.includes('T') && instant.safeParse(cell).success;
    if (isInstant ? new Date(cell) > now : date > today) {
      return new RowProblem('Posted date is in the future', cell);
    }
    // At noon UTC it is the same date in every US zone, from American Samoa to Guam.
    return new Date(Math.min(Date.parse(isInstant ? cell : `${date}T12:00:00Z`), now.getTime()));
  }

  return { readPosted, readExpires: (cell = '') => (cell ? readDate('expires', cell) : null) };
}
