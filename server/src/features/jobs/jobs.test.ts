import { DAY_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { ICU_JOB } from '../../testing/samples';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());
const recruiter = await server.recruiter();

test('a posted job is placed, dated and readable by candidates', async () => {
  const job = await server.postJob(recruiter, { city: 'saint paul', state: 'MN', payMin: 41.25 });
  expect(job).toMatchObject({
    licenseStateRequired: 'MN',
    status: 'open',
    unit: null,
    payMin: 41.25,
  });
  expect(job.postedAt).toBe(server.clock.now().toISOString());
  expect([Math.round(job.lat), Math.round(job.lng)]).toEqual([45, -93]);
  expect((await (await server.candidate()).get(`/jobs/${job.id}`)).body).toEqual(job);
});

test('an edit keeps what it omits, and the posting date', async () => {
  const job = await server.postJob(recruiter, { unit: '4 West' });
  server.clock.advance(DAY_MS);
  const { body } = await recruiter.patch(`/jobs/${job.id}`, { title: 'MICU RN', status: 'closed' });
  expect(body).toEqual({ ...job, title: 'MICU RN', status: 'closed' });
  expect((await recruiter.patch(`/jobs/${job.id}`, { unit: null })).body.unit).toBeNull();
});

test.each([
  [undefined, 'TX'],
  ['NV', 'NV'],
])('a job that required %s requires %s after moving to Texas', async (given, after) => {
  const job = await server.postJob(recruiter, { licenseStateRequired: given });
  const { body } = await recruiter.patch(`/jobs/${job.id}`, { city: 'Austin', state: 'TX' });
  expect([body.licenseStateRequired, Math.round(body.lat)]).toEqual([after, 30]);
});

test.each([
  ['payMax', { payMin: 100 }],
  ['payMin', { payMin: 0 }],
  ['specialty', { profession: 'pharmacist' }],
  ['city', { city: 'Nowhereville' }],
])('a fault in %s is refused in a post and in an edit', async (field, changes) => {
  const job = await server.postJob(recruiter);
  const posted = await recruiter.post('/jobs', { ...ICU_JOB, ...changes }).expect(400);
  const edited = await recruiter.patch(`/jobs/${job.id}`, changes).expect(400);
  for (const { body } of [posted, edited]) expect(Object.keys(body.error.fields)).toEqual([field]);
});

test("another recruiter's job does not exist, and a candidate cannot post", async () => {
  const job = await server.postJob(recruiter);
  const other = await server.recruiter();
  await other.get(`/jobs/${job.id}`).expect(404);
  await other.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(404);
  await (await server.candidate()).post('/jobs', ICU_JOB).expect(403);
  expect((await recruiter.get(`/jobs/${job.id}`)).body).toEqual(job);
});
