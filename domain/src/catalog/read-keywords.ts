import {
  findJobTypes,
  findProfessions,
  findShifts,
  findSpecialties,
  type Term,
  type TermFinder,
} from './find-terms';
import type { Profession } from './professions';
import type { Specialty } from './specialties';
import { tokenize, type Token } from './tokenize';
import type { JobType, Shift } from './work';

export interface Keyword<Id> {
  id: Id;
  /** The words that were typed for it, in lower case. */
  text: string;
  /** The words only suggest the id ("trauma", "nurse", "PA"), so search for them as text too. */
  isHint: boolean;
}

interface Keywords {
  professions: Keyword<Profession>[];
  specialties: Keyword<Specialty>[];
  shifts: Keyword<Shift>[];
  jobTypes: Keyword<JobType>[];
  /** Every other word, in lower case and without accents. Several lists are alternatives. */
  words: string[][];
}

/** An entry of a list, as in "ICU/OR/ER" and "ICU, OR, ER", joins nothing. */
const LISTED_OR = /\/\s?or\b|\bor\s?[/,]/gi;

/**
 * "Or" joins the words on its two sides. It is the operating room at either end of the text, and
 * where it tells which kind of a role is meant: "travel OR nurse", "RN OR nights".
 */
function isConjunction(tokens: Token[], at: number) {
  if (tokens[at]?.word !== 'or' || at === 0 || at === tokens.length - 1) return false;
  if (/^(or|and)$/.test(tokens[at - 1]?.word ?? '')) return false;
  const [before, after] = [tokens.slice(0, at), tokens.slice(at + 1)];
  const touchesRole =
    findProfessions(before).at(-1)?.end === at || findProfessions(after)[0]?.start === 0;
  const finders: TermFinder<string>[] = [
    findProfessions,
    findSpecialties,
    findShifts,
    findJobTypes,
  ];
  return !touchesRole || finders.some((find) => find(before).length > 0 && find(after).length > 0);
}

/** What a search such as "travel l&d nights kaiser" asks for. Letter case does not matter. */
export function readKeywords(text: string): Keywords {
  const tokens = tokenize(text.replace(LISTED_OR, ', operating room,'));
  const words = tokens.map((token) => token.word);
  const isUsed = words.map((word) => word === 'or' || word === 'and');
  const keywords = <Id>(terms: Term<Id>[]): Keyword<Id>[] =>
    terms.map(({ id, start, end, isHint }) => {
      isUsed.fill(true, start, end);
      return { id, text: words.slice(start, end).join(' '), isHint };
    });
  const isJoint = (at: number) => isConjunction(tokens, at);
  const known = {
    professions: keywords(findProfessions(tokens)),
    specialties: keywords(
      findSpecialties(tokens).filter(({ start, end }) => end > start + 1 || !isJoint(start)),
    ),
    shifts: keywords(findShifts(tokens)),
    jobTypes: keywords(findJobTypes(tokens)),
  };

  const lists: string[][] = [[]];
  words.forEach((word, at) => {
    if (!isUsed[at]) lists.at(-1)?.push(word);
    else if (isJoint(at) && !isUsed[at - 1] && !isUsed[at + 1]) lists.push([]);
  });
  return { ...known, words: lists };
}
