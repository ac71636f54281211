import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  daysBetween,
  isTimeZone,
  latestDateAtHour,
  localDate,
  localMoment,
} from './calendar';

const LOS_ANGELES = 'America/Los_Angeles';
const zones = fc.constantFrom(LOS_ANGELES, 'America/St_Johns', 'Pacific/Honolulu', 'Pacific/Guam');

test.each([
  ['2027-03-13', 6, LOS_ANGELES, '2027-03-13T14:00:00.000Z'],
  ['2027-03-14', 6, LOS_ANGELES, '2027-03-14T13:00:00.000Z'],
  ['2027-03-14', 2, LOS_ANGELES, '2027-03-14T10:00:00.000Z'],
  ['2027-11-07', 1, LOS_ANGELES, '2027-11-07T08:00:00.000Z'],
  ['2027-11-07', 6, LOS_ANGELES, '2027-11-07T14:00:00.000Z'],
  ['2027-01-06', 0, 'Pacific/Guam', '2027-01-05T14:00:00.000Z'],
])('%s at %i:00 in %s is %s', (date, hour, zone, moment) => {
  expect(localMoment(date, hour, zone).toISOString()).toBe(moment);
});

test('an hour belongs to its date, and a moment earlier it has not come', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(23), zones, (offset, hour, zone) => {
      const date = addDays('2026-01-01', offset);
      const moment = localMoment(date, hour, zone);
      expect(daysBetween('2026-01-01', date)).toBe(offset);
      expect(localDate(moment, zone)).toBe(date);
      expect(latestDateAtHour(moment, hour, zone)).toBe(date);
      expect(latestDateAtHour(new Date(+moment - 1), hour, zone)).toBe(addDays(date, -1));
    }),
  );
});

test('only named zones are time zones', () => {
  expect(['Pacific/Guam', 'UTC', 'Mars/Olympus', '+05:00', ''].filter(isTimeZone)).toEqual([
    'Pacific/Guam',
    'UTC',
  ]);
});
