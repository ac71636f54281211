import { HOUR_MS } from '@hjs/domain/rules/calendar';
import type { Feed } from '@hjs/domain/schemas/feed';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { ICU_NURSE } from '../../testing/samples';
import { startTestServer, type TestServer, type TestUser } from '../../testing/test-server';

const NOON_IN_OAKLAND = '2027-01-06T20:00:00Z';

let server: TestServer;
let recruiter: TestUser;

beforeAll(async () => {
  server = await startTestServer({ now: NOON_IN_OAKLAND });
  recruiter = await server.recruiter();
});
beforeEach(async () => {
  server.clock.set(NOON_IN_OAKLAND);
  await server.ctx.db('jobs').update({ status: 'closed' });
});
afterAll(() => server.stop());

const post = (job = {}) => server.postJob(recruiter, job);
const edit = (id: string, changes: object) => recruiter.patch(`/jobs/${id}`, changes).expect(200);
const read = async (user: TestUser) => (await user.get('/feed').expect(200)).body as Feed;
const refresh = async (user: TestUser) =>
  (await user.post('/feed/refresh').expect(200)).body as Feed;
const ids = ({ items }: Feed) => items.map(({ job }) => job.id);
const scores = ({ items }: Feed) => items.map(({ score }) => score);

describe('the brief', () => {
  it('holds only eligible jobs that score 50 or more, best first, with their parts', async () => {
    const days = await post({ shift: 'day' });
    const best = await post();
    await post({ specialty: 'emergency', shift: 'day' });
    await post({ city: 'Reno', state: 'NV' });
    await post({ profession: 'lpn' });

    expect(await read(await server.candidate())).toEqual({
      date: '2027-01-06',
      builtAt: '2027-01-06T20:00:00.000Z',
      items: [
        { job: best, score: 100, parts: { specialty: 40, shift: 25, distance: 25, recency: 10 } },
        { job: days, score: 75, parts: { specialty: 40, shift: 0, distance: 25, recency: 10 } },
      ].map((item) => ({ ...item, isNew: true })),
    });
  });

  it('holds the newest 20 of equal jobs', async () => {
    const posted = [];
    for (let count = 0; count < 22; count++) {
      server.clock.advance(1);
      posted.unshift((await post()).id);
    }
    expect(ids(await read(await server.candidate()))).toEqual(posted.slice(0, 20));
  });

  it('asks for a profile first', async () => {
    const { body } = await (await server.signIn()).get('/feed').expect(409);
    expect(body.error.code).toBe('profile_required');
  });

  it('gains a later job on refresh and not before, nor for a change of name', async () => {
    const nurse = await server.candidate();
    await read(nurse);
    const job = await post();
    await nurse.patch('/profile', { displayName: 'Dana R.' }).expect(200);
    expect(ids(await read(nurse))).toEqual([]);
    expect(ids(await refresh(nurse))).toEqual([job.id]);
    expect(ids(await read(nurse))).toEqual([job.id]);
  });

  it('follows each change of preferences at once', async () => {
    const california = await post();
    const florida = await post({ city: 'Miami', state: 'FL' });
    const nurse = await server.candidate();
    expect(ids(await read(nurse))).toEqual([california.id]);

    await nurse.patch('/profile', { licenseStates: ['TX'], multistateFrom: 'TX' }).expect(200);
    expect(ids(await read(nurse))).toEqual([florida.id]);
    await nurse.put('/profile', { ...ICU_NURSE, homeLat: null, homeLng: null }).expect(200);
    expect(await read(nurse)).toMatchObject({ items: [{ job: california, score: 75 }] });
  });

  it('judges recency when it is built', async () => {
    await post();
    const nurse = await server.candidate();
    server.clock.advance(72 * HOUR_MS);
    expect(scores(await read(nurse))).toEqual([100]);
    server.clock.advance(1);
    expect(scores(await read(nurse))).toEqual([100]);
    expect(scores(await refresh(nurse))).toEqual([90]);
  });

  it('marks as new what no brief of an earlier date held', async () => {
    const first = await post();
    const nurse = await server.candidate();
    await read(nurse);
    expect((await refresh(nurse)).items[0]?.isNew).toBe(true);

    await edit(first.id, { status: 'closed' });
    server.clock.advance(24 * HOUR_MS);
    expect(ids(await read(nurse))).toEqual([]);

    await edit(first.id, { status: 'open' });
    server.clock.advance(24 * HOUR_MS);
    const second = await post();
    expect((await refresh(nurse)).items).toMatchObject([
      { job: second, isNew: true },
      { job: first, isNew: false },
    ]);
  });
});

describe('a job that changes after the build', () => {
  it.each([
    { status: 'closed' },
    { profession: 'lpn' },
    { licenseStateRequired: 'NV' },
    { jobType: 'travel' },
    { specialty: 'emergency', shift: 'day' },
  ])('is dropped on read after %o', async (changes) => {
    const job = await post();
    const nurse = await server.candidate({ travelPref: 'local_only' });
    expect(ids(await read(nurse))).toEqual([job.id]);
    await edit(job.id, changes);
    expect(ids(await read(nurse))).toEqual([]);
  });

  it('is scored and placed as it now stands', async () => {
    const days = await post({ shift: 'day' });
    const moved = await post();
    const nurse = await server.candidate();
    await read(nurse);
    await edit(moved.id, { city: 'San Diego', shift: 'day' });
    expect((await read(nurse)).items).toMatchObject([
      { job: days, score: 75 },
      { job: { city: 'San Diego' }, score: 50, parts: { shift: 0, distance: 0 } },
    ]);
  });

  it('leaves once applied to, also after the application is deleted', async () => {
    const job = await post();
    const nurse = await server.candidate();
    await read(nurse);
    const { body } = await nurse.post('/applications', { jobId: job.id }).expect(201);
    expect(ids(await read(nurse))).toEqual([]);
    await nurse.delete(`/applications/${body.id}`).expect(204);
    expect(ids(await refresh(nurse))).toEqual([]);
  });
});

describe('"Not for me"', () => {
  it("hides a job from one user's briefs until it is undone", async () => {
    const job = await post();
    const [nurse, other] = [await server.candidate(), await server.candidate()];
    const path = `/hidden-jobs/${job.id}`;
    await read(nurse);

    await nurse.put(path).expect(204);
    await nurse.put(path).expect(204);
    await nurse.get(path).expect(200, { hidden: true });
    expect(ids(await read(nurse))).toEqual([]);
    expect(ids(await read(other))).toEqual([job.id]);
    await nurse.delete(path).expect(204);
    expect(ids(await read(nurse))).toEqual([job.id]);

    await nurse.put(path).expect(204);
    expect(ids(await refresh(nurse))).toEqual([]);
    await nurse.delete(path).expect(204);
    await nurse.get(path).expect(200, { hidden: false });
    expect(ids(await read(nurse))).toEqual([job.id]);
  });

  it('refuses a job that does not exist', async () => {
    const nurse = await server.candidate();
    await nurse.put(`/hidden-jobs/${nurse.id}`).expect(404);
  });
});

describe('suggestions', () => {
  it('are the three best changes, and each adds as many jobs as it says', async () => {
    const postSome = async (count: number, job: object) => {
      for (; count > 0; count--) await post(job);
    };
    await postSome(4, { specialty: 'emergency', shift: 'day' });
    await postSome(2, { jobType: 'travel' });
    await postSome(1, { specialty: 'nicu', city: 'San Jose' });
    const hidden = await post({ jobType: 'travel' });

    const newNurse = async () => {
      const nurse = await server.candidate({ travelPref: 'local_only' });
      await nurse.put(`/hidden-jobs/${hidden.id}`).expect(204);
      return nurse;
    };
    const { body } = await (await newNurse()).get('/feed/suggestions').expect(200);
    expect(body.items).toMatchObject([
      { label: 'Add day shifts', count: 4 },
      { label: 'Add Emergency', count: 4 },
      { label: 'Include travel jobs', count: 2 },
    ]);
    for (const { changes, count } of body.items) {
      const nurse = await newNurse();
      await nurse.patch('/profile', changes).expect(200);
      expect((await read(nurse)).items).toHaveLength(count);
    }
  });

  it('offer the shortest commute that helps, and nothing that does not', async () => {
    const nurse = await server.candidate({ specialties: ['icu', 'cvicu'] });
    await nurse.get('/feed/suggestions').expect(200, { items: [] });
    await post({ specialty: 'nicu', city: 'San Jose' });
    const { body } = await nurse.get('/feed/suggestions').expect(200);
    expect(body.items.map(({ label }: { label: string }) => label)).toEqual([
      'Commute up to 50 miles',
      'Add NICU',
    ]);
  });
});
