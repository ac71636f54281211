import { DAY_MS } from '@hjs/domain/rules/calendar';
import { meetsMinimumPay } from '@hjs/domain/rules/pay';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import type { Db } from '../../db/database';
import { option, preferring, type Condition } from '../jobs/terms/conditions';
import { readSearch } from '../jobs/terms/read-search';
import { fieldTerm, namedTerm } from '../jobs/terms/terms';
import type { IndexedJob, SearchIndex } from './search-index';
import type { Searcher } from './searchers';
import { correctSpelling } from './spelling';

interface Search {
  searcher: Searcher;
  query: SearchQuery;
  /** Only the searcher's role, unless the keyword names one. */
  myRole: boolean;
  now: Date;
}

/** Less than any step in how well a job fits the keyword. */
const OTHER_ROLE_TIER = 0.5;

/** A recruiter finds their own jobs, and a candidate all but those of the barred. */
function recruiterCondition({ id, role, barred }: Searcher): Condition {
  const termOf = (recruiterId: string) => fieldTerm('recruiter', recruiterId);
  return role === 'recruiter'
    ? { anyOf: [option(0, termOf(id))] }
    : { anyOf: [option(0)], noneOf: barred.map(termOf) };
}

function filterConditions({ searcher, query }: Search): Condition[] {
  const { lat, lng, radiusMiles: miles } = query;
  const lists = [
    query.jobType.map((id) => fieldTerm('type', id)),
    query.specialty.map((id) => fieldTerm('specialty', id)),
    query.shift.map((id) => fieldTerm('shift', id)),
    query.myStates ? searcher.states.map((state) => fieldTerm('license', state)) : [],
  ];
  const conditions: Condition[] = lists
    .filter((terms) => terms.length > 0)
    .map((terms) => ({ anyOf: terms.map((term) => option(0, term)) }));
  if (lat !== null && lng !== null && miles !== null) {
    conditions.push({ anyOf: [{ ...option(0), area: { lat, lng, miles } }] });
  }
  conditions.push(recruiterCondition(searcher));
  if (query.minPay !== null) conditions.push(preferring(fieldTerm('pay', query.payUnit)));
  return conditions;
}

/** The tests that no term can make, if the search has any. */
function jobTest({ query: { minPay, payUnit, postedWithinDays }, now }: Search) {
  if (minPay === null && postedWithinDays === null) return undefined;
  const since = postedWithinDays === null ? -Infinity : now.getTime() - postedWithinDays * DAY_MS;
  const minimums = minPay === null ? null : { [payUnit]: minPay };
  return (job: IndexedJob) =>
    job.postedMs >= since && (!minimums || meetsMinimumPay(job, minimums));
}

/** All that decides which jobs a search finds, for Discover and for digests alike. */
export async function planSearch(db: Db, index: SearchIndex, search: Search) {
  const { searcher, query } = search;
  const { keyword, lat, lng } = query;
  const { profession } = searcher;
  const position = lat === null || lng === null ? null : { lat, lng };
  const read = (text: string) =>
    readSearch(text, { profession, position: position ?? searcher.home });

  const typed = read(keyword);
  const correctedTo = /["“]/.test(keyword) ? null : await correctSpelling(db, index, typed);
  const reading = correctedTo === null ? typed : read(correctedTo);

  const namesRole = reading.parts.some(
    ({ keyword: named }) =>
      named?.facet === 'role' && !(named.isHint && named.id === 'rn' && profession === 'lpn'),
  );
  const role = search.myRole && !namesRole ? profession : null;
  const conditions = [...filterConditions(search), ...reading.conditions];
  if (role) {
    conditions.push({
      anyOf: [option(0, fieldTerm('role', role)), option(0, namedTerm('role', role))],
    });
  } else if (profession) {
    conditions.push(preferring(fieldTerm('role', profession), OTHER_ROLE_TIER));
  }
  const center = reading.parts.find((part) => part.center)?.center ?? position;
  return {
    ...{ reading, correctedTo, role, conditions },
    center: center && { lat: center.lat, lng: center.lng },
    accepts: jobTest(search),
    // A recruiter manages each of their openings.
    joinsLookAlikes: searcher.role !== 'recruiter',
    /** What a job's text must have where its heading does not: each list is a phrase. */
    phrases: conditions.flatMap(({ words }) => (words ? [words] : [])),
  };
}

export type Plan = Awaited<ReturnType<typeof planSearch>>;
