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
      words: [['canada']],
    });
  });

  it('matches whole words only', () => {
    expect(specialties('nicu')).toEqual(['nicu']);
    expect(readKeywords('intern').professions).toEqual([]);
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

  it('reads "or" between other words as a choice', () => {
    expect(readKeywords('icu san jose or oakland').words).toEqual([['san', 'jose'], ['oakland']]);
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
