import { DAY_MS } from '@hjs/domain/rules/calendar';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { applicantsOf, applyTo, giveCredential } from '../../testing/applying';
import { uploaded } from '../../testing/files';
import { startTestServer } from '../../testing/test-server';

const NOW = '2027-01-06T20:00:00Z';
const server = await startTestServer({ now: NOW });
afterAll(() => server.stop());
beforeEach(() => server.clock.set(NOW));

const COURSE = { title: 'Sepsis care update', completedOn: '2026-11-12', hours: 6 };

async function holder(changes = {}) {
  const user = await server.candidate();
  const id = await giveCredential(user, {
    expiresOn: '2027-02-27',
    ceHoursRequired: 30,
    ...changes,
  });
  const path = `/credentials/${id}`;
  return {
    ...{ user, id, path },
    log: async (more = {}) =>
      (await user.post('/courses', { ...COURSE, credentialIds: [id], ...more }).expect(201)).body,
    change: async (body) => (await user.patch(path, body).expect(200)).body,
    hours: async () =>
      (await user.get('/credentials')).body.items.map(({ ceHoursLogged }) => ceHoursLogged),
  };
}

test('a course counts in full for each credential that it names, through edits', async () => {
  const { user, id, log, hours } = await holder();
  const other = await giveCredential(user);
  const both = await log({ credentialIds: [id, other, id] });
  const one = await log({ hours: 1.25, completedOn: '2027-01-06' });
  expect(await hours()).toEqual([7.25, 6]);
  await user.patch(`/courses/${both.id}`, { credentialIds: [other], hours: 8 }).expect(200);
  expect(await hours()).toEqual([1.25, 8]);
  await user.delete(`/courses/${one.id}`).expect(204);
  await user.delete(`/credentials/${other}`).expect(204);
  expect(await hours()).toEqual([0]);
  expect((await user.get('/courses')).body.items).toEqual([
    { ...both, hours: 8, credentialIds: [] },
  ]);
});

test('courses that are logged at the same moment all count', async () => {
  const { log, hours } = await holder();
  await Promise.all(Array.from({ length: 8 }, () => log()));
  expect(await hours()).toEqual([48]);
});

test('a course from before the issue date is kept, and counts once that is corrected', async () => {
  const { log, change, hours } = await holder({ issuedOn: '2026-12-01' });
  await log();
  expect(await hours()).toEqual([0]);
  expect((await change({ issuedOn: '2025-12-01' })).ceHoursLogged).toBe(6);
});

test.each([
  [{ expiresOn: '2029-02-28', isRenewal: true }, 0],
  [{ expiresOn: '2029-02-28' }, 0],
  [{ expiresOn: '2029-02-28', isRenewal: false }, 6],
  [{ expiresOn: '2027-02-28' }, 6],
  [{ expiresOn: '2026-02-27' }, 6],
])('%j leaves %i hours, also when it arrives twice', async (body, left) => {
  const { log, change } = await holder();
  await log();
  await change(body);
  const { ceHoursLogged, earlierTerms } = await change(body);
  expect(ceHoursLogged).toBe(left);
  const ended = { expiresOn: '2027-02-27', renewedOn: '2027-01-06', ceHoursRequired: 30 };
  expect(earlierTerms).toMatchObject(left === 0 ? [ended] : []);
});

test('putting the old date back undoes a renewal', async () => {
  const { log, change } = await holder();
  await log();
  await change({ expiresOn: '2029-02-28', isRenewal: true });
  const undone = await change({ expiresOn: '2027-02-27' });
  expect(undone).toMatchObject({ ceHoursLogged: 6, earlierTerms: [] });
});

test('a renewal to a past or an earlier date is refused', async () => {
  const { user, path, change } = await holder({ expiresOn: '2024-06-30' });
  const { body } = await user.patch(path, { expiresOn: '2027-01-05', isRenewal: true });
  expect(body.error.fields).toEqual({ expiresOn: expect.stringContaining('has passed') });
  await change({ expiresOn: '2028-06-30', isRenewal: true });
  await user.patch(path, { expiresOn: '2028-06-29', isRenewal: true }).expect(400);
});

test("a future day, odd hours and another's records are refused", async () => {
  const [{ user, id, log }, stranger] = [await holder(), await holder()];
  const post = (more) => user.post('/courses', { ...COURSE, credentialIds: [id], ...more });
  await post({ completedOn: '2027-01-07' }).expect(400);
  for (const hours of [0, -1, 1.234, 1001]) await post({ hours }).expect(400);
  for (const hours of [0.07, 1.15, 8.2]) await post({ hours }).expect(201);
  await post({ credentialIds: [stranger.id] }).expect(404);
  await post({ fileId: (await uploaded(stranger.user)).id }).expect(404);
  await stranger.user.delete(`/courses/${(await log()).id}`).expect(404);
});

test('notes, links and courses reach no share page or recruiter, and a certificate stays', async () => {
  const secrets = { notes: 'secret note', renewalUrl: 'https://example.org/secret' };
  const { user, id, log } = await holder(secrets);
  const { id: fileId } = await uploaded(user);
  const course = await log({ title: 'secret course', fileId });
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter);
  await applyTo(user, job.id, { sharedCredentialIds: [id] });
  const link = new URL((await user.post('/share-links', { credentialIds: [id] })).body.url)
    .pathname;

  const page = (await server.anonymous.get(link).expect(200)).text;
  const seen = page + JSON.stringify(await applicantsOf(recruiter, job.id));
  expect(seen.match(/00224471/g)).toHaveLength(2);
  expect(seen).not.toMatch(/secret|ceHours|earlierTerms/);
  await recruiter.get(`/files/${fileId}`).expect(404);
  await server.anonymous.get(`${link}/files/${fileId}`).expect(404);

  async function statusAfterCleanUp() {
    server.clock.advance(2 * DAY_MS);
    await server.runDueWork();
    return (await user.get(`/files/${fileId}`)).status;
  }
  expect(await statusAfterCleanUp()).toBe(200);
  await user.delete(`/courses/${course.id}`).expect(204);
  expect(await statusAfterCleanUp()).toBe(404);
});

test('a reminder for several credentials gives the missing hours of each', async () => {
  const { user, log } = await holder({ expiresOn: '2027-01-13' });
  await log();
  await giveCredential(user, { name: 'ACLS', expiresOn: '2027-02-05' });
  await user.post('/device-tokens', { token: user.id, platform: 'ios' }).expect(201);
  server.clock.advance(DAY_MS / 4);
  await server.runDueWork();
  expect(server.pushes(user.id).map(({ payload }) => payload.body)).toEqual([
    'BLS expires in 7 days, 24 CE hours to go. ACLS expires in 30 days.',
  ]);
});
