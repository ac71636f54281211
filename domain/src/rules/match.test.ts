import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compactStatesFor } from '../catalog/compact';
import { formatAge } from '../format/job';
import { exclusionSentence, explainParts, fitSummary } from '../format/match';
import { HOUR_MS } from './calendar';
import { boxAround, milesBetween } from './distance';
import { licenseSentence } from './license';
import { exclusionOf, matchJob } from './match';
import { matchesOf } from './matches';

const NOW = new Date('2027-01-06T14:00:00Z');
const OAKLAND = { lat: 37.8044, lng: -122.2708 };
const SAN_DIEGO = { lat: 32.7157, lng: -117.1647 };
const ago = (ms: number) => new Date(NOW.getTime() - ms).toISOString();
const OLD = ago(100 * HOUR_MS);

// Only the fields that the rule reads.
const nurse = (changes = {}) =>
  ({
    profession: 'rn',
    licenseStates: ['CA'],
    multistateFrom: null,
    compactStates: [],
    specialties: ['icu'],
    shifts: ['night'],
    travelPref: 'open_to_travel',
    maxCommuteMiles: 30,
    homeLat: OAKLAND.lat,
    homeLng: OAKLAND.lng,
    briefRules: {},
    ...changes,
  }) as unknown as Parameters<typeof exclusionSentence>[0];

const job = (changes = {}) =>
  ({
    id: 'a',
    profession: 'rn',
    licenseStateRequired: 'CA',
    specialty: 'icu',
    shifts: ['night'],
    jobType: 'staff',
    status: 'open',
    postedAt: ago(0),
    ...OAKLAND,
    ...changes,
  }) as unknown as Parameters<typeof exclusionSentence>[1];

const score = (profile: object, posting: object) =>
  matchJob(nurse(profile), job(posting), NOW)?.score ?? null;
function order(profile: object, postings: object[]) {
  const none = new Set<string>();
  const seeker = { preferences: nurse(profile), dismissed: none, barredRecruiters: none };
  const listings = postings.map(job).map((one, at) => ({
    ...{ lookAlikeId: at, employerKey: one.id, ...one },
    postedMs: Date.parse(one.postedAt),
  }));
  return matchesOf({ ...seeker, asOfMs: NOW.getTime() }, listings).map((item) => item.job.id);
}

describe('the score', () => {
  it.each([
    [{}, 100],
    [{ specialty: 'nicu' }, 60],
    [{ specialty: null }, 60],
    [{ shifts: ['day'] }, 75],
    [{ shifts: [] }, 75],
    [{ shifts: ['day', 'night'] }, 100],
    [{ shifts: ['day', 'evening'] }, 75],
    [SAN_DIEGO, 75],
    [{ postedAt: ago(72 * HOUR_MS) }, 100],
    [{ postedAt: ago(72 * HOUR_MS + 1) }, 90],
  ])('of a job with %o is %i', (posting, expected) => {
    expect(score({}, posting)).toBe(expected);
  });

  it('counts a job exactly at the commute limit, and compares before rounding', () => {
    const place = { lat: 38.24, lng: OAKLAND.lng };
    const miles = milesBetween(OAKLAND, place);
    expect(miles).toBeCloseTo(30.1, 1);
    expect(score({ maxCommuteMiles: miles }, place)).toBe(100);
    expect(score({ maxCommuteMiles: 30 }, place)).toBe(75);
  });

  it('gives no distance points without a home, also at latitude 0, longitude 0', () => {
    expect(score({ homeLat: null, homeLng: null }, { lat: 0, lng: 0 })).toBe(75);
    expect(score({ homeLat: null, homeLng: null }, { jobType: 'travel' })).toBe(100);
  });

  it.each([
    ['local_only', 'travel', null],
    ['local_only', 'contract', 75],
    ['open_to_travel', 'travel', 100],
    ['open_to_travel', 'contract', 75],
    ['travel_only', 'travel', 100],
    ['travel_only', 'staff', 75],
  ])('for %s of a far %s job is %s', (travelPref, jobType, expected) => {
    expect(score({ travelPref }, { jobType, ...SAN_DIEGO })).toBe(expected);
  });
});

describe('eligibility', () => {
  const multistate = (profession: 'rn' | 'nurse_practitioner') => ({
    profession,
    licenseStates: ['TX'],
    multistateFrom: 'TX',
    compactStates: compactStatesFor(profession, 'TX'),
  });

  it.each([
    [{ status: 'closed' }, 'This job is closed and takes no more applications'],
    [{ profession: 'pharmacist' }, 'This job is for another role: Pharmacist'],
    [{ licenseStateRequired: 'NV' }, 'Your profile lists no Nevada RN license'],
    [{ jobType: 'travel' }, 'This is a travel job, and you chose local only'],
  ])('excludes a job with %o', (posting, sentence) => {
    const local = nurse({ travelPref: 'local_only' });
    expect(matchJob(local, job(posting), NOW)).toBeNull();
    expect(exclusionSentence(local, job(posting), exclusionOf(local, job(posting))!)).toBe(
      sentence,
    );
  });

  it('extends a multistate RN to the compact, and not an NP', () => {
    const florida = { licenseStateRequired: 'FL' };
    expect(score(multistate('rn'), florida)).toBe(100);
    expect(score(multistate('rn'), { licenseStateRequired: 'CA' })).toBeNull();
    expect(licenseSentence(nurse(multistate('rn')), job(florida))).toBe(
      'Covered by your TX multistate license',
    );
    const profession = 'nurse_practitioner';
    expect(score(multistate(profession), { ...florida, profession })).toBeNull();
  });

  it('speaks of no license for a role that many states do not license', () => {
    const role = { profession: 'medical_assistant' };
    expect(licenseSentence(nurse(role), job(role))).toBe(
      'California is one of the states where you can work',
    );
  });
});

describe('a brief', () => {
  it('takes 50 and leaves 40', () => {
    const specialtyAlone = { shifts: ['day'], ...SAN_DIEGO };
    expect(score({}, specialtyAlone)).toBe(50);
    expect(score({}, { ...specialtyAlone, postedAt: OLD })).toBe(40);
    expect(order({}, [specialtyAlone, { ...specialtyAlone, id: 'b', postedAt: OLD }])).toEqual([
      'a',
    ]);
  });

  it('orders by score, travel for "travel only", distance points, age and id', () => {
    const postings = [
      { id: 'far', ...SAN_DIEGO },
      { id: 'near-b', shifts: ['day'], postedAt: ago(1) },
      { id: 'near-a', shifts: ['day'], postedAt: ago(1) },
      { id: 'near-newer', shifts: ['day'] },
      { id: 'travel', shifts: ['day'], jobType: 'travel', postedAt: ago(2) },
      { id: 'ninety', postedAt: '1900-01-01T00:00:00Z' },
    ];
    const near = ['near-newer', 'near-a', 'near-b'];
    expect(order({}, postings)).toEqual(['ninety', ...near, 'travel', 'far']);
    expect(order({ travelPref: 'travel_only' }, postings)).toEqual([
      'ninety',
      'travel',
      ...near,
      'far',
    ]);
  });
});

describe('the explanation', () => {
  const explain = (posting: object) =>
    explainParts(nurse(), job(posting), matchJob(nurse(), job(posting), NOW)!.parts, NOW);

  it('never shows a miss as if it were on the limit', () => {
    const parts = explain({ lat: 38.24, postedAt: ago(73 * HOUR_MS) });
    expect(parts.slice(2).map(({ sentence }) => sentence)).toEqual([
      'About 31 mi, beyond your 30',
      'Posted 3 days ago, over 72 hours',
    ]);
  });

  it('says what the posting leaves out', () => {
    expect(explain({ specialty: null, shifts: [] }).map(({ chip }) => chip)).toEqual([
      'Specialty not stated',
      'Shift not stated',
      'Nearby',
      'just now',
    ]);
    expect(explain({ shifts: [] }).filter(({ isUnknown }) => isUnknown)).toMatchObject([
      { title: 'Shift' },
    ]);
  });

  it.each([
    [2, '2 hours ago'],
    [23.9, '23 hours ago'],
    [47, '1 day ago'],
    [59 * 24, '59 days ago'],
    [60 * 24, '2 months ago'],
  ])('gives an age of %d hours as "%s"', (hours, age) => {
    expect(formatAge({ postedAt: ago(hours * HOUR_MS) }, NOW)).toBe(age);
  });

  it.each([
    [{}, 'Specialty, shift and distance fit'],
    [{ shifts: ['day'], ...SAN_DIEGO }, 'Specialty fits'],
    [{ jobType: 'travel', ...SAN_DIEGO }, 'Specialty, shift and travel fit'],
  ])('sums up a job with %o', (posting, summary) => {
    const traveler = nurse({ travelPref: 'open_to_travel' });
    const { parts } = matchJob(traveler, job(posting), NOW)!;
    expect(fitSummary(traveler, job(posting), parts)).toBe(summary);
  });
});

describe('distance', () => {
  it('is 2,446 miles from New York to Los Angeles', () => {
    const miles = milesBetween({ lat: 40.7128, lng: -74.006 }, { lat: 34.0522, lng: -118.2437 });
    expect(Math.round(miles)).toBe(2446);
  });

  it('has a box that holds every point of the circle, anywhere on the globe', () => {
    const degrees = (limit: number) =>
      fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
    fc.assert(
      fc.property(degrees(90), degrees(180), degrees(5), degrees(9), (lat, lng, north, east) => {
        const point = {
          lat: Math.max(-90, Math.min(90, lat + north)),
          lng: ((lng + east + 540) % 360) - 180,
        };
        const box = boxAround({ lat, lng }, milesBetween({ lat, lng }, point));
        const isBetween = (low: number, value: number, high: number) =>
          low <= value && value <= high;
        return (
          isBetween(box.south, point.lat, box.north) && isBetween(box.west, point.lng, box.east)
        );
      }),
      { numRuns: 5000 },
    );
  });
});
