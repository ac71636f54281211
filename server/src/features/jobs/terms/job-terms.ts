import { professionLabel } from '@hjs/domain/catalog/professions';
import { readTitle } from '@hjs/domain/catalog/read-title';
import { stateName } from '@hjs/domain/catalog/states';
import type { Job } from '@hjs/domain/schemas/job';
import { fieldTerm, namedTerm, placeTerm, titleTerm, wordsOf, type Facet } from './terms';

type Searchable = Pick<
  Job,
  'title' | 'facility' | 'city' | 'state' | 'profession' | 'specialty' | 'shifts' | 'jobType'
> &
  Partial<Pick<Job, 'unit' | 'description'>>;

const facetTerms = (facet: Facet, own: string[], named: string[]) => [
  ...own.map((id) => fieldTerm(facet, id)),
  ...named.filter((id) => !own.includes(id)).map((id) => namedTerm(facet, id)),
];

/** Raise it when `searchTermsOf` would give a stored job other terms: all are then written again. */
export const SEARCH_TERMS_VERSION = 1;

/** All that a search can find the job by, as the text of a `tsvector`. */
export function searchTermsOf(job: Searchable) {
  const heading = `${job.title}, ${job.unit ?? ''}`;
  const reader = readTitle(heading, job.state);
  const { professions, specialties, shifts } = reader.named();
  const titleWords = wordsOf(`${heading} ${professionLabel(job.profession)}`);
  // Someone who searches for "ICU" wants a "Cardiac ICU" too, but not an "ICU - Pediatric".
  const isForChildren = job.specialty === 'nicu' || job.specialty === 'picu';
  const otherSpecialties = [...specialties, ...titleWords.filter((word) => word === 'icu')].filter(
    (id) => !isForChildren || id !== 'icu',
  );

  const placeWords = wordsOf(`${job.facility ?? ''} ${job.city}`);
  const terms = new Set([
    ...facetTerms('role', [job.profession], professions),
    ...facetTerms('specialty', job.specialty ? [job.specialty] : [], otherSpecialties),
    ...facetTerms('shift', job.shifts, shifts),
    ...facetTerms('type', [job.jobType], reader.jobTypes()),
    ...titleWords.map(titleTerm),
    ...placeWords.map(placeTerm),
    ...titleWords,
    ...placeWords,
    ...wordsOf(`${job.state} ${stateName(job.state)} ${job.description ?? ''}`),
  ]);
  return [...terms].join(' ');
}
