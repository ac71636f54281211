/** A credential's terms, and the courses that count for each. */
import type { Course, Credential, EarlierTerm } from '../schemas/credential';
import { daysBetween } from './calendar';

/** Shorter than any term, and longer than most renewal windows. */
const HALF_YEAR_DAYS = 183;

type Termed = Pick<
  Credential,
  'id' | 'issuedOn' | 'expiresOn' | 'ceHoursRequired' | 'earlierTerms'
>;
type Counted = Pick<Course, 'id' | 'completedOn' | 'hours' | 'credentialIds'>;

/** A date that was near or past has moved on by about a term or more, into the future. */
export const looksLikeRenewal = (old: string, next: string, today: string) =>
  daysBetween(today, old) <= HALF_YEAR_DAYS &&
  daysBetween(old, next) >= HALF_YEAR_DAYS &&
  next > today;

const loggedFor = <One extends Counted>({ id }: Termed, courses: readonly One[]) =>
  courses.filter(({ credentialIds }) => credentialIds.includes(id));

/** The record of the term that a renewal ends: on the new issue date if there is one, else today. */
export function endTerm(
  old: Termed,
  newIssuedOn: string | null,
  courses: readonly Counted[],
  today: string,
): EarlierTerm {
  const { issuedOn, expiresOn, ceHoursRequired, earlierTerms } = old;
  const starts = [issuedOn, earlierTerms.at(-1)?.renewedOn];
  // An issue date long before the old expiry is the first one, filled in late.
  const isNew = (date: string) =>
    daysBetween(date, expiresOn) <= HALF_YEAR_DAYS && starts.every((one) => !one || one < date);
  const renewedOn = newIssuedOn !== null && isNew(newIssuedOn) ? newIssuedOn : today;
  const lastDayCourseIds = loggedFor(old, courses)
    .filter(({ completedOn }) => completedOn === renewedOn)
    .map(({ id }) => id);
  return { issuedOn, expiresOn, renewedOn, ceHoursRequired, lastDayCourseIds };
}

const cameBeforeEnd = ({ id, completedOn }: Counted, term: EarlierTerm) =>
  completedOn < term.renewedOn ||
  (completedOn === term.renewedOn && term.lastDayCourseIds.includes(id));

/**
 * Sorts a credential's courses by their dates, so one that is logged late still finds its term.
 * `uncounted` are from before their term's issue date.
 */
export function coursesByTerm<One extends Counted>(credential: Termed, courses: readonly One[]) {
  const present: One[] = [];
  const uncounted: One[] = [];
  const earlier = credential.earlierTerms.map((term) => ({ term, courses: [] as One[] }));
  for (const course of loggedFor(credential, courses)) {
    const past = earlier.find(({ term }) => cameBeforeEnd(course, term));
    const { issuedOn } = past?.term ?? credential;
    if (issuedOn !== null && course.completedOn < issuedOn) uncounted.push(course);
    else (past?.courses ?? present).push(course);
  }
  return { present, earlier, uncounted };
}

const toHundredths = (hours: number) => Math.round(hours * 100) / 100;

export const totalHours = (courses: readonly Pick<Course, 'hours'>[]) =>
  toHundredths(courses.reduce((sum, { hours }) => sum + hours, 0));

export type Progress = Pick<Credential, 'ceHoursRequired' | 'ceHoursLogged'>;

/** Null for a credential that needs none. */
export const hoursMissing = ({ ceHoursRequired, ceHoursLogged }: Progress) =>
  ceHoursRequired === null ? null : Math.max(0, toHundredths(ceHoursRequired - ceHoursLogged));
