import { findShifts, findSpecialties } from '@hjs/domain/catalog/find-terms';
import { professionLabel, professionShortLabel } from '@hjs/domain/catalog/professions';
import { readTitle } from '@hjs/domain/catalog/read-title';
import { stateName } from '@hjs/domain/catalog/states';
import { tokenize, type Token } from '@hjs/domain/catalog/tokenize';
import type { Job } from '@hjs/domain/schemas/job';
import { townKey } from '../../cities/town-key';
import {
  deniedTerm,
  fieldTerm,
  isSpelledOut,
  mentionTerm,
  namedTerm,
  nameTerm,
  pairTerms,
  placeTerm,
  proseOf,
  titleTerm,
  wordsOf,
} from './terms';
import { findTopics, topicsOffered, wordsDenied } from './topics';

type Searchable = Pick<
  Job,
  'title' | 'facility' | 'city' | 'state' | 'profession' | 'specialty' | 'shifts' | 'jobType'
> &
  Partial<Pick<Job, 'unit' | 'description' | 'level' | 'licenseStateRequired' | 'payUnit'>>;

/** Raise it when `searchTextOf` would give a stored job another result: all are then written again. */
export const SEARCH_TERMS_VERSION = 3;

function fieldTerms(job: Searchable) {
  return [
    fieldTerm('role', job.profession),
    fieldTerm('type', job.jobType),
    fieldTerm('state', job.state),
    fieldTerm('license', job.licenseStateRequired ?? job.state),
    fieldTerm('town', job.state + townKey(job.city)),
    ...job.shifts.map((shift) => fieldTerm('shift', shift)),
    ...(job.specialty ? [fieldTerm('specialty', job.specialty)] : []),
    ...(job.payUnit ? [fieldTerm('pay', job.payUnit)] : []),
    ...(job.level && job.level !== 'staff' ? [fieldTerm('level', job.level)] : []),
  ];
}

function namedTerms(job: Searchable, title: string, tokens: Token[]) {
  const reader = readTitle(title, job.state);
  const { professions, specialties, shifts } = reader.named();
  // Someone who searches for "ICU" wants a "Cardiac ICU" too, but not an "ICU - Pediatric".
  const isForChildren = job.specialty === 'nicu' || job.specialty === 'picu';
  const units = [...specialties, ...tokens.flatMap(({ word }) => (word === 'icu' ? word : []))];
  return [
    ...professions.map((id) => namedTerm('role', id)),
    ...units.flatMap((id) => (isForChildren && id === 'icu' ? [] : namedTerm('specialty', id))),
    ...shifts.map((id) => namedTerm('shift', id)),
    ...reader.jobTypes().map((id) => namedTerm('type', id)),
    ...findTopics(tokens).map(({ id }) => namedTerm('topic', id)),
  ];
}

/** The words that are no part of a specialty's or a shift's name. */
function ownWords(tokens: Token[]) {
  const names = [...findSpecialties(tokens), ...findShifts(tokens)].filter(({ isHint }) => !isHint);
  const own = tokens.filter((_, at) => !names.some(({ start, end }) => start <= at && at < end));
  return wordsOf(own.map(({ word }) => word).join(' '));
}

/**
 * All that a search can find the job by. `searchTerms` is the text of the job's short `tsvector`,
 * and `words` is its whole text, for `saveWords`.
 */
export function searchTextOf(job: Searchable) {
  const title = `${job.title}, ${job.unit ?? ''}`;
  const place = `${job.facility ?? ''} ${job.city}`;
  const role = `${professionLabel(job.profession)} ${professionShortLabel(job.profession)}`;
  const heading = [title, role, place, job.state, stateName(job.state)].join('\n');
  const words = proseOf(`${heading}\n${job.description ?? ''}`);
  const tokens = tokenize(title);
  const denied = wordsDenied(words);
  const own = ownWords(tokens).filter((word) => !denied.includes(word));
  const terms = new Set([
    ...fieldTerms(job),
    ...namedTerms(job, title, tokens),
    ...topicsOffered(words).map(mentionTerm),
    ...denied.map(deniedTerm),
    ...wordsOf(title).map((word) => (own.includes(word) ? titleTerm(word) : nameTerm(word))),
    // "MICU" is stored as "medical ICU", and a recruiter's list also finds it by its beginning.
    ...tokens.flatMap(({ word }) => (isSpelledOut(word) ? nameTerm(word) : [])),
    ...pairTerms(wordsOf(title)),
    ...wordsOf(place).map(placeTerm),
    ...wordsOf(heading),
  ]);
  return { searchTerms: [...terms].join(' '), words };
}
