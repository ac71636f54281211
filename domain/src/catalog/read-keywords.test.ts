import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SPECIALTY_ALIASES } from './aliases/specialty-aliases';
import { readKeywords, tokenizeSearch } from './read-keywords';

const read = (text) => readKeywords(tokenizeSearch(text));
const specialties = (text) =>
  read(text).flatMap(({ facet, id }) => (facet === 'specialty' ? id : []));

describe('readKeywords', () => {
  it('finds what the catalogs know, and where it stands', () => {
    expect(read('Travel L&D RN no nights, Cañada')).toMatchObject([
      { facet: 'role', id: 'rn', start: 4, end: 5 },
      { facet: 'specialty', id: 'labor_delivery', start: 1, end: 4 },
      { facet: 'shift', id: 'night', start: 6, end: 7 },
      { facet: 'type', id: 'travel', start: 0, end: 1 },
    ]);
  });

  it('matches whole words only, and takes no hint for a specialty', () => {
    expect(specialties('nicu')).toEqual(['nicu']);
    expect(read('intern infusion')).toEqual([]);
  });

  it.each([
    ['or nurse', ['operating_room']],
    ['travel OR nurse', ['operating_room']],
    ['RN OR nights', ['operating_room']],
    ['ER or OR', ['emergency', 'operating_room']],
    ['ICU/OR/ER', ['icu', 'operating_room', 'emergency']],
    ['ICU, OR, ER', ['icu', 'operating_room', 'emergency']],
    ['ICU or ER', ['icu', 'emergency']],
    ['ICU nurse or ER nurse', ['icu', 'emergency']],
    ['ICU RN or ER', ['icu', 'emergency']],
    ['icu nights or er days', ['icu', 'emergency']],
    ['ICU or flight', ['icu']],
    ['RN nights or LPN days', []],
    ['kaiser or sutter', []],
  ])('tells the operating room from the word "or" in %s', (text, expected) => {
    expect(specialties(text)).toEqual(expected);
  });

  it('finds each specialty by every one of its names', () => {
    for (const [id, names] of Object.entries(SPECIALTY_ALIASES.names)) {
      for (const name of names.split(',').filter(Boolean)) {
        expect(specialties(name), name).toEqual([id]);
      }
    }
  });

  it('ignores letter case', () => {
    const word = fc.constantFrom('or', 'rn', 'icu', 'no', 'days', 'pa', '7p-7a', ',', 'mercy');
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const text = words.join(' ');
        expect(read(text.toUpperCase())).toEqual(read(text));
      }),
      { seed: 1 },
    );
  });
});
