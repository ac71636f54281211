import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { connectChat } from '../../testing/chat-socket';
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

test('wrong guesses make codes long for a week, and never keep the owner out', async () => {
  const email = uniqueEmail();
  const guess = (times) =>
    Promise.all(Array.from({ length: times }, () => verify(email, wrongCode(email)).expect(401)));
  for (const round of [1, 2]) {
    expect((await askCode(email)).body.digits, `round ${round}`).toBe(6);
    await guess(5);
  }
  expect((await askCode(email)).body).toEqual({ expiresInMinutes: 10, digits: 18, emailed: true });
  const code = server.codeFor(email);
  await guess(30);
  await askCode(email);
  await verify(email, code.replace(/\d{3}/g, '$& ')).expect(200);
  for (const ended of [code, server.codeFor(email)]) await verify(email, ended).expect(401);

  server.clock.advance(7 * DAY_MS - 1);
  await server.runDueWork();
  expect((await askCode(email)).body.digits).toBe(18);
  server.clock.advance(1);
  expect((await askCode(email)).body.digits).toBe(6);
});

test('a resend replaces a six-digit code', async () => {
  const email = uniqueEmail();
  await askCode(email);
  const first = server.codeFor(email);
  while (server.codeFor(email) === first) await askCode(email);
  await verify(email, first).expect(401);
  await verify(email, server.codeFor(email)).expect(200);
});

test('a flood of requests sends few emails, and the latest one always works', async () => {
  const email = uniqueEmail();
  await Promise.all(Array.from({ length: 30 }, () => askCode(email).expect(200)));
  expect(server.mails(email)).toHaveLength(20);
  server.clock.advance(HOUR_MS);
  expect((await askCode(email)).body.emailed).toBe(true);

  server.clock.advance(30 * MINUTE_MS);
  await verify(email, server.codeFor(email)).expect(401);
  expect((await askCode(email)).body).toMatchObject({ digits: 18, emailed: false });
  expect(server.mails(email)).toHaveLength(21);
  await verify(email, server.codeFor(email)).expect(200);
  expect((await server.signIn(email)).email).toBe(email);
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

test('signing out of other devices ends their sessions, sockets and push tokens', async () => {
  const expired = await server.signIn();
  const register = (user, token) =>
    user.post('/device-tokens', { token, platform: 'ios' }).expect(201);
  await register(expired, 'old phone');
  server.clock.advance(31 * DAY_MS);
  await server.runDueWork();
  const [phone, lost] = [await server.signIn(expired.email), await server.signIn(expired.email)];
  await register(phone, 'phone');
  await register(lost, 'lost phone');
  const [kept, dropped] = [
    await connectChat(server.url, phone),
    await connectChat(server.url, lost),
  ];

  await phone.post('/auth/sign-out-others').expect(204);

  expect(await dropped.closed).toBe(4401);
  expect((await lost.get('/me').expect(401)).body.error.code).toBe('signed_out');
  await phone.get('/me').expect(200);
  await kept.tell({ type: 'ping' });
  expect(await server.ctx.db('devices').where({ userId: phone.id }).pluck('token')).toEqual([
    'phone',
  ]);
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
