import { LIMITS } from '@hjs/domain/limits';
import { HOUR_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { uploaded } from '../../testing/files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-03-01T18:00:00Z' });
afterAll(() => server.stop());

const INACTIVE = 'This link is no longer active.';
const LICENSE = { kind: 'license', name: 'RN license', number: '00954471', state: 'CA' };

const add = async (user, changes = {}) =>
  (await user.post('/credentials', { ...LICENSE, expiresOn: '2028-08-31', ...changes })).body;
async function share(user, credentials, more = {}) {
  const credentialIds = credentials.map(({ id }) => id);
  const { body } = await user.post('/share-links', { credentialIds, ...more }).expect(201);
  return { ...body, path: new URL(body.url).pathname };
}
const open = (path) => server.anonymous.get(path);

test('check 7: a link shows only its credential, with no email or phone, until revoked', async () => {
  const user = await server.candidate();
  await user.patch('/me', { phone: '555-010-0199' }).expect(200);
  const license = await add(user, { issuer: 'Board of Registered Nursing' });
  await add(user, { name: 'ACLS', number: '77005530' });
  const link = await share(user, [license]);
  expect(link.path).toMatch(/^\/s\/[\w-]{22}$/);

  const { text } = await open(link.path).expect(200);
  for (const shown of ['RN license', '00954471', 'California', 'Aug 31, 2028', 'Board of Reg']) {
    expect(text).toContain(shown);
  }
  expect(text).toContain('self-reported');
  for (const hidden of ['ACLS', '77005530', user.email, '0199', user.id, '<img']) {
    expect(text).not.toContain(hidden);
  }

  await user.post(`/share-links/${link.id}/revoke`).expect(200);
  expect((await open(link.path).expect(404)).text).toContain(INACTIVE);
});

test('a link ends with the last of its credentials', async () => {
  const user = await server.candidate();
  const held = [await add(user), await add(user)];
  const link = await share(user, held);
  const statuses = [];
  for (const { id } of held) {
    await user.delete(`/credentials/${id}`).expect(204);
    statuses.push((await user.get('/share-links')).body.items[0].status);
  }
  expect(statuses).toEqual(['active', 'ended']);
  await open(link.path).expect(404);
});

test('what a user typed stays text', async () => {
  const attack = `<script>alert(1)</script>"'><img src=x>&amp;`;
  const user = await server.candidate({ displayName: attack });
  const { id: fileId } = await uploaded(user);
  const credential = await add(user, { name: attack, number: attack, issuer: attack, fileId });
  const { text } = await open((await share(user, [credential])).path);
  expect(text).not.toMatch(/<script|<img/);
  const escaped = '&lt;script&gt;alert(1)&lt;/script&gt;&quot;&#39;&gt;&lt;img src=x&gt;&amp;amp;';
  expect(text.split(escaped)).toHaveLength(6);
});

test('a link serves the present files of its credentials, and none after a revoke', async () => {
  const user = await server.candidate();
  const [scan, next, other] = [await uploaded(user), await uploaded(user), await uploaded(user)];
  const license = await add(user, { fileId: scan.id });
  await add(user, { fileId: other.id });
  const link = await share(user, [license]);
  const file = ({ id }) => `${link.path}/files/${id}`;

  expect((await open(link.path)).text).toContain(`href="${file(scan)}"`);
  for (const path of [link.path, file(scan), '/s/unknown']) {
    expect((await open(path)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': expect.stringContaining('noindex'),
      'referrer-policy': 'no-referrer',
    });
  }
  await open(file(scan)).expect(200).expect('Content-Type', 'application/pdf');
  await open(file(other)).expect(404);

  await user.patch(`/credentials/${license.id}`, { fileId: next.id }).expect(200);
  await open(file(scan)).expect(404);
  await open(file(next)).expect(200);
  await user.post(`/share-links/${link.id}/revoke`).expect(200);
  expect((await open(file(next)).expect(404)).text).toContain(INACTIVE);
});

test('the page is live: it marks an expired credential, and follows a renewal', async () => {
  const user = await server.candidate();
  const license = await add(user, { expiresOn: '2027-02-28' });
  const { path } = await share(user, [license]);
  expect((await open(path)).text).toContain('Expired');
  await user.patch(`/credentials/${license.id}`, { expiresOn: '2029-02-28' }).expect(200);
  expect((await open(path)).text).not.toContain('Expired');
});

test('every link that opens nothing gets the same page', async () => {
  const [user, leaver] = [await server.candidate(), await server.candidate()];
  const [kept, deleted] = [await add(user), await add(user)];
  const expiresAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const expiring = await share(user, [kept], { expiresAt });
  const revoked = await share(user, [kept]);
  const links = [expiring, revoked, await share(user, [deleted])];
  links.push(await share(leaver, [await add(leaver)]));
  for (const { path } of links) await open(path).expect(200);

  server.clock.advance(HOUR_MS);
  await user.post(`/share-links/${revoked.id}/revoke`).expect(200);
  await user.delete(`/credentials/${deleted.id}`).expect(204);
  await server.ctx.db('users').where({ id: leaver.id }).update({ deletedAt: server.clock.now() });

  const { text } = await open(`/s/${'a'.repeat(22)}`).expect(404);
  for (const path of [...links.map((link) => link.path), '/s/%00'])
    await open(path).expect(404, text);
});

test('the list counts views, and a second revoke changes nothing', async () => {
  const user = await server.candidate();
  const link = await share(user, [await add(user)]);
  await Promise.all([open(link.path), open(link.path), fetch(link.url, { method: 'HEAD' })]);
  const { body: revoked } = await user.post(`/share-links/${link.id}/revoke`);
  server.clock.advance(HOUR_MS);
  await open(link.path);
  await user.post(`/share-links/${link.id}/revoke`).expect(200, revoked);
  expect(revoked).toMatchObject({ viewCount: 2, status: 'revoked' });
  await user.get('/share-links').expect(200, { items: [revoked] });
});

test("nobody shares or revokes another's, and a link needs a credential and a future", async () => {
  const [user, other] = [await server.candidate(), await server.candidate()];
  const license = await add(user);
  const link = await share(user, [license]);
  const credentialIds = [license.id];
  await other.post('/share-links', { credentialIds }).expect(404);
  await other.post(`/share-links/${link.id}/revoke`).expect(404);
  await open(link.path).expect(200);
  await user.post('/share-links', { credentialIds: [] }).expect(400);
  await user.post('/share-links', { credentialIds, expiresAt: '2027-01-01T00:00:00Z' }).expect(400);
});

test('active links are capped under parallel requests, and an ended one makes room', async () => {
  const user = await server.candidate();
  const input = { credentialIds: [(await add(user)).id] };
  const answers = await Promise.all(
    Array.from({ length: LIMITS.shareLinksPerUser + 3 }, () => user.post('/share-links', input)),
  );
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(3);
  await user.post(`/share-links/${answers.find(({ ok }) => ok)!.body.id}/revoke`).expect(200);
  await user.post('/share-links', input).expect(201);
  expect((await user.get('/share-links')).body.items).toHaveLength(LIMITS.shareLinksPerUser);
});
