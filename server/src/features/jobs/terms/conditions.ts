import { professionShortLabel } from '@hjs/domain/catalog/professions';
import type { Keyword } from '@hjs/domain/catalog/read-keywords';
import { specialtyLabel, type Specialty } from '@hjs/domain/catalog/specialties';
import { jobTypeLabel, shiftLabel } from '@hjs/domain/catalog/work';
import type { Point } from '@hjs/domain/rules/distance';
import {
  deniedTerm,
  fieldTerm,
  mentionTerm,
  namedTerm,
  nameTerm,
  pairTerms,
  placeTerm,
  titleTerm,
} from './terms';
import { TOPICS } from './topics';

export type Area = Point & { miles: number };

/** One way to meet a condition: with all of these terms, and within the area if there is one. */
export interface Option {
  /** The lower the better. A job's tiers are added up over the conditions of a search. */
  tier: number;
  terms: string[];
  area?: Area;
}

/** One thing that a search asks of a job. */
export interface Condition {
  anyOf: Option[];
  /** A job with any of these terms is out. */
  noneOf?: string[];
  /** A job that meets no option still comes, last, if its text has these words. */
  words?: string[];
}

export const option = (tier: number, ...terms: string[]): Option => ({ tier, terms });

/** The tier of a fact that only the description states. */
const DESCRIBED = 8;

/** Leaves every job in, and puts those with the term first. */
export const preferring = (term: string, otherTier = DESCRIBED): Condition => ({
  anyOf: [option(0, term), option(otherTier)],
});

export function wordsCondition(words: string[]): Condition {
  // "Advent Health" is AdventHealth.
  const spellings = words.length === 2 ? [words, [words.join('')]] : [words];
  const anyOf = spellings.flatMap((spelling) => [
    option(0, ...spelling.map(titleTerm)),
    option(1, ...spelling.map(placeTerm)),
    option(2, ...spelling),
  ]);
  return { anyOf, words };
}

export function topicCondition(id: string, words: string[]): Condition {
  const named = namedTerm('topic', id);
  const inTitle = [option(0, named, ...words), option(1, named), option(2, fieldTerm('level', id))];
  if (TOPICS[id]?.mention) return { anyOf: [...inTitle, option(DESCRIBED, mentionTerm(id))] };
  return { anyOf: [...inTitle, option(3, ...words)], words };
}

/** The kinds of a unit that someone who asks for it also wants. */
const KINDS_OF: Partial<Record<string, Specialty[]>> = {
  icu: ['cvicu'],
  operating_room: ['cvor'],
  pediatrics: ['picu'],
  surgery: ['operating_room', 'ambulatory_surgery'],
  outpatient: ['clinic'],
  primary_care: ['clinic'],
  womens_health: ['labor_delivery', 'postpartum'],
};

/**
 * A known name finds the jobs that have it, and not every text with its letters: "ICU" must not
 * find "Neonatal ICU". Titles with the very words that were typed come first.
 */
export function keywordCondition({ facet, id, isHint }: Keyword, words: string[]): Condition {
  const [field, named] = [fieldTerm(facet, id), namedTerm(facet, id)];
  if (facet === 'role') {
    // "RN", "nurse" and "nursing" are one to the reader of a title, and an LPN is a "nurse" too.
    const typed = id === 'rn' ? [[named], [titleTerm('nurse')]] : [[named, ...words]];
    const others = isHint && id === 'rn' ? [option(2, 'nurse')] : [];
    const inTitle = typed.map((terms) => option(0, field, ...terms));
    return { anyOf: [...inTitle, option(1, field), option(2, named), ...others] };
  }
  const kinds = (facet === 'specialty' && KINDS_OF[id]) || [];
  const mayNameFacility = facet === 'specialty' && words.join('').length > 4;
  // "Radiology" finds "Interventional Radiology", but a children's ICU is another trade.
  const mayBeInLongerName = facet === 'specialty' && id !== 'icu' && words.length > 0;
  return {
    anyOf: [
      option(0, named, ...words, ...pairTerms(words)),
      option(1, named, ...words.slice(0, 1)),
      option(2, named),
      option(2, field, ...words),
      option(3, field),
      ...kinds.flatMap((kind) =>
        [fieldTerm, namedTerm].map((term) => option(3, term(facet, kind))),
      ),
      ...(mayBeInLongerName ? [option(3, ...words.map(nameTerm), ...pairTerms(words))] : []),
      ...(mayNameFacility ? [option(4, ...words.map(placeTerm))] : []),
    ],
  };
}

/** "No nights": none that has them, and first the jobs that say so. */
export function keywordDenial({ facet, id }: Keyword): Condition {
  const ids = facet === 'shift' && id !== 'weekend' ? [id, 'rotating'] : [id];
  const { anyOf } = preferring(deniedTerm(id));
  return {
    // A job that states no shift may yet be at night.
    anyOf: [...anyOf, ...(id === 'night' ? [option(2, fieldTerm('shift', 'day'))] : [])],
    noneOf: ids.flatMap((one) => [fieldTerm(facet, one), namedTerm(facet, one)]),
  };
}

/** "No call", "not HCA". */
export const wordDenial = (word: string): Condition => ({
  ...preferring(deniedTerm(word)),
  noneOf: [placeTerm(word), titleTerm(word)],
});

export function keywordLabel(keyword: Keyword) {
  if (keyword.facet === 'specialty') return specialtyLabel(keyword.id);
  if (keyword.facet === 'shift') return shiftLabel(keyword.id);
  if (keyword.facet === 'type') return jobTypeLabel(keyword.id);
  return keyword.isHint && keyword.id === 'rn' ? 'Nurse' : professionShortLabel(keyword.id);
}
