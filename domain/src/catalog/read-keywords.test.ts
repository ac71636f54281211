import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SPECIALTY_ALIASES } from './aliases/specialty-aliases';
import { readKeywords } from './read-keywords';

const specialties = (text) => readKeywords(text).specialties.map(({ id }) => id);

describe('readKeywords', () => {
  it('separates what the catalogs know from other words', () => {
    expect(readKeywords('Travel L&D RN nights, Cañada')).toEqual({
      professions: [{ id: 'rn', text: 'rn', isHint: false }],
      specialties: [{ id: 'labor_delivery', text: 'l and d', isHint: false }],
      shifts: [{ id: 'night', text: 'nights', isHint: false }],
      jobTypes: [{ id: 'travel', text: 'travel', isHint: false }],
      words: ['canada'],
    });
  });

  it('matches whole words only', () => {
    expect(specialties('nicu')).toEqual(['nicu']);
    expect(readKeywords('intern').professions).toEqual([]);
  });

  it('tells the operating room from the word "or"', () => {
    expect(specialties('or nurse')).toEqual(['operating_room']);
    expect(specialties('icu or er')).toEqual(['icu', 'emergency']);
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
        expect(readKeywords(text.toUpperCase())).toEqual(readKeywords(text));
      }),
      { seed: 1 },
    );
  });
});
