import { STATES } from '@hjs/domain/catalog/states';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCity, nearestCity, searchCities } from './gazetteer';

const suggestions = (q) => searchCities(q).map(({ name, state }) => `${name}, ${state}`);

describe('searchCities', () => {
  it('offers namesakes apart, largest first', () => {
    expect(suggestions('Portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  });

  it.each([
    ['NYC', 'New York, NY'],
    ['LA', 'Los Angeles, CA'],
    ['S.F.', 'San Francisco, CA'],
    ['DC', 'Washington, DC'],
    ['Philly', 'Philadelphia, PA'],
    ['portland, me', 'Portland, ME'],
    ['Portland Maine', 'Portland, ME'],
    ['portland, mai', 'Portland, ME'],
    ['Portland, OR 97201, USA', 'Portland, OR'],
    ['94607', 'Oakland, CA'],
    ['02115-1234', 'Boston, MA'],
    ['oakl', 'Oakland, CA'],
    ['new york', 'New York, NY'],
    ['New York City', 'New York, NY'],
    ['washington dc', 'Washington, DC'],
    ['st lo', 'St. Louis, MO'],
    ['saint lo', 'St. Louis, MO'],
    ['sto', 'Stockton, CA'],
    ['ft worth', 'Fort Worth, TX'],
    ['santa ma', 'Santa Maria, CA'],
    ['bayamon', 'Bayamón, PR'],
  ])('puts the right town first for "%s"', (q, first) => {
    expect(suggestions(q)[0]).toBe(first);
  });

  it.each(['', ' , ', '00000', 'zzzzqq', 'Portland, Narnia'])('finds nothing for "%s"', (q) => {
    expect(searchCities(q)).toEqual([]);
  });

  it('gives at most ten different towns for any text', () => {
    fc.assert(
      fc.property(fc.string(), (q) => {
        const found = suggestions(q);
        expect(found.length).toBeLessThanOrEqual(10);
        expect(new Set(found).size).toBe(found.length);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('knows a town in every state and territory', () => {
    const hasTown = (state) => [...'sapdl'].some((a) => searchCities(`${a}, ${state}`).length > 0);
    expect(STATES.filter((state) => !hasTown(state))).toEqual([]);
  });
});

describe('findCity', () => {
  it.each([
    ['SAINT PAUL', 'St. Paul', 'MN'],
    ['Mt Vernon', 'Mount Vernon', 'WA'],
    ['MC ALLEN', 'McAllen', 'TX'],
    ['Coeur d Alene', "Coeur d'Alene", 'ID'],
    ['Canon City', 'Cañon City', 'CO'],
    ['The Bronx', 'Bronx', 'NY'],
  ])('reads %s as %s', (one, other, state) => {
    expect(findCity({ city: one, state })).not.toBeNull();
    expect(findCity({ city: one, state })).toEqual(findCity({ city: other, state }));
  });

  it('takes the namesake that has the post office', () => {
    expect(findCity({ city: 'Mountain View', state: 'CA' }).lat).toBeCloseTo(37.39, 1);
    expect(findCity({ city: 'Brentwood', state: 'CA' }).lat).toBeCloseTo(37.93, 1);
  });

  it('uses a ZIP code only within the stated state', () => {
    expect(findCity({ city: 'Nowhere Much', state: 'CA', zip: '94607' }).name).toBe('Oakland');
    expect(findCity({ city: 'Nowhere Much', state: 'NV', zip: '94607' })).toBeNull();
    expect(findCity({ city: 'Fresno', state: 'CA', zip: '94607' }).name).toBe('Fresno');
  });
});

describe('nearestCity', () => {
  it('names the town at a position, and none abroad', () => {
    expect(nearestCity({ lat: 37.8, lng: -122.27 })).toMatchObject({ name: 'Oakland' });
    expect(nearestCity({ lat: 40.77, lng: -73.95 })).toMatchObject({ name: 'New York' });
    expect(nearestCity({ lat: 51.9, lng: -176.6 })).toMatchObject({ name: 'Adak' });
    expect(nearestCity({ lat: 51.5, lng: -0.1 })).toBeNull();
  });
});
