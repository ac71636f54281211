import { expect, it } from 'vitest';
import { compactStatesFor } from './compact';

it('opens the compact states and Guam to a nurse from an issuing state', () => {
  const states = compactStatesFor('lpn', 'TX');
  expect(states).toHaveLength(41);
  expect(states).toEqual(expect.arrayContaining(['TX', 'FL', 'GU']));
  expect(states).not.toContain('CA');
});

it.each([
  ['rn', 'CA'],
  ['rn', 'GU'],
  ['rn', 'MA'],
  ['rn', null],
  ['nurse_practitioner', 'TX'],
])('opens nothing to %s from %s', (profession, state) => {
  expect(compactStatesFor(profession, state)).toEqual([]);
});
