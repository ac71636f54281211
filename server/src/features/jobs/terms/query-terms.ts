import {
  BROAD_SPECIALTIES,
  COMBINED_SPECIALTIES,
} from '@hjs/domain/catalog/aliases/specialty-aliases';
import { readKeywords, type Keyword } from '@hjs/domain/catalog/read-keywords';
import { readState } from '@hjs/domain/catalog/read-state';
import type { Specialty } from '@hjs/domain/catalog/specialties';
import { stateName } from '@hjs/domain/catalog/states';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import { findCity } from '../../cities/gazetteer';
import { fieldTerm, namedTerm, placeTerm, titleTerm, wordsOf, type Facet } from './terms';

function joined(operator: string, parts: string[]) {
  const present = [...new Set(parts)].filter(Boolean);
  return present.length > 1 ? `(${present.join(operator)})` : present.join('');
}
export const allOf = (parts: string[]) => joined(' & ', parts);
const anyOf = (parts: string[]) => joined(' | ', parts);

/**
 * A known name finds the jobs that have it, and not every text with its letters: "ICU" must not
 * find "Neonatal ICU". It may still be a facility's name, as "Baylor" is.
 */
function keywordTerms(facet: Facet, { id, text, isHint }: Keyword<string>) {
  const words = wordsOf(text);
  const mayNamePlace = facet !== 'role' && words.some((word) => word.length > 4);
  return anyOf([
    fieldTerm(facet, id),
    namedTerm(facet, id),
    mayNamePlace ? allOf(words.map(placeTerm)) : '',
    isHint ? allOf(words.map(titleTerm)) : '',
  ]);
}

/** Two of a kind are alternatives ("ICU ER"), unless one narrows the other ("peds oncology"). */
function facetTerms<Id extends string>(
  facet: Facet,
  keywords: Keyword<Id>[],
  narrows: (keyword: Keyword<Id>) => boolean = () => false,
) {
  const termsOf = (some: Keyword<Id>[]) => some.map((keyword) => keywordTerms(facet, keyword));
  return allOf([
    ...termsOf(keywords.filter(narrows)),
    anyOf(termsOf(keywords.filter((keyword) => !narrows(keyword)))),
  ]);
}

function specialtyTerms(keywords: Keyword<Specialty>[], offersChoice: boolean) {
  const isTyped = (wanted: Specialty) => keywords.some(({ id }) => id === wanted);
  const combined = COMBINED_SPECIALTIES.filter(([one, other]) => isTyped(one) && isTyped(other));
  return anyOf([
    facetTerms('specialty', keywords, ({ id }) => BROAD_SPECIALTIES.includes(id) && !offersChoice),
    ...combined.map(([, , id]) => fieldTerm('specialty', id)),
  ]);
}

/** "Part time" is filed under staff, as "full time" is, so only the words tell them apart. */
const isHours = ({ text }: Keyword<string>) => text.endsWith('time');

const LONGEST_TOWN_WORDS = 4;

/** After one of its towns, a last word such as "OR", "PA" or "MD" is the state. */
function withStateName(keyword: string) {
  const words = keyword.split(/[\s,]+/);
  const code = words.pop() ?? '';
  const state = code.length === 2 && readState(code);
  if (!state) return keyword;
  const followsTown = words
    .slice(-LONGEST_TOWN_WORDS)
    .some((_, at, last) => findCity({ city: last.slice(at).join(' '), state }));
  return followsTown ? keyword.slice(0, -code.length) + stateName(state) : keyword;
}

function readKeyword(keyword: string) {
  const { professions, specialties, shifts, jobTypes, words } = readKeywords(keyword);
  const typed = wordsOf(keyword);
  const offersChoice =
    typed.includes('or') && specialties.every(({ text }) => !text.split(' ').includes('or'));
  return allOf([
    facetTerms('role', professions, ({ isHint }) => isHint && !offersChoice),
    specialtyTerms(specialties, offersChoice),
    facetTerms('shift', shifts),
    facetTerms(
      'type',
      jobTypes.filter((type) => !isHours(type)),
    ),
    anyOf(words.map((list) => allOf(list.flatMap(wordsOf)))),
    ...jobTypes.filter(isHours).flatMap(({ text }) => wordsOf(text)),
    // The alias reader passes over other scripts.
    ...typed.filter((word) => !/^[a-z\d]/.test(word)),
  ]);
}

/** The keyword and the filters as the text of a `tsquery`; empty when they leave every job in. */
export function queryTermsOf({ keyword, jobType, specialty, shift }: SearchQuery) {
  const filter = (facet: Facet, ids: string[]) => anyOf(ids.map((id) => fieldTerm(facet, id)));
  return allOf([
    readKeyword(withStateName(keyword)),
    filter('type', jobType),
    filter('specialty', specialty),
    filter('shift', shift),
  ]);
}
