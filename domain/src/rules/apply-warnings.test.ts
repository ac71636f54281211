import { expect, test } from 'vitest';
import { compactStatesFor } from '../catalog/compact';
import { licenseWarnings } from './apply-warnings';

const TEXAN = {
  profession: 'rn',
  licenseStates: ['TX'],
  multistateFrom: 'TX',
  compactStates: compactStatesFor('rn', 'TX'),
} satisfies Parameters<typeof licenseWarnings>[1];

const warningsIn = (state: 'AZ' | 'CA', expiresOn: string, profession: 'rn' | 'lpn' = 'rn') =>
  licenseWarnings(
    { profession, licenseStateRequired: state },
    TEXAN,
    [{ kind: 'license', name: 'RN license', issuer: '', state: 'TX', expiresOn }],
    '2027-01-06',
  );

test('a state that a current license covers needs no warning', () => {
  expect(warningsIn('AZ', '2027-01-06')).toEqual([]);
});

test('an expired multistate license warns in every state that it backs', () => {
  expect(warningsIn('AZ', '2027-01-05')).toEqual([
    'Your RN license · TX expired Jan 5, 2027, and this job needs a license for Arizona.',
  ]);
});

test('a missing state or another role warns', () => {
  expect(warningsIn('CA', '2027-01-05')).toEqual([
    'Your profile lists no California RN license. You can still apply.',
  ]);
  expect(warningsIn('AZ', '2028-01-01', 'lpn')).toEqual([
    expect.stringContaining('different role'),
  ]);
});
