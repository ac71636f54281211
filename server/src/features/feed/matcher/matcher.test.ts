import { JOB_TYPES, TRAVEL_PREFS } from '@hjs/domain/catalog/work';
import { briefOf } from '@hjs/domain/rules/brief';
import { HOUR_MS } from '@hjs/domain/rules/calendar';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { shownJobs } from '../../../db/tables/jobs';
import { startTestServer, type TestServer, type TestUser } from '../../../testing/test-server';
import { presentJob } from '../../jobs/presenter';
import { preferencesOf } from '../candidates';
import { bestJobs } from './best-jobs';
import { currentIndex } from './live-index';

const NOW = new Date('2027-01-06T14:00:00Z');

const NAMES = { title: 'Nurse', city: 'Berkeley', state: 'CA' };

let server: TestServer;
let recruiter: TestUser;

beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  recruiter = await server.recruiter();
});
afterAll(() => server.stop());

// Few values of each kind, so that briefs are full and ties decide most places.
const one = fc.constantFrom;
const STATES = ['CA', 'TX', 'FL'] as const;
const SPECIALTIES = ['icu', 'nicu', 'emergency'] as const;
const SHIFTS = ['day', 'night', 'weekend'] as const;
const profession = one('rn', 'rn', 'rn', 'lpn');
const lat = fc.integer({ min: 0, max: 8 }).map((step) => 37 + step / 5);
const lng = one(-122, -122.3, -121, -80, 179.9, -179.9);

const terms = {
  profession,
  licenseStateRequired: one(...STATES),
  specialty: one(...SPECIALTIES, null),
  shifts: fc.shuffledSubarray([...SHIFTS], { maxLength: 2 }),
  jobType: one(...JOB_TYPES),
  lat,
  lng,
};
const posting = fc.record({
  ...terms,
  id: fc.uuid(),
  postedAt: one(0, 1, 72 * HOUR_MS, 72 * HOUR_MS + 1, 900 * HOUR_MS).map(
    (age) => new Date(NOW.getTime() - age),
  ),
});
const edit = fc.record({ ...terms, status: one('open', 'closed') }, { requiredKeys: ['status'] });

const candidate = fc
  .record({
    profession,
    licenseStates: fc.subarray([...STATES], { minLength: 1 }),
    multistateFrom: one(null, null, 'TX'),
    specialties: fc.shuffledSubarray([...SPECIALTIES], { minLength: 1 }),
    shifts: fc.shuffledSubarray([...SHIFTS], { minLength: 1 }),
    travelPref: one(...TRAVEL_PREFS),
    maxCommuteMiles: one(1, 14, 30, 500),
    home: fc.option(fc.tuple(lat, lng)),
  })
  .map(({ home, ...row }) =>
    preferencesOf({ ...row, homeLat: home?.[0] ?? null, homeLng: home?.[1] ?? null }),
  );

const round = fc.record({
  posts: fc.array(posting, { minLength: 1, maxLength: 150, size: 'max' }),
  edits: fc.array(fc.tuple(fc.nat(), edit), { maxLength: 20, size: 'max' }),
  candidates: fc.array(fc.tuple(candidate, fc.boolean()), { minLength: 30, maxLength: 30 }),
});

it('picks what a full scan picks, through posts, edits and closings', async () => {
  const { ctx } = server;
  const sizes = new Set<number>();
  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 4, maxLength: 4 }), async (rounds) => {
      await ctx.db('jobs').where({ status: 'open' }).update({ status: 'closed' });
      const ids: string[] = [];
      for (const { posts, edits, candidates } of rounds) {
        const rows = posts.map((job) => ({
          ...NAMES,
          ...job,
          recruiterId: recruiter.id,
        }));
        await ctx.db('jobs').insert(rows).onConflict('id').merge();
        ids.push(...posts.map(({ id }) => id));
        for (const [at, changes] of edits) {
          await ctx
            .db('jobs')
            .where({ id: ids[at % ids.length] })
            .update(changes);
        }

        const index = await currentIndex(ctx);
        const jobs = (await shownJobs(ctx.db).where({ status: 'open' })).map(presentJob);
        for (const [preferences, hidesSome] of candidates) {
          const hidden = new Set(hidesSome ? ids.filter((_, at) => at % 3 === 0) : []);
          const scanned = briefOf(
            preferences,
            jobs.filter(({ id }) => !hidden.has(id)),
            NOW,
          );
          expect(bestJobs(index, preferences, NOW, hidden)).toEqual({
            jobIds: scanned.map(({ job }) => job.id),
            scores: scanned.map(({ score }) => score),
          });
          sizes.add(scanned.length);
        }
      }
    }),
    { numRuns: 12, endOnFailure: true },
  );
  expect([...sizes]).toEqual(expect.arrayContaining([0, 1, 19, 20]));
});

it('follows a write of more jobs than one query reads', async () => {
  const { ctx } = server;
  const { id } = await server.postJob(recruiter, {
    profession: 'pharmacist',
    specialty: 'general',
  });
  await ctx.db.raw(
    `insert into jobs (recruiter_id, title, city, state, lat, lng, job_type, profession,
       license_state_required, posted_at)
     select recruiter_id, title, city, state, lat, lng, job_type, profession, state, posted_at
     from jobs, generate_series(1, 10500) where id = ?`,
    [id],
  );
  const indexed = async () =>
    (await currentIndex(ctx))
      .bucketsOf('pharmacist')
      .flatMap(({ states }) => [...(states.get('CA')?.values() ?? [])])
      .reduce((count, group) => count + group.jobs.ids.length, 0);
  expect(await indexed()).toBe(10_501);
  await ctx.db('jobs').whereNot({ id }).update({ status: 'closed' });
  expect(await indexed()).toBe(1);
});
