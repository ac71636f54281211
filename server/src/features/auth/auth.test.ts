import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, uniqueEmail } from '../../testing/test-server';
import { addRecruiter } from './recruiters';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());

const askCode = (email) => server.anonymous.post('/auth/code', { email });
const verify = (email, code) => server.anonymous.post('/auth/verify', { email, code });
const wrongCode = (email) => (server.codeFor(email) === '000000' ? '000001' : '000000');

test('a new address becomes a candidate, whatever its case and spaces', async () => {
  const asked = await askCode('  Dana@Example.com ').expect(200);
  const code = server.codeFor('dana@example.com');
  expect(asked.text).not.toContain(code);

  const { body } = await verify('DANA@example.com', ` ${code} `).expect(200);
  expect(body.user).toMatchObject({ role: 'candidate', email: 'dana@example.com' });
  expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  expect((await server.signIn('dana@example.com')).id).toBe(body.user.id);

  const stored = JSON.stringify([
    await server.ctx.db('sessions'),
    await server.ctx.db('signInCodes'),
  ]);
  for (const secret of [body.token, `"${code}"`, 'dana@']) expect(stored).not.toContain(secret);
});

test('a code works once, also for parallel requests', async () => {
  const email = uniqueEmail();
  await askCode(email);
  const answers = await Promise.all([1, 2, 3, 4].map(() => verify(email, server.codeFor(email))));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
])('a code used after %i ms answers %i', async (wait, status) => {
  const email = uniqueEmail();
  await askCode(email);
  server.clock.advance(wait);
  expect((await verify(email, server.codeFor(email))).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('the right code after %i wrong ones answers %i', async (wrong, status) => {
  const email = uniqueEmail();
  await askCode(email);
  await Promise.all(
    Array.from({ length: wrong }, () => verify(email, wrongCode(email)).expect(401)),
  );
  expect((await verify(email, server.codeFor(email))).status).toBe(status);
});

test('twenty wrong guesses stop an address for an hour, and a resend does not help', async () => {
  const email = uniqueEmail();
  for (let guess = 0; guess < 20; guess++) {
    if (guess % 4 === 0) await askCode(email);
    await verify(email, wrongCode(email)).expect(401);
  }
  await askCode(email);
  await verify(email, server.codeFor(email)).expect(429);
  server.clock.advance(HOUR_MS);
  expect((await server.signIn(email)).email).toBe(email);
});

test('an address gets twenty codes an hour', async () => {
  const email = uniqueEmail();
  const answers = await Promise.all(Array.from({ length: 22 }, () => askCode(email)));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  expect(server.mails(email)).toHaveLength(20);
  server.clock.advance(HOUR_MS);
  await askCode(email).expect(200);
});

test('a session ends after thirty days without use', async () => {
  const user = await server.signIn();
  for (const days of [29, 29]) {
    server.clock.advance(days * DAY_MS);
    await user.get('/me').expect(200);
  }
  server.clock.advance(30 * DAY_MS);
  expect((await user.get('/me')).body.error.code).toBe('unauthenticated');
});

test('signing out ends that session alone', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  await phone.post('/auth/sign-out').expect(204);
  expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
});

test('a recruiter is made by the operator, and never from a candidate', async () => {
  const email = uniqueEmail();
  await addRecruiter(server.ctx, { email, name: 'Sam Okafor' });
  const { body } = await (await server.signIn(email)).get('/me');
  expect(body).toMatchObject({ user: { role: 'recruiter', name: 'Sam Okafor' }, profile: null });

  const candidate = await server.signIn();
  await expect(addRecruiter(server.ctx, { email: candidate.email, name: 'X' })).rejects.toThrow(
    'belongs to a candidate',
  );
});
