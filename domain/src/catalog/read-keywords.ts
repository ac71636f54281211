import {
  findJobTypes,
  findProfessions,
  findShifts,
  findSpecialties,
  type Term,
} from './find-terms';
import type { Profession } from './professions';
import type { Specialty } from './specialties';
import { tokenize } from './tokenize';
import type { JobType, Shift } from './work';

export interface Keyword<Id> {
  id: Id;
  /** The words that were typed for it, in lower case. */
  text: string;
  /** The words only suggest the id ("trauma", "nurse", "PA"), so search for them as text too. */
  isHint: boolean;
}

export interface Keywords {
  professions: Keyword<Profession>[];
  specialties: Keyword<Specialty>[];
  shifts: Keyword<Shift>[];
  jobTypes: Keyword<JobType>[];
  /** Every other word, in lower case and without accents. */
  words: string[];
}

/** What a search such as "travel l&d nights kaiser" asks for. Letter case does not matter. */
export function readKeywords(text: string): Keywords {
  const tokens = tokenize(text);
  const words = tokens.map((token) => token.word);
  const isUsed = words.map((word) => word === 'or' || word === 'and');
  const keywords = <Id>(terms: Term<Id>[]): Keyword<Id>[] =>
    terms.map(({ id, start, end, isHint }) => {
      isUsed.fill(true, start, end);
      return { id, text: words.slice(start, end).join(' '), isHint };
    });
  return {
    professions: keywords(findProfessions(tokens)),
    specialties: keywords(findSpecialties(tokens)),
    shifts: keywords(findShifts(tokens)),
    jobTypes: keywords(findJobTypes(tokens)),
    words: words.filter((_, at) => !isUsed[at]),
  };
}
