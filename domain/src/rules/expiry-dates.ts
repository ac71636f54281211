import { knownCredential } from '../catalog/find-credentials';
import type { Credential } from '../schemas/credential';
import { daysBetween } from './calendar';

const DEFAULT_TERM_YEARS = 2;
const LONGEST_GUESSED_TERM = 3;

const yearOf = (date: string) => Number(date.slice(0, 4));
const monthOf = (date: string) => Number(date.slice(5, 7));

/** A month past 12 runs into the next year. */
const lastDayOfMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);

const monthEndOf = (date: string) => lastDayOfMonth(yearOf(date), monthOf(date));

/** The last day of a month stays the last, so February 28 and 29 follow the leap years. */
function addYears(date: string, years: number) {
  const monthEnd = lastDayOfMonth(yearOf(date) + years, monthOf(date));
  return date === monthEndOf(date) ? monthEnd : monthEnd.slice(0, 8) + date.slice(8);
}

/** "03/2027", "3/27" or "032027", as cards print it, gives the month's last day; else null. */
export function readMonthAndYear(text: string) {
  const [, separated, packed, year] =
    /^(?:(0?[1-9]|1[0-2])\s*[/.\s-]\s*|(0[1-9]|1[0-2]))(20\d\d|[2-9]\d)$/.exec(text.trim()) ?? [];
  // A lone "20" is a year that is still being typed.
  if (year === undefined || year === '20') return null;
  return lastDayOfMonth(Number(year.padStart(4, '20')), Number(separated ?? packed));
}

/** "03/2027" */
export const writeMonthAndYear = (date: string) => `${date.slice(5, 7)}/${date.slice(0, 4)}`;

type Renewable = Pick<Credential, 'name' | 'issuedOn' | 'expiresOn' | 'earlierTerms'>;

const yearsBetween = (from: string, to: string) => Math.round(daysBetween(from, to) / 365);

/**
 * The length of the latest term that shows one. An issue date that a renewal left unchanged does
 * not, nor does a term after a lapse of a year, which may have skipped one.
 */
function guessTerm(credential: Renewable) {
  const lengths = [...credential.earlierTerms, credential].map(({ issuedOn, expiresOn }, at) => {
    const before = credential.earlierTerms[at - 1];
    if (before && daysBetween(before.expiresOn, before.renewedOn) < 365) {
      return yearsBetween(before.expiresOn, expiresOn);
    }
    return issuedOn === null || issuedOn === before?.issuedOn
      ? 0
      : yearsBetween(issuedOn, expiresOn);
  });
  const likely = lengths.filter((years) => years >= 1 && years <= LONGEST_GUESSED_TERM);
  return likely.at(-1) ?? DEFAULT_TERM_YEARS;
}

/** The likely expiry date after renewing today, for the holder to check against the new card. */
export function suggestRenewal(credential: Renewable, today: string) {
  const known = knownCredential(credential.name);
  const years = known?.termYears ?? guessTerm(credential);
  if (known?.fromCourse) {
    const anniversary = addYears(today, years);
    const next = known.ends === 'month_end' ? monthEndOf(anniversary) : anniversary;
    if (next > credential.expiresOn) return next;
  }
  let terms = 1;
  while (addYears(credential.expiresOn, terms * years) <= today) terms += 1;
  return addYears(credential.expiresOn, terms * years);
}
