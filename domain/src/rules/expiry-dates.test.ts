import fc from 'fast-check';
import { expect, test } from 'vitest';
import { KNOWN_CREDENTIALS } from '../catalog/credentials';
import { calendarDate } from '../schemas/fields';
import { addDays } from './calendar';
import { readMonthAndYear, suggestRenewal, writeMonthAndYear } from './expiry-dates';

const anyDate = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('2000-01-01', days));

test.each([
  ['03/2027', '2027-03-31'],
  [' 2/28 ', '2028-02-29'],
  ['022027', '2027-02-28'],
  ['12-2027', '2027-12-31'],
  ['1127', '2027-11-30'],
  ['13/2027', null],
  ['00/2027', null],
  ['03/20', null],
  ['03/202', null],
  ['2027', null],
  ['03/15/2027', null],
])('the month and year "%s" are %s', (text, date) => {
  expect(readMonthAndYear(text)).toBe(date);
});

test('a month and year always mean the last day of that month', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const last = readMonthAndYear(writeMonthAndYear(date))!;
      expect([last.slice(0, 7), addDays(last, 1).slice(8)]).toEqual([date.slice(0, 7), '01']);
    }),
  );
});

test.each([
  ['ACLS', null, '2027-02-28', '2029-01-31'],
  ['CCRN', null, '2027-02-28', '2030-02-28'],
  ['pa-c', null, '2026-12-31', '2028-12-31'],
  ['R.T.', null, '2027-02-28', '2028-02-29'],
  ['RN license', null, '2027-02-10', '2029-02-10'],
  ['RN license', '2024-02-11', '2027-02-10', '2030-02-10'],
  ['RN license', '2011-06-01', '2022-08-31', '2028-08-31'],
])('renewing %s (%s to %s) suggests %s', (name, issuedOn, expiresOn, next) => {
  expect(suggestRenewal({ name, issuedOn, expiresOn, earlierTerms: [] }, '2027-01-06')).toBe(next);
});

test('a suggestion is a real date, after today and after the old one', () => {
  const name = fc.constantFrom('Other', ...KNOWN_CREDENTIALS.map((known) => known.name));
  const held = fc.record({ name, issuedOn: fc.option(anyDate), expiresOn: anyDate });
  fc.assert(
    fc.property(held, anyDate, (credential, today) => {
      const next = calendarDate.parse(suggestRenewal({ ...credential, earlierTerms: [] }, today));
      return next > today && next > credential.expiresOn;
    }),
  );
});
