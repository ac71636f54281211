import { LIMITS } from '@hjs/domain/limits';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { uploaded } from '../../testing/files';
import { startTestServer } from '../../testing/test-server';

// February 28 in Los Angeles, and March 1 in Guam.
const NOW = '2027-03-01T05:00:00Z';
const server = await startTestServer({ now: NOW });
afterAll(() => server.stop());
beforeEach(() => server.clock.set(NOW));

const LICENSE = {
  kind: 'license',
  name: 'RN license',
  number: '00954471',
  issuer: 'Board of Registered Nursing',
  state: 'CA',
  issuedOn: '2025-03-01',
  expiresOn: '2028-08-31',
};
const add = async (user, changes = {}) =>
  (await user.post('/credentials', { ...LICENSE, ...changes }).expect(201)).body;

test.each([
  ['America/Los_Angeles', ['expired', 'expiring', 'expiring', 'valid']],
  ['Pacific/Guam', ['expired', 'expired', 'expiring', 'expiring']],
])('the list is soonest first, with the status of today in %s', async (zone, statuses) => {
  const user = await server.candidate({}, zone);
  for (const expiresOn of ['2027-04-30', '2027-02-27', '2027-04-29', '2027-02-28']) {
    await add(user, { expiresOn });
  }
  expect((await user.get('/credentials')).body.items.map(({ status }) => status)).toEqual(statuses);
});

test('a number keeps its zeros, and only kind, name and expiry are required', async () => {
  const user = await server.candidate();
  expect(await add(user)).toMatchObject(LICENSE);
  const least = { kind: 'certification', name: 'BLS', expiresOn: '2028-01-31' };
  const { body } = await user.post('/credentials', least).expect(201);
  expect(body).toMatchObject({ number: '', issuer: '', state: null, issuedOn: null, fileId: null });
  await user.post('/credentials', { ...least, expiresOn: undefined }).expect(400);
  await user.post('/credentials', { ...least, expiresOn: '2027-02-29' }).expect(400);
});

test('an omitted field keeps its value, and null clears it', async () => {
  const user = await server.candidate();
  const { id: fileId } = await uploaded(user);
  const saved = await add(user, { fileId });
  const path = `/credentials/${saved.id}`;
  expect((await user.patch(path, { name: 'RN' })).body).toEqual({ ...saved, name: 'RN' });
  await user.patch(path, { number: null, state: null, issuedOn: null, fileId: null }).expect(200);
  expect((await user.get(path)).body).toMatchObject({
    issuer: LICENSE.issuer,
    number: '',
    state: null,
    issuedOn: null,
    fileId: null,
  });
  await user.patch(path, { expiresOn: null }).expect(400);
});

test('expiry before issue is refused, whichever date changes', async () => {
  const user = await server.candidate();
  const { body } = await user.post('/credentials', { ...LICENSE, expiresOn: '2025-02-28' });
  expect(body.error.fields).toEqual({ expiresOn: expect.stringContaining('before the issue') });
  const path = `/credentials/${(await add(user)).id}`;
  await user.patch(path, { expiresOn: '2025-02-28' }).expect(400);
  await user.patch(path, { issuedOn: '2028-09-01' }).expect(400);
  await user.patch(path, { expiresOn: LICENSE.issuedOn }).expect(200);
});

test("an issue date in the owner's future is refused, unless it is the stored one", async () => {
  const [user, inGuam] = [await server.candidate(), await server.candidate({}, 'Pacific/Guam')];
  const { body } = await user.post('/credentials', { ...LICENSE, issuedOn: '2027-03-01' });
  expect(body.error.fields).toEqual({ issuedOn: expect.stringContaining('future') });
  const path = `/credentials/${(await add(inGuam, { issuedOn: '2027-03-01' })).id}`;
  await inGuam.patch(path, { issuedOn: '2027-03-02' }).expect(400);
  await inGuam.patch('/me', { timeZone: 'America/Los_Angeles' }).expect(200);
  await inGuam.patch(path, { name: 'RN' }).expect(200);
});

test('a renewal link is a web address, which may be typed without https', async () => {
  const user = await server.candidate();
  const { id, renewalUrl } = await add(user, { renewalUrl: ' rn.example.org/renew ' });
  expect(renewalUrl).toBe('https://rn.example.org/renew');
  const path = `/credentials/${id}`;
  for (const bad of [
    'javascript:alert(1)',
    'ftp://example.org',
    'the board',
    'https://a.org/\nb',
  ]) {
    await user.patch(path, { renewalUrl: bad }).expect(400);
  }
  expect((await user.patch(path, { notes: 'Fee' })).body.renewalUrl).toBe(renewalUrl);
  expect((await user.patch(path, { renewalUrl: '' })).body.renewalUrl).toBeNull();
});

test('only a new expiry date moves the date on which it was saved', async () => {
  const user = await server.candidate();
  const path = `/credentials/${(await add(user)).id}`;
  server.clock.set('2027-03-10T20:00:00Z');
  expect((await user.patch(path, LICENSE)).body.expirySavedOn).toBe('2027-02-28');
  const renewed = await user.patch(path, { expiresOn: '2030-08-31' });
  expect(renewed.body.expirySavedOn).toBe('2027-03-10');
});

test("another user's credential is not found, and a deleted one is gone", async () => {
  const [user, other] = [await server.candidate(), await server.candidate()];
  const path = `/credentials/${(await add(user)).id}`;
  await other.get(path).expect(404);
  await other.patch(path, { name: 'Mine' }).expect(404);
  await other.delete(path).expect(404);
  await user.patch(path, { fileId: (await uploaded(other)).id }).expect(404);
  await user.delete(path).expect(204);
  expect((await user.get('/credentials')).body.items).toEqual([]);
});

test('the cap holds under parallel requests', async () => {
  const user = await server.candidate();
  const answers = await Promise.all(
    Array.from({ length: LIMITS.credentialsPerUser + 5 }, () => user.post('/credentials', LICENSE)),
  );
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(5);
  expect((await user.get('/credentials')).body.items).toHaveLength(LIMITS.credentialsPerUser);
});
