import { expect, test } from 'vitest';
import { KNOWN_CREDENTIALS } from './credentials';
import { knownCredential, suggestCredentials, termHint } from './find-credentials';

const names = (role, typed) => suggestCredentials(role, typed).map(({ name }) => name);

test("before typing, the role's usual credentials are offered, its license first", () => {
  expect(names('rn', '').slice(0, 4)).toEqual(['RN license', 'BLS', 'ACLS', 'PALS']);
  expect(names('pharmacy_tech', ' ')).toEqual(['Pharmacy tech license', 'BLS', 'CPhT']);
});

test("typing finds names, full names and issuers, with the role's own first", () => {
  expect(names('rn', 'cc').slice(0, 3)).toEqual(['CCRN', 'CNOR', 'CCC-SLP']);
  expect(names('speech_therapist', 'cc')[0]).toBe('CCC-SLP');
  expect(names('rn', 'cpr')).toEqual(['BLS']);
  expect(names('rn', 'life sup')).toEqual(['BLS', 'ACLS', 'PALS']);
  expect(names('rn', 'Wound care (')).toEqual([]);
});

test('every entry is found by its name alone, and has a hint', () => {
  for (const known of KNOWN_CREDENTIALS) {
    expect(knownCredential(known.name.toLowerCase())).toBe(known);
    expect(termHint(known)).toMatch(/lasts \d/);
  }
  expect(termHint(knownCredential('PAC')!)).toBe('Usually lasts 2 years, to December 31.');
});
