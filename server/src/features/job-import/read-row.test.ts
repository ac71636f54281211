import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rowReader } from './read-row';

const NOW = new Date('2027-01-10T09:00:00Z');
const SIXTH = new Date('2027-01-06T12:00:00Z');

const read = (cells) =>
  rowReader(NOW)(
    { line: 2, isTooWide: false, cells: { title: 'RN', location: 'Reno, NV', ...cells } },
    () => {},
  );

it.each([
  [
    { city: 'st louis', state: 'Missouri' },
    { city: 'St. Louis', state: 'MO' },
  ],
  [{ location: 'Albany, New York, USA' }, { city: 'Albany', state: 'NY' }],
  [
    { location: '', zip: '2115' },
    { city: 'Boston', state: 'MA' },
  ],
  [
    { title: 'RN ICU', profession: 'LVN', specialty: 'OR' },
    { profession: 'lpn', specialty: 'operating_room' },
  ],
  [{ specialty: 'wound care' }, { specialty: null, shifts: [], jobType: 'staff' }],
  [{ title: 'Travel RN', job_type: 'fulltime, contract' }, { jobType: 'travel' }],
  [{ title: 'RN PRN', job_type: 'fulltime' }, { jobType: 'per_diem' }],
  [{ title: 'RN Float Pool', job_type: 'fulltime' }, { jobType: 'staff' }],
  [{ job_type: 'temporary, fulltime' }, { jobType: 'contract' }],
  [
    { pay_min: '$1,850.00', pay_unit: 'Weekly' },
    { payMin: 1850, payMax: null, payUnit: 'week' },
  ],
  [
    { pay_min: '45,50', pay_max: '$52/hr' },
    { payMin: 45.5, payMax: 52, payUnit: 'hour' },
  ],
  [
    { pay_max: '95k', pay_unit: 'annual' },
    { payMax: 95000, payUnit: 'year' },
  ],
  [
    { pay_min: '7000', pay_unit: 'monthly' },
    { payMin: null, payUnit: null },
  ],
  [
    { pay_min: 'DOE', pay_max: '0', pay_unit: 'hour' },
    { payMin: null, payMax: null, payUnit: null },
  ],
  [{ posted: '2027-01-10' }, { postedAt: NOW }],
  [{ posted: '2027-01-06T04:00:00-08:00' }, { postedAt: SIXTH }],
])('reads %j', (cells, job) => {
  expect(read(cells)).toMatchObject(job);
});

it.each([
  '2027-01-06',
  '1/6/2027',
  '01/06/27',
  'Jan 6, 2027',
  'Wednesday, January 6, 2027',
  '6-Jan-27',
  '1/6/2027 2:30 PM',
  '46393',
])('reads the date %s', (posted) => {
  expect(read({ posted }).postedAt).toEqual(SIXTH);
});

it.each([
  [{ title: '' }, 'No title'],
  [{ title: 'RN'.repeat(101) }, 'The title is over 200 characters'],
  [{ facility: 'A\0' }, 'The facility has characters that cannot be saved'],
  [{ location: 'WA, US' }, 'No city and state'],
  [{ city: 'Toronto', state: 'ON' }, 'Unknown state'],
  [{ title: 'RN in Wichita, Kansas' }, 'The title names another place'],
  [{ profession: 'Dietitian' }, 'Unknown profession'],
  [{ pay_min: '-40', pay_unit: 'hour' }, 'Unreadable pay'],
  [{ pay_min: '1.850', pay_unit: 'week' }, 'Unreadable pay'],
  [{ pay_min: '99999999', pay_unit: 'year' }, 'Pay is too high'],
  [{ pay_min: '60', pay_max: '50', pay_unit: 'hour' }, 'Minimum pay is above the maximum'],
  [{ posted: '31/12/2026' }, 'Unreadable posted date'],
  [{ posted: '2026-02-30' }, 'Unreadable posted date'],
  [{ posted: '2027-01-11' }, 'Posted date is in the future'],
])('reports %j', (cells, cause) => {
  expect(read(cells).cause).toBe(cause);
});

it('reads any amount back from its US currency form', () => {
  const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000_000 }), (cents) => {
      expect(read({ pay_min: dollars.format(cents / 100), pay_unit: 'year' }).payMin).toBe(
        cents / 100,
      );
    }),
    { seed: 1 },
  );
});

it('answers any cell with a job or a reason', () => {
  const column = fc.constantFrom('title', 'location', 'zip', 'shift', 'pay_min', 'posted');
  fc.assert(
    fc.property(fc.dictionary(column, fc.string()), (cells) => {
      const result = read(cells);
      expect(result.importKey ?? result.reason).toBeTypeOf('string');
    }),
    { seed: 1 },
  );
});
