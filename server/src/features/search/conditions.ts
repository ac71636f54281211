import { boxAround, EARTH_RADIUS_MILES, type Point } from '@hjs/domain/rules/distance';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import type { Db } from '../../db/database';
import { allOf, queryTermsOf } from '../jobs/terms/query-terms';

/** PostgreSQL's sine may differ from JavaScript's in the last digit, and the edge is inside. */
const ROUNDING_MILES = 1e-9;

// The box can use an index. The rest is `milesBetween`, to which a test holds it.
const WITHIN = `
  lat between :south and :north and lng between :west and :east
  and 2 * ${EARTH_RADIUS_MILES} * asin(least(1, sqrt(
    sin(radians(lat - :lat) / 2) ^ 2
    + cos(radians(lat)) * cos(radians(:lat)) * sin(radians(lng - :lng) / 2) ^ 2
  ))) <= :miles`;

/** PostgreSQL refuses a square too small to hold, where JavaScript rounds it to zero. */
const roundTinyToZero = (degrees: number) => (Math.abs(degrees) < 1e-30 ? 0 : degrees);

export const within = (db: Db, { lat, lng }: Point, miles: number) =>
  db.raw(WITHIN, {
    ...boxAround({ lat, lng }, miles),
    lat: roundTinyToZero(lat),
    lng: roundTinyToZero(lng),
    miles: miles + ROUNDING_MILES,
  });

/**
 * What the query asks of a row with `search_terms`, `lat` and `lng`. `hint` is a term that the
 * caller's own condition implies, which lets the term index leave out more.
 */
export function matching(db: Db, query: SearchQuery, hint = '') {
  const { lat, lng, radiusMiles } = query;
  const terms = queryTermsOf(query);
  return db.raw('(? and ?)', [
    lat === null || lng === null || radiusMiles === null || within(db, { lat, lng }, radiusMiles),
    terms === '' || db.raw('search_terms @@ ?::tsquery', [allOf([terms, hint])]),
  ]);
}
