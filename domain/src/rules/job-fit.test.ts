import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_REQUIREMENTS } from '../schemas/job';
import { addDays } from './calendar';
import { certificationFit } from './job-fit';

const TODAY = '2027-01-06';
const held = (name: string, days = 400) => ({ name, expiresOn: addDays(TODAY, days) });
const stateOf = (asked: string, wallet: ReturnType<typeof held>[], weeks: number | null = null) =>
  certificationFit(
    { requirements: { ...NO_REQUIREMENTS, required: [asked] }, weeks },
    wallet,
    TODAY,
  )[0]?.state;

test.each([
  ['BLS', 'CPR', 'held'],
  ['BLS', 'Basic Life Support', 'held'],
  ['BLS', 'b.l.s.', 'held'],
  ['ACLS', 'BLS/ACLS', 'held'],
  ['RRT', 'rrt', 'held'],
  ['Fetal monitoring', 'Fetal Monitoring', 'held'],
  ['ACLS', 'Pediatric Advanced Life Support', 'missing'],
  ['CEN', 'RN license', 'missing'],
])('%s against a wallet with "%s" is %s', (asked, name, state) => {
  expect(stateOf(asked, [held(name)])).toBe(state);
});

test.each([
  [-1, null, 'expired'],
  [0, null, 'expiring'],
  [60, null, 'expiring'],
  [61, null, 'held'],
  [60, 4, 'expiring'],
  [91, 13, 'expiring'],
  [92, 13, 'held'],
])('%i days left, for a job of %s weeks, is %s', (days, weeks, state) => {
  expect(stateOf('BLS', [held('BLS', days)], weeks)).toBe(state);
});

test('required ones come first, each with its need', () => {
  const requirements = {
    ...NO_REQUIREMENTS,
    preferred: ['CCRN'],
    later: ['NIHSS'],
    required: ['BLS'],
  };
  expect(certificationFit({ requirements, weeks: null }, [held('CPR')], TODAY)).toEqual([
    { name: 'BLS', need: 'required', state: 'held', credential: held('CPR') },
    { name: 'NIHSS', need: 'later', state: 'missing', credential: null },
    { name: 'CCRN', need: 'preferred', state: 'missing', credential: null },
  ]);
});

test('of several cards for one certification, the one that lasts longest decides', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -200, max: 200 }), { minLength: 1 }), (days) => {
      const cards = days.map((left, at) => held(at % 2 ? 'CPR' : 'BLS', left));
      expect(stateOf('BLS', cards)).toBe(stateOf('BLS', [held('BLS', Math.max(...days))]));
    }),
  );
});
