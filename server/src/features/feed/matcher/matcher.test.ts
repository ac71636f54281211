import { STATES as ALL_STATES } from '@hjs/domain/catalog/states';
import { JOB_TYPES, TRAVEL_PREFS } from '@hjs/domain/catalog/work';
import { employerKey, employerOf } from '@hjs/domain/rules/brief-rules';
import { HOUR_MS } from '@hjs/domain/rules/calendar';
import { matchesOf, nearbyOf } from '@hjs/domain/rules/matches';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../../testing/test-server';
import { seekerOf } from '../candidates';
import { allMatches } from '../match-lists';
import { bestMatches, nearbyJobs } from './find-matches';
import { currentIndex } from './live-index';

const NOW = new Date('2027-01-06T14:00:00Z');

let server: TestServer;
let recruiters: TestUser[];

beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  recruiters = [await server.recruiter(), await server.recruiter()];
});
afterAll(() => server.stop());

// Few values of each kind, so that briefs are full and ties decide most places.
const one = fc.constantFrom;
const STATES = ['CA', 'TX', 'FL'] as const;
const SPECIALTIES = ['icu', 'nicu', 'emergency'] as const;
const SHIFTS = ['day', 'night', 'weekend'] as const;
const profession = one('rn', 'rn', 'rn', 'lpn');
const lat = fc.integer({ min: 0, max: 8 }).map((step) => 37 + step / 5);
const lng = one(-122, -122, -122.3, -121, -80, 179.9, -179.9);

const terms = {
  title: one('Nurse', 'NURSE!', 'Charge Nurse'),
  facility: one('Harbor General', 'Harbor General', 'harbor  general', 'Elm Clinic', null),
  profession,
  // With so many, a multistate license reads the nationwide groups.
  licenseStateRequired: fc.oneof({ weight: 5, arbitrary: one(...STATES) }, one(...ALL_STATES)),
  specialty: one(...SPECIALTIES, null),
  shifts: fc.shuffledSubarray([...SHIFTS], { maxLength: 2 }),
  jobType: one(...JOB_TYPES),
  level: one('staff', 'staff', 'leadership'),
  payMin: one(null, 40),
  payMax: one(null, 50, 60),
  payUnit: one('hour', 'week'),
  lat,
  lng,
};
const posting = fc.record({
  ...terms,
  id: fc.uuid(),
  recruiter: one(0, 0, 1),
  postedAt: one(0, 1, 72 * HOUR_MS, 72 * HOUR_MS + 1, 900 * HOUR_MS).map(
    (age) => new Date(NOW.getTime() - age),
  ),
});
const edit = fc.record({ ...terms, status: one('open', 'closed') }, { requiredKeys: ['status'] });

const rules = fc.record(
  {
    minPay: one({ hour: 50 }, { hour: 55, week: 45 }),
    withinCommute: fc.boolean(),
    hiddenJobTypes: fc.subarray([...JOB_TYPES], { maxLength: 2 }),
    hiddenLevels: one(['leadership']),
    hiddenEmployers: one(['ELM CLINIC'], ['Harbor General']),
  },
  { requiredKeys: [] },
);

const candidate = fc.record({
  profession,
  licenseStates: fc.subarray([...STATES], { minLength: 1 }),
  multistateFrom: one(null, null, 'TX'),
  specialties: fc.shuffledSubarray([...SPECIALTIES], { minLength: 1 }),
  shifts: fc.shuffledSubarray([...SHIFTS], { minLength: 1 }),
  travelPref: one(...TRAVEL_PREFS),
  maxCommuteMiles: one(1, 14, 30, 500),
  home: fc.option(fc.tuple(lat, lng)),
  briefRules: fc.oneof(one({}), rules),
  hidesSome: fc.boolean(),
  blocksOne: one(false, false, true),
});

const round = fc.record({
  posts: fc.array(posting, { minLength: 1, maxLength: 200, size: 'max' }),
  edits: fc.array(fc.tuple(fc.nat(), edit), { maxLength: 20, size: 'max' }),
  candidates: fc.array(candidate, { minLength: 30, maxLength: 30 }),
});

/** Straight from the table, with a look-alike key of its own. */
const openListings = async () =>
  (await server.ctx.db('jobs').where({ status: 'open' })).map((job) => ({
    ...job,
    postedMs: job.postedAt.getTime(),
    employerKey: employerKey(employerOf(job)),
    lookAlikeId: [
      ...[job.recruiterId, job.specialty, job.jobType, job.shifts.toSorted()],
      ...[job.title, job.facility ?? ''].map(employerKey),
    ].join('|'),
  }));

const named = (matches) => matches.map(({ job, tier }) => `${job.id} ${tier}`);
const ids = (jobs) => jobs.map(({ id }) => id);

it('finds what a full scan finds, through posts, edits and closings', async () => {
  const { ctx } = server;
  const met = { sizes: new Set(), nearby: 0, lookAlikes: 0, spread: 0 };

  async function compare(candidates) {
    const index = await currentIndex(ctx);
    const jobs = await openListings();
    for (const { home, hidesSome, blocksOne, ...profile } of candidates) {
      const hidden = hidesSome ? jobs.filter((_, at) => at % 5 === 0) : [];
      const row = {
        ...{ ...profile, homeLat: home?.[0] ?? null, homeLng: home?.[1] ?? null },
        dismissed: hidden.map(({ id }) => index.get(id).lookAlikeKey),
        barredRecruiters: blocksOne ? [recruiters[1].id] : [],
      };
      const indexed = seekerOf(index, row, NOW);
      const scanning = { ...indexed, dismissed: new Set(hidden.map((job) => job.lookAlikeId)) };
      const scanned = matchesOf(scanning, jobs);
      expect(named(allMatches(index, indexed))).toEqual(named(scanned));
      expect(named(bestMatches(index, indexed))).toEqual(named(scanned.slice(0, 20)));
      const nearby = nearbyOf(scanning, jobs);
      expect(ids(nearbyJobs(index, indexed))).toEqual(ids(nearby));

      met.sizes.add(scanned.length);
      met.nearby += nearby.length;
      for (const [at, { job, tier }] of scanned.slice(0, 20).entries()) {
        if (index.openingsOf(index.get(job.id).lookAlikeId).length > 1) met.lookAlikes++;
        if (tier === scanned[at + 1]?.tier && job.postedMs < scanned[at + 1].job.postedMs) {
          met.spread++;
        }
      }
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 4, maxLength: 4 }), async (rounds) => {
      await ctx.db('jobs').where({ status: 'open' }).update({ status: 'closed' });
      const posted = [];
      for (const { posts, edits, candidates } of rounds) {
        const rows = posts.map(({ recruiter, ...job }) => ({
          ...{ ...job, city: 'Berkeley', state: 'CA' },
          recruiterId: recruiters[recruiter].id,
        }));
        await ctx.db('jobs').insert(rows).onConflict('id').merge();
        posted.push(...ids(posts));
        for (const [at, changes] of edits) {
          await ctx
            .db('jobs')
            .where({ id: posted[at % posted.length] })
            .update(changes);
        }
        await compare(candidates);
      }
    }),
    { numRuns: 8, endOnFailure: true },
  );
  expect([...met.sizes]).toEqual(expect.arrayContaining([0, 1, 19, 20, 21]));
  expect(Math.min(met.nearby, met.lookAlikes, met.spread)).toBeGreaterThan(50);
});

it('follows a write of more jobs than one query reads', async () => {
  const { ctx } = server;
  const role = { profession: 'pharmacist', specialty: 'general' };
  const { id } = await server.postJob(recruiters[0], role);
  await ctx.db.raw(
    `insert into jobs (recruiter_id, title, city, state, lat, lng, job_type, profession,
       license_state_required, posted_at)
     select recruiter_id, title || n, city, state, lat, lng, job_type, profession, state, posted_at
     from jobs, generate_series(1, 10500) as n where id = ?`,
    [id],
  );
  const indexed = async () =>
    [...(await currentIndex(ctx)).regionsOf('pharmacist').get('CA').local.values()].flatMap(
      (group) => group.jobs,
    ).length;
  expect(await indexed()).toBe(10_501);
  await ctx.db('jobs').whereNot({ id }).update({ status: 'closed' });
  expect(await indexed()).toBe(1);
});
