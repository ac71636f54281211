import { PAY_UNITS, type PayUnit } from '../catalog/work';
import type { MatchSort } from '../schemas/feed';
import type { Listing, Ranked } from './matches';
import { topPay } from './pay';

const unitOf = (job: Listing) => (topPay(job) === null ? null : job.payUnit);

/** The units in which these matches are paid, the commonest first. */
export const payUnitsOf = (matches: readonly Ranked[]) =>
  PAY_UNITS.map((unit) => ({
    unit,
    count: matches.filter(({ job }) => unitOf(job) === unit).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((one, other) => other.count - one.count)
    .map(({ unit }) => unit);

/**
 * Sorts matches that are in their own order, which then settles ties. Pay is never converted: it
 * goes by top pay within each of `units` in turn, and jobs that state none come last.
 */
export function sortMatches(matches: Ranked[], sort: MatchSort, units: readonly PayUnit[]) {
  if (sort === 'score') return matches;
  if (sort === 'newest') return matches.sort((one, other) => other.job.postedMs - one.job.postedMs);
  return [...units, null].flatMap((unit) =>
    matches
      .filter(({ job }) => unitOf(job) === unit)
      .sort((one, other) => (topPay(other.job) ?? 0) - (topPay(one.job) ?? 0)),
  );
}
