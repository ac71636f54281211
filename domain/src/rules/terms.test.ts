import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './calendar';
import { suggestRenewal } from './expiry-dates';
import { coursesByTerm, endTerm, hoursMissing, looksLikeRenewal, totalHours } from './terms';

const LICENSE = {
  ...{ id: 'rn', name: 'RN license', issuedOn: null, expiresOn: '2027-02-10' },
  ...{ ceHoursRequired: 30, earlierTerms: [] },
};
const course = (id, completedOn, hours = 1) => ({ id, completedOn, hours, credentialIds: ['rn'] });
const renew = (old, changes, today, courses = []) => {
  const next = { ...old, ...changes };
  const earlierTerms = [...old.earlierTerms, endTerm(old, next.issuedOn, courses, today)];
  return { ...next, earlierTerms };
};
const ids = (courses) => courses.map(({ id }) => id);

test.each([
  ['2027-02-10', '2029-02-10', true],
  ['2026-11-30', '2027-11-30', true],
  ['2027-02-10', '2027-02-28', false],
  ['2028-02-10', '2029-02-10', false],
  ['2024-02-10', '2026-02-10', false],
])('moving %s to %s looks like a renewal: %s', (old, next, expected) => {
  expect(looksLikeRenewal(old, next, '2027-01-06')).toBe(expected);
});

test('on the day of a renewal, a course belongs to the term in which it was logged', () => {
  const [before, after] = [course('before', '2027-01-06'), course('after', '2027-01-06')];
  const renewed = renew(LICENSE, { expiresOn: '2029-02-10' }, '2027-01-06', [before]);
  const { present, earlier } = coursesByTerm(renewed, [before, after]);
  expect([ids(earlier[0].courses), ids(present)]).toEqual([['before'], ['after']]);
});

test.each([
  ['2027-02-01', ['march']],
  [null, []],
  ['2015-06-01', []],
])(
  'a renewal that is saved late with the issue date %s leaves %j to the new term',
  (issuedOn, left) => {
    const courses = [course('january', '2027-01-15'), course('march', '2027-03-15')];
    const renewed = renew(LICENSE, { expiresOn: '2029-02-10', issuedOn }, '2027-04-01', courses);
    expect(ids(coursesByTerm(renewed, courses).present)).toEqual(left);
  },
);

test('each course is in one place, and a renewal moves none out of an earlier term', () => {
  const day = fc.integer({ min: 0, max: 40 }).map((days) => addDays('2027-01-01', days));
  fc.assert(
    fc.property(fc.array(day), day, fc.option(day), (dates, today, issuedOn) => {
      const courses = dates.map((date, at) => course(String(at), date));
      const held = courses.filter(({ completedOn }) => completedOn <= today);
      const once = renew({ ...LICENSE, issuedOn }, { expiresOn: '2028-02-10' }, today, held);
      expect(coursesByTerm(once, held).present).toEqual([]);
      const twice = renew(once, { expiresOn: '2029-02-10' }, '2028-02-01', courses);
      const { present, earlier, uncounted } = coursesByTerm(twice, courses);
      expect(earlier[0]).toEqual(coursesByTerm(once, courses).earlier[0]);
      const all = [...present, ...uncounted, ...earlier.flatMap((term) => term.courses)];
      expect(ids(all).sort()).toEqual(ids(courses).sort());
    }),
  );
});

test('tenths of an hour add up exactly', () => {
  const ceHoursLogged = totalHours([{ hours: 0.1 }, { hours: 0.2 }]);
  expect([ceHoursLogged, hoursMissing({ ceHoursLogged, ceHoursRequired: 1.1 })]).toEqual([
    0.3, 0.8,
  ]);
});

test.each([1, 2, 3])('a license of %i years is offered that term at each renewal', (years) => {
  let license = { ...LICENSE, issuedOn: `${2027 - years}-02-11` };
  for (let term = 1; term <= 4; term++) {
    const today = addDays(license.expiresOn, term % 2 ? -20 : 45);
    license = renew(license, { expiresOn: suggestRenewal(license, today) }, today);
    expect(license.expiresOn).toBe(`${2027 + term * years}-02-10`);
  }
});

test('a lapse that skipped a term does not lengthen the next one', () => {
  const lapsed = { ...LICENSE, issuedOn: '2026-02-11' };
  const renewed = renew(lapsed, { expiresOn: suggestRenewal(lapsed, '2028-04-01') }, '2028-04-01');
  expect(suggestRenewal(renewed, '2029-01-01')).toBe('2030-02-10');
});
