import { z } from 'zod';
import { formatNumber } from '../format/words';
import { LIMITS } from '../limits';

// NUL and lone surrogates: JSON can carry them, PostgreSQL cannot store them.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

export const isStorable = (value: string) => !UNSTORABLE.test(value);

export const UNSTORABLE_MESSAGE = 'Remove the characters that cannot be saved.';

/** Trimmed text that may be empty. `missing` is the message for a value that is no text. */
export const text = (max: number, missing = 'Enter text.') =>
  z
    .string(missing)
    .trim()
    .max(max, `Use at most ${formatNumber(max)} characters.`)
    .refine(isStorable, UNSTORABLE_MESSAGE);

export const requiredText = (max: number, missing: string) => text(max, missing).min(1, missing);

/** Text that may be left out (an update keeps its value) or be blank or null (not stated). */
export const optionalText = (max: number) =>
  text(max)
    .transform((value) => (value === '' ? null : value))
    .nullish();

export const id = z.guid('This is not a valid id.').toLowerCase();

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const email = text(LIMITS.emailLength, EMAIL_MESSAGE)
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE));

/** In UTC, as a moment is answered. What is no date at all has its own message. */
function hasPlausibleYear(value: string) {
  const year = new Date(value).getUTCFullYear();
  return !(year < 1900 || year > 2199);
}
const YEAR_MESSAGE = 'Enter a year from 1900 to 2199.';

/** A calendar date, `YYYY-MM-DD`. */
export const calendarDate = z.iso
  .date('Enter a valid date.')
  .refine(hasPlausibleYear, YEAR_MESSAGE);

/** A moment in ISO 8601, with `Z` or an offset of at most 15 hours. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time.' })
  .regex(/(Z|[+-](0\d|1[0-5]):\d\d)$/, 'Enter a valid date and time.')
  .refine(hasPlausibleYear, YEAR_MESSAGE);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

const PAY_MESSAGE = 'Enter an amount above 0.';
export const payAmount = z
  .number(PAY_MESSAGE)
  .min(0.01, PAY_MESSAGE)
  .max(LIMITS.pay, `Enter at most ${formatNumber(LIMITS.pay)}.`);

export const withoutRepeats = <Item>(items: Item[]) => [...new Set(items)];

/** Any of a catalog's ids, or none; repeats are dropped. */
export const anyOf = <const Id extends string>(ids: readonly Id[]) =>
  z.array(z.enum(ids, 'Choose from the list.')).overwrite(withoutRepeats);

/** One or more of a catalog's ids; repeats are dropped. */
export const someOf = <const Id extends string>(ids: readonly Id[], missing: string) =>
  z.array(z.enum(ids, 'Choose from the list.'), missing).min(1, missing).overwrite(withoutRepeats);

/** The `page` parameter of a query string. */
export const page = z.coerce.number<number>().int().min(1).max(LIMITS.lastPage).default(1);

/** A switch in a query string, off unless it is given. */
export const flag = z.union([z.boolean(), z.stringbool()], 'Give true or false.').default(false);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextPage: z.int().optional() });

export interface List<Item> {
  items: Item[];
  nextPage?: number;
}
