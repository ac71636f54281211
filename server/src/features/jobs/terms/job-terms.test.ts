import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ICU_JOB } from '../../../testing/samples';
import { searchTextOf } from './job-terms';

it('gives no term that PostgreSQL would read as syntax', () => {
  const piece = fc.oneof(
    fc.constantFrom(...`:'\\&|!(), `, '7:00a-7:30p', '0700-1900', '3x12', 'MICU', 'L&D', '$72.10'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  const text = fc.array(piece).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(text, text, (title, facility) => {
      const { searchTerms } = searchTextOf({ ...ICU_JOB, shifts: [], title, facility });
      expect(searchTerms).toMatch(/^[\p{L}\d_ ]+$/u);
    }),
  );
});
