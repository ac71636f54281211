import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DateOrder } from './read-date';
import { readJob } from './read-job';
import { rowReader } from './read-row';
import { RowProblem } from './row-problem';

const NOW = new Date('2027-01-10T09:00:00Z');
const SIXTH = new Date('2027-01-06T12:00:00Z');
const NO_PAY = { payMin: null, payMax: null, payUnit: null };

function read(given) {
  const cells = { title: 'RN', location: 'Reno, NV', ...given };
  const row = rowReader(NOW, new DateOrder())({ line: 2, damage: null, cells });
  if (row instanceof RowProblem) return row;
  return { ...readJob(row), warnings: row.warnings.map(({ cause }) => cause).join() };
}

const pay = (pay_min, pay_max = '', pay_unit = '') => ({ pay_min, pay_max, pay_unit });

it.each([
  [{ city: 'st louis', state: 'Missouri' }, 'St. Louis, MO'],
  [{ location: 'Albany, New York, USA' }, 'Albany, NY'],
  [{ location: '', zip: '2115' }, 'Boston, MA'],
  [{ location: 'US-TX-Austin' }, 'Austin, TX'],
  [{ location: 'NC - Winston-Salem' }, 'Winston-Salem, NC'],
  [{ location: 'USA, Oregon, Bend' }, 'Bend, OR'],
  [{ location: 'Wrenfield Hospital - Austin, TX' }, 'Austin, TX'],
  [{ location: 'Austin, TX - North Campus' }, 'Austin, TX'],
  [{ location: 'Austin, TX (Hybrid)' }, 'Austin, TX'],
  [{ location: 'Hybrid work in Austin, TX 78701' }, 'Austin, TX'],
  [{ location: 'Township of Hamilton, NJ' }, 'Hamilton, NJ'],
  [{ location: 'City of Industry, CA' }, 'City Of Industry, CA'],
  [{ location: 'Village of Oak Park, IL' }, 'Oak Park, IL'],
  [{ title: 'RN in Troy, New York', location: 'New York, NY' }, 'Troy, NY'],
  [{ title: 'RN in Sparks, Nevada' }, 'Reno, NV'],
])('places %j in %s', (cells, place) => {
  const { city, state, warnings } = read(cells);
  expect([`${city}, ${state}`, warnings]).toEqual([place, '']);
});

it.each([
  [
    { title: 'RN ICU', profession: 'LVN', specialty: 'OR' },
    { profession: 'lpn', specialty: 'operating_room' },
  ],
  [
    { title: 'MDS Coordinator', description: 'Requirements:\n* Current Nevada RN license' },
    { profession: 'rn' },
  ],
  [{ title: 'Travel RN', job_type: 'fulltime, contract' }, { jobType: 'travel' }],
  [{ title: 'RN PRN', job_type: 'fulltime' }, { jobType: 'per_diem' }],
  [{ title: 'RN Float Pool', job_type: 'fulltime' }, { jobType: 'staff' }],
  [{ job_type: 'temporary, fulltime' }, { jobType: 'contract' }],
  [pay('$1,850.00', '', 'Weekly'), { payMin: 1850, payMax: null, payUnit: 'week' }],
  [pay('45,50', '$52/hr'), { payMin: 45.5, payMax: 52, payUnit: 'hour' }],
  [pay('', '95k', 'annual'), { payMax: 95000, payUnit: 'year' }],
  [pay('$45 - $60 an hour'), { payMin: 45, payMax: 60, payUnit: 'hour' }],
  [pay('1.05E+05', '', 'year'), { payMin: 105_000 }],
  [{ title: '<b>RN</b>, ICU', status: 'Open.' }, { title: 'RN, ICU' }],
  [pay('DOE', '0', 'hour'), NO_PAY],
  [{ posted: '2027-01-10' }, { postedAt: NOW }],
  [{ posted: '2027-01-06T04:00:00-08:00' }, { postedAt: SIXTH }],
  [{ posted: '31/12/2026' }, { postedAt: new Date('2026-12-31T12:00:00Z') }],
])('reads %j', (cells, job) => {
  expect(read(cells)).toMatchObject({ ...job, warnings: '' });
});

it.each([
  [pay('7000', '', 'monthly'), NO_PAY, 'not by the hour'],
  [pay('45', '60', 'per visit'), NO_PAY, 'not by the hour'],
  [pay('45', '60', ''), NO_PAY, 'no unit'],
  [pay('48/hr', '99k/yr', ''), NO_PAY, 'two units'],
  [pay('48/hr', '', 'year'), NO_PAY, 'two units'],
  [pay('85000', '99000', 'hour'), NO_PAY, 'does not fit'],
  [pay('45', '', 'year'), NO_PAY, 'does not fit'],
  [pay('1.850', '', 'week'), NO_PAY, 'does not fit'],
  [pay('20', '180', 'hour'), NO_PAY, 'too wide'],
  [pay('60', '50', 'hour'), NO_PAY, 'above the maximum'],
  [pay('-40', '', 'hour'), NO_PAY, 'Unreadable pay'],
  [pay('#N/A', '45', 'hour'), { payMin: null, payMax: 45 }, 'Unreadable pay'],
  [{ location: 'Austin, TX; Round Rock, TX' }, { city: 'Austin' }, 'Several places'],
  [{ location: 'Bend, OR or Reno, NV' }, { city: 'Bend' }, 'Several places'],
  [{ location: 'Austin, TX, Round Rock, TX' }, { city: 'Austin' }, 'Several places'],
  [{ specialty: 'basket weaving' }, { specialty: null }, 'specialty cell'],
  [{ url: 'javascript:alert(1)' }, { url: null }, 'url cell'],
  [{ weeks: '3 months' }, { weeks: null }, 'weeks cell'],
  [{ hours_per_week: '400' }, { hoursPerWeek: null }, 'hours_per_week cell'],
  [{ status: 'Full time' }, { title: 'RN' }, 'status cell'],
  [{ expires: 'until filled' }, { expiresOn: null }, 'Unreadable expires'],
  [{ expires: '02.10.2027' }, { expiresOn: null }, 'unclear'],
])('loads %j with a warning', (cells, job, warning) => {
  expect(read(cells)).toMatchObject({ ...job, warnings: expect.stringContaining(warning) });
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
  [{ profession: 'Dietitian' }, 'Unknown profession'],
  [{ posted: '2026-02-30' }, 'Unreadable posted date'],
  [{ posted: '2027-01-11' }, 'Posted date is in the future'],
])('skips %j', (cells, cause) => {
  expect(read(cells).cause).toBe(cause);
});

it('reads any salary back from its US currency form', () => {
  const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
  fc.assert(
    fc.property(fc.integer({ min: 500_000, max: 500_000_000 }), (cents) => {
      expect(read(pay(dollars.format(cents / 100), '', 'year')).payMin).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});

it('answers any cell with a job or a reason', () => {
  const columns = 'title location zip shift pay_min posted expires url weeks certifications';
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...columns.split(' ')), fc.string()), (cells) => {
      const result = read(cells);
      expect(result.importHash ?? result.reason).toBeTypeOf('string');
    }),
    { seed: 1 },
  );
});
