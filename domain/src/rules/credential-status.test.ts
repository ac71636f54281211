import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compactStatesFor } from '../catalog/compact';
import { formatExpiry, maskNumber } from '../format/credential';
import { addDays } from './calendar';
import { credentialStatus, mostUrgent } from './credential-status';
import { expiredLicenseFor, statesBackedBy } from './license-backing';

const TODAY = '2027-03-01';
const anyDate = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('2000-01-01', days));

test('on any date, 61 days left is valid, 60 to 0 expiring, and -1 expired', () => {
  fc.assert(
    fc.property(anyDate, (today) => {
      const statuses = [61, 60, 0, -1].map((days) => credentialStatus(addDays(today, days), today));
      expect(statuses).toEqual(['valid', 'expiring', 'expiring', 'expired']);
    }),
  );
});

test.each([
  [-1, 'Expired Feb 28, 2027'],
  [0, 'Expires today'],
  [1, 'Expires in 1 day'],
  [60, 'Expires in 60 days'],
  [61, 'Expires May 1, 2027'],
])('%i days left reads "%s"', (days, words) => {
  expect(formatExpiry(addDays(TODAY, days), TODAY)).toBe(words);
});

test('a mask shows the last four, and never a whole number', () => {
  expect(['', '7', '0042', '00042'].map(maskNumber)).toEqual(['', '••••', '••••', '••••0042']);
  fc.assert(fc.property(fc.stringMatching(/^[A-Z\d-]{1,20}$/), (n) => !maskNumber(n).includes(n)));
});

test('a lapsed license is most urgent, then the soonest to expire, then a lapsed card', () => {
  const held = (kind, days) => ({ kind, expiresOn: addDays(TODAY, days) });
  const order = [
    held('license', -90),
    held('certification', 0),
    held('license', 60),
    held('certification', -1),
    held('certification', -400),
  ];
  const valid = held('license', 61);
  order.forEach((first, index) => {
    expect(mostUrgent([valid, ...order.slice(index).reverse()], TODAY)).toBe(first);
  });
  expect(mostUrgent([valid], TODAY)).toBeUndefined();
});

const SINGLE = { multistateFrom: null, compactStates: [] };
const MULTI = { multistateFrom: 'TX' as const, compactStates: compactStatesFor('rn', 'TX') };
const license = (changes = {}) =>
  ({
    kind: 'license',
    name: 'RN license',
    issuer: '',
    state: 'TX',
    expiresOn: '2027-02-28',
    ...changes,
  }) as const;

test('certifications and DEA registrations back no state', () => {
  for (const changes of [
    { kind: 'certification' },
    { state: null },
    { name: 'DEA registration' },
    { name: 'D.E.A. number' },
    { name: 'Prescribing', issuer: 'Drug Enforcement Administration' },
  ]) {
    expect(statesBackedBy(license(changes), MULTI)).toEqual([]);
  }
  expect(statesBackedBy(license({ issuer: 'Board for the Deaf' }), SINGLE)).toEqual(['TX']);
});

test('an expired license warns for every state that rests on it', () => {
  const lapsed = license();
  const warning = (state, held, profile) => expiredLicenseFor(state, held, profile, TODAY);
  expect(warning('TX', [lapsed], SINGLE)).toBe(lapsed);
  expect(warning('FL', [lapsed], SINGLE)).toBeUndefined();
  expect(warning('FL', [lapsed], MULTI)).toBe(lapsed);
  expect(warning('CA', [lapsed], MULTI)).toBeUndefined();
  expect(warning('TX', [license({ expiresOn: TODAY })], MULTI)).toBeUndefined();
  expect(
    warning('FL', [lapsed, license({ state: 'FL', expiresOn: TODAY })], MULTI),
  ).toBeUndefined();
  // An NP's RN license does not make up for the lapsed one beside it.
  expect(warning('TX', [license({ expiresOn: TODAY }), lapsed], SINGLE)).toBe(lapsed);
});
