import { expect, test } from 'vitest';
import { localDateTime, momentAt } from '../rules/calendar';
import { formatDate, formatMoment, formatMonth, formatWeekday } from './dates';

test('a calendar date reads the same everywhere', () => {
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
  expect(formatWeekday('2028-02-29')).toBe('Tue, Feb 29');
  expect(formatMonth('2026-12-31')).toBe('Dec 2026');
});

test.each(['2027-03-01T02:00:00Z', '2027-13-01', ''])('"%s" is not taken for a date', (text) => {
  expect(() => formatDate(text)).toThrow('Not a date');
});

test.each([
  ['2027-01-26T05:00:00.000Z', 'America/New_York', 'Jan 26, 2027, 12:00 AM'],
  ['2027-01-26T05:00:00.000Z', 'America/Los_Angeles', 'Jan 25, 2027, 9:00 PM'],
  ['2027-01-26T02:05:00.000Z', 'Pacific/Guam', 'Jan 26, 2027, 12:05 PM'],
  ['2027-03-14T10:30:00.000Z', 'America/Los_Angeles', 'Mar 14, 2027, 3:30 AM'],
  ['0002-07-09T14:30:00.000Z', 'UTC', 'Jul 9, 2, 2:30 PM'],
])('%s in %s is %s, and back', (moment, zone, shown) => {
  expect(formatMoment(moment, zone)).toBe(shown);
  expect(momentAt(localDateTime(new Date(moment), zone), zone).toISOString()).toBe(moment);
});
