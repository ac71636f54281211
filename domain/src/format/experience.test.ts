import { expect, test } from 'vitest';
import { summarizeExperience } from './experience';

const summary = (...periods: [string, string | null][]) =>
  summarizeExperience(
    periods.map(([startDate, endDate]) => ({ startDate, endDate })),
    '2027-01-06',
  );

test('years leave out gaps, overlaps and the future', () => {
  expect(summary(['2021-01-06', null], ['2022-01-01', '2024-01-01'])).toBe('2 positions, 6 years');
  expect(summary(['2025-01-06', null], ['2010-01-01', '2011-01-01'])).toBe('2 positions, 3 years');
  expect(summary(['2026-06-01', '2030-01-01'])).toBe('1 position, under a year');
});
