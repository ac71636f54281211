import { milesBetween } from '@hjs/domain/rules/distance';
import { newestFirst } from '@hjs/domain/rules/matches';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Ranking } from './rank';
import { SearchIndex } from './search-index';

const term = fc.constantFrom('a', 'b', 'c', 'd');
const point = fc.record({
  lat: fc.integer({ min: 79, max: 83 }).map((half) => half / 2),
  lng: fc.integer({ min: -76, max: -74 }),
});
const write = fc.record({
  id: fc.nat(1500).map(String),
  status: fc.constantFrom('open', 'open', 'open', 'closed'),
  postedMs: fc.nat(20),
  lookAlikeKey: fc.nat(300).map(String),
  terms: fc.uniqueArray(term, { minLength: 1 }),
  point,
});
const option = fc.record(
  {
    tier: fc.nat(6).map((half) => half / 2),
    terms: fc.array(term, { maxLength: 2 }),
    area: fc.tuple(point, fc.nat(120)).map(([center, miles]) => ({ ...center, miles })),
  },
  { requiredKeys: ['tier', 'terms'] },
);
const condition = fc.record({
  anyOf: fc.array(option, { minLength: 1, maxLength: 4 }),
  noneOf: fc.array(term, { maxLength: 1 }),
});

/** Infinity for a job that fails a condition. */
function rankOf(job, conditions) {
  const has = (one) => job.terms.includes(one);
  const tiers = conditions.map(({ anyOf, noneOf }) => {
    const met = anyOf.filter(
      ({ terms, area }) =>
        terms.every(has) && (!area || milesBetween(area, job.point) <= area.miles),
    );
    return noneOf.some(has) ? Infinity : Math.min(...met.map(({ tier }) => tier));
  });
  return 2 * tiers.reduce((sum, tier) => sum + tier, 0);
}

it('finds, orders and counts as a scan of the jobs does, through edits and closings', () => {
  const rounds = fc.array(fc.array(write, { maxLength: 1200, size: 'max' }), { maxLength: 3 });
  fc.assert(
    fc.property(rounds, fc.array(condition, { maxLength: 3 }), (writes, conditions) => {
      const [index, jobs] = [new SearchIndex(), new Map()];
      let stamp = 0;
      for (const round of writes) {
        for (const job of round) {
          jobs.set(job.id, job);
          const row = { ...job, ...job.point, recruiterId: 'r', terms: job.terms.join(' ') };
          index.replace(row, ++stamp);
        }
        const expected = [...jobs.values()]
          .map((job) => ({ job, rank: rankOf(job, conditions) }))
          .filter(({ job, rank }) => job.status === 'open' && rank < Infinity)
          .sort((one, other) => one.rank - other.rank || newestFirst(one.job, other.job));

        const ranking = new Ranking(index, { conditions, phrases: [], joinsLookAlikes: true });
        const listed = (hits) => hits.map(({ job, rank }) => `${rank} ${job.id}`).join();
        expect(listed([...ranking.hits()])).toBe(listed(expected));
        expect(ranking.count(Infinity)).toBe(
          new Set(expected.map(({ job }) => job.lookAlikeKey)).size,
        );
      }
    }),
    { numRuns: 40 },
  );
});
