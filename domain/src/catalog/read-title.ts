import { NOT_THE_ROLE, PROFESSION_ALIASES, SUPPORT_WORK } from './aliases/profession-aliases';
import {
  BROAD_SPECIALTIES,
  COMBINED_SPECIALTIES,
  NEAREST_SPECIALTY,
} from './aliases/specialty-aliases';
import {
  findJobTypes,
  findProfessions,
  findShifts,
  findSpecialties,
  termFinder,
  type Term,
} from './find-terms';
import type { Profession } from './professions';
import { shiftFromHours } from './shift-hours';
import { specialtiesFor, type Specialty } from './specialties';
import { tokenize, type Token } from './tokenize';
import type { JobType, Shift } from './work';

/** Each reader gives the one id that a text states, or null: it never guesses. */
export interface JobText {
  profession(): Profession | null;
  /** With `outright`, words that only suggest a specialty ("trauma", "infusion") give none. */
  specialty(profession: Profession, options?: { outright: boolean }): Specialty | null;
  shift(): Shift | null;
  shifts(): Shift[];
  jobTypes(): JobType[];
  /** The job is for a student or an extern, whatever license its text goes on to name. */
  isForTrainee(): boolean;
  /** Every id that the text names outright, such as both units in "RN, Med-Surg/Tele". */
  named(): { professions: Profession[]; specialties: Specialty[]; shifts: Shift[] };
}

const findOtherWork = termFinder(
  {
    names: { not_the_role: NOT_THE_ROLE, support_work: SUPPORT_WORK },
    hints: {},
    falseFriends: 'student health, student loan',
  },
  () => '',
);

const HINT_ORDER = Object.keys(PROFESSION_ALIASES.hints);

function chooseProfession(terms: Term<Profession>[], tokens: Token[]): Profession | null {
  const otherWork = findOtherWork(tokens).map((term) => term.id);
  if (otherWork.includes('not_the_role')) return null;
  const firstNamed = terms.find((term) => !term.isHint);
  if (firstNamed) return firstNamed.id;
  if (otherWork.length > 0) return null;
  return (
    terms.map((t) => t.id).sort((a, b) => HINT_ORDER.indexOf(a) - HINT_ORDER.indexOf(b))[0] ?? null
  );
}

function chooseSpecialty(terms: Term<Specialty>[], profession: Profession): Specialty | null {
  const offered = specialtiesFor(profession);
  const own = (id: Specialty) =>
    [id, NEAREST_SPECIALTY[id]].find((candidate) => candidate && offered.includes(candidate));
  const named = terms.filter((term) => !term.isHint).map((term) => term.id);
  const ids = named.flatMap((id) => own(id) ?? []);
  const narrow = ids.filter((id) => !BROAD_SPECIALTIES.includes(id));
  const combined = COMBINED_SPECIALTIES.find(
    ([one, other]) => ids.includes(one) && ids.includes(other),
  );
  const best =
    (combined && own(combined[2])) ?? narrow[0] ?? BROAD_SPECIALTIES.find((id) => ids.includes(id));
  if (best) return best;
  // Beside a specialty that the role lacks, a hint means something else: "Ortho Trauma RN".
  const hinted = onlyOne(
    terms.map((term) => term.id).filter((id) => own(id) || named.includes(id)),
  );
  return (hinted && own(hinted)) ?? null;
}

/** "7 AM" is a time of day, and not the AM shift. */
const isClockTime = ({ start }: Term<Shift>, tokens: Token[]) =>
  /^[ap]m$/.test(tokens[start]?.word ?? '') && /^\d+$/.test(tokens[start - 1]?.word ?? '');

function chooseShifts(terms: Term<Shift>[], tokens: Token[]): Shift[] {
  // "2nd" is a shift alone or in "1st, 2nd or 3rd shift", and elsewhere it is usually a floor.
  const stated = terms
    .filter((term) => !isClockTime(term, tokens))
    .reduceRight<Term<Shift>[]>((later, term) => {
      const isListed = [term.end, term.end + 1].includes(later[0]?.start ?? -1);
      return !term.isHint || tokens.length === 1 || isListed ? [term, ...later] : later;
    }, []);
  const ids = stated.map((term) => term.id);
  const weekend = ids.filter((id) => id === 'weekend');
  if (ids.includes('rotating')) return [...new Set([...weekend, 'rotating' as const])];
  // Hours are more exact than a name beside them: "Nights 1p-1a" starts in the afternoon.
  const byHours = stated.filter(({ start }) => shiftFromHours(tokens[start]?.word ?? ''));
  const named = new Set(
    stated
      .filter((term) => !byHours.includes(term) && term.id !== 'weekend')
      .map((term) => term.id),
  );
  const times = byHours.length >= named.size ? byHours.map((term) => term.id) : ids;
  return [...new Set([...times.filter((id) => id !== 'weekend'), ...weekend])];
}

function onlyOne<Id>(ids: Id[]): Id | null {
  return new Set(ids).size === 1 ? (ids[0] ?? null) : null;
}

function reader(tokens: Token[], counts: (term: Term<unknown>) => boolean): JobText {
  const named = <Id>(terms: Term<Id>[]) =>
    terms.filter((term) => !term.isHint && counts(term)).map((term) => term.id);
  return {
    profession: () => chooseProfession(findProfessions(tokens).filter(counts), tokens),
    specialty: (profession, options) =>
      chooseSpecialty(
        findSpecialties(tokens).filter(
          (term) => counts(term) && !(options?.outright && term.isHint),
        ),
        profession,
      ),
    shift: () => onlyOne(chooseShifts(findShifts(tokens).filter(counts), tokens)),
    shifts: () => chooseShifts(findShifts(tokens).filter(counts), tokens),
    isForTrainee: () => findOtherWork(tokens).some((term) => term.id === 'not_the_role'),
    jobTypes: () => findJobTypes(tokens).map((term) => term.id),
    named: () => ({
      professions: named(findProfessions(tokens)),
      specialties: named(findSpecialties(tokens)),
      shifts: named(findShifts(tokens)),
    }),
  };
}

/** Reads a cell that holds one kind of value, where "or" can only be the operating room. */
export const readField = (text: string): JobText => reader(tokenize(text), () => true);

/** Reads a job title. `state` is the job's own, which a title may mention: "RN - Bend, OR". */
export function readTitle(title: string, state?: string): JobText {
  const tokens = tokenize(title);
  return reader(tokens, ({ start, end, needsCapitals }) => {
    const token = tokens[start];
    // In a title, "General" is part of a hospital's or a unit's name.
    if (token?.word === 'general' && end === start + 1) return false;
    if (!needsCapitals || !token) return true;
    const before = tokens.slice(0, start);
    // "Bend, OR" is a place, but "RN, OR" is not.
    const followsRole = findProfessions(before).some((term) => term.end === start);
    const isOwnState = token.word === state?.toLowerCase() && start > 0 && !followsRole;
    return token.isCapitals && !isOwnState;
  });
}
