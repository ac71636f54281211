import type { AliasTable } from './aliases/alias-table';
import { PROFESSION_ALIASES } from './aliases/profession-aliases';
import { SPECIALTY_ALIASES } from './aliases/specialty-aliases';
import { JOB_TYPE_ALIASES, SHIFT_ALIASES } from './aliases/work-aliases';
import { professionLabel, type Profession } from './professions';
import { shiftFromHours } from './shift-hours';
import { specialtyLabel, type Specialty } from './specialties';
import { tokenize, type Token } from './tokenize';
import { jobTypeLabel, shiftLabel, type JobType, type Shift } from './work';

/** A catalog id found in the tokens from `start` up to, but not including, `end`. */
export interface Term<Id> {
  id: Id;
  start: number;
  end: number;
  /** The words suggest the id ("trauma", "nurse") but do not settle it. */
  isHint: boolean;
  /** The words are also a common word or a state, such as "OR" and "PA". */
  needsCapitals: boolean;
}

type Meaning<Id> = Omit<Term<Id>, 'start' | 'end'> | null;
export type TermFinder<Id> = (tokens: readonly Token[]) => Term<Id>[];

const NEGATIONS = ['no', 'non', 'not'];

const keyOf = (tokens: readonly Token[]) => tokens.map((token) => token.word).join(' ');

function compile<Id extends string>(table: AliasTable<Id>, label: (id: Id) => string) {
  const meanings = new Map<string, Meaning<Id>>();
  const add = (phrases: string, id: Id | null, isHint: boolean) => {
    for (const phrase of phrases.split(',')) {
      const needsCapitals = phrase === phrase.toUpperCase();
      meanings.set(keyOf(tokenize(phrase)), id && { id, isHint, needsCapitals });
    }
  };
  const ids = Object.keys(table.names) as Id[];
  for (const id of ids) add(`${id}, ${label(id)}`.toLowerCase(), id, false);
  for (const id of ids) add(table.names[id], id, false);
  for (const id of ids) add(table.hints[id] ?? '', id, true);
  add(table.falseFriends, null, false);
  const beginnings = new Set<string>();
  for (const key of meanings.keys()) {
    for (const { index } of key.matchAll(/ /g)) beginnings.add(key.slice(0, index));
  }
  return { meanings, beginnings };
}

/** Finds whole phrases, longest first, and returns them in the order of the text. */
export function termFinder<Id extends string>(
  table: AliasTable<Id>,
  label: (id: Id) => string,
): TermFinder<Id> {
  let compiled: ReturnType<typeof compile<Id>> | undefined;
  return (tokens) => {
    const { meanings, beginnings } = (compiled ??= compile(table, label));
    const candidates: { start: number; end: number; meaning: Meaning<Id> }[] = [];
    tokens.forEach((_, start) => {
      let key = '';
      for (let end = start + 1; !key || beginnings.has(key); end++) {
        const token = tokens[end - 1];
        if (!token || (key && token.startsClause)) break;
        key = key ? `${key} ${token.word}` : token.word;
        const meaning = meanings.get(key);
        if (meaning !== undefined) candidates.push({ start, end, meaning });
      }
    });

    if (candidates.length === 0) return [];

    const taken = tokens.map(() => false);
    const terms: Term<Id>[] = [];
    candidates.sort((a, b) => b.end - b.start - (a.end - a.start));
    for (const { start, end, meaning } of candidates) {
      if (taken.slice(start, end).includes(true)) continue;
      taken.fill(true, start, end);
      if (meaning) terms.push({ ...meaning, start, end });
    }
    return withoutNegated(
      terms.sort((a, b) => a.start - b.start),
      tokens,
    );
  };
}

/** "No nights or weekends" names neither shift. */
function withoutNegated<Id>(terms: Term<Id>[], tokens: readonly Token[]): Term<Id>[] {
  let negatedUpTo = -1;
  return terms.filter(({ start, end }) => {
    const before = tokens[start]?.startsClause ? '' : (tokens[start - 1]?.word ?? '');
    const continuesList =
      start === negatedUpTo
        ? before !== ''
        : start === negatedUpTo + 1 && /^(or|and)$/.test(before);
    if (!NEGATIONS.includes(before) && !continuesList) return true;
    negatedUpTo = end;
    return false;
  });
}

export const findProfessions: TermFinder<Profession> = termFinder(
  PROFESSION_ALIASES,
  professionLabel,
);
export const findJobTypes: TermFinder<JobType> = termFinder(JOB_TYPE_ALIASES, jobTypeLabel);
const findNamedShifts = termFinder(SHIFT_ALIASES, shiftLabel);
const findNamedSpecialties = termFinder(SPECIALTY_ALIASES, specialtyLabel);

export const findShifts: TermFinder<Shift> = (tokens) => [
  ...findNamedShifts(tokens),
  ...tokens.flatMap(({ word }, start) => {
    const id = shiftFromHours(word);
    return id ? [{ id, start, end: start + 1, isHint: false, needsCapitals: false }] : [];
  }),
];

export const findSpecialties: TermFinder<Specialty> = (tokens) => {
  const specialties = findNamedSpecialties(tokens);
  // Between two of a kind, as in "RN OR LPN" and "days or nights", "or" is only a word.
  const joinsTwo = (at: number) =>
    [specialties, findProfessions(tokens), findShifts(tokens), findJobTypes(tokens)].some(
      (terms) =>
        terms.some((left) => left.end === at) && terms.some((right) => right.start === at + 1),
    );
  return specialties.filter(({ start }) => tokens[start]?.word !== 'or' || !joinsTwo(start));
};
