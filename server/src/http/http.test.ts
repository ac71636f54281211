import { PassThrough } from 'node:stream';
import { LIMITS } from '@hjs/domain/limits';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import winston from 'winston';
import { giveCredential } from '../testing/applying';
import { startTestServer, uniqueEmail } from '../testing/test-server';

let logged = '';
const stream = new PassThrough().on('data', (chunk) => (logged += chunk));
const log = winston.createLogger({
  level: 'http',
  transports: new winston.transports.Stream({ stream }),
});
const disk = { low: false, isLow: () => disk.low };
const server = await startTestServer({ env: { LOG_LEVEL: 'http' }, overrides: { log, disk } });
afterAll(() => server.stop());

test('answers carry the security headers and are never stored', async () => {
  const { headers } = await server.anonymous.get('/health').expect(200);
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(headers['content-security-policy']).toContain("script-src 'self'");
});

test('every kind of refusal has the one error shape', async () => {
  const user = await server.candidate();
  const answers = [
    await server.anonymous.get('/me'),
    await user.get('/nothing-here'),
    await user.get('/jobs/not-an-id'),
    await user.get('/jobs/%E0%A4%A'),
    await user.patch('/me').type('json').send('{"phone":'),
    await user.patch('/me').type('form').send('phone=5550100199'),
    await user.patch('/me', { phone: 'x'.repeat(LIMITS.jsonBodyBytes) }),
  ];
  expect(answers.map(({ status, body }) => `${status} ${body.error.code}`)).toEqual([
    '401 unauthenticated',
    '404 not_found',
    '404 not_found',
    '400 invalid_request',
    '400 invalid_request',
    '415 unsupported_type',
    '413 body_too_large',
  ]);
});

test('the log names routes, and holds no address, code or token', async () => {
  const email = uniqueEmail();
  const user = await server.signIn(email);
  await user.get('/cities?q=Portland').expect(200);
  await expect.poll(() => logged).toContain('GET /cities');
  for (const secret of [email, server.codeFor(email), user.token, 'Portland']) {
    expect(logged).not.toContain(secret);
  }
});

test('a nearly full disk refuses writes and still serves reads', async () => {
  const user = await server.candidate();
  disk.low = true;
  const refused = await user.patch('/profile', { displayName: 'Lost' });
  const read = await user.get('/me');
  disk.low = false;
  expect([refused.status, refused.body.error.code]).toEqual([507, 'disk_full']);
  expect(read.body.profile.displayName).toBe('Dana Reyes');
});

test('a nearly full disk keeps nobody from ending a link, a session or an account', async () => {
  const user = await server.candidate();
  const credentialIds = [await giveCredential(user)];
  const { body: link } = await user.post('/share-links', { credentialIds }).expect(201);
  const otherPhone = await server.sessionFor(user.email);
  disk.low = true;
  onTestFinished(() => void (disk.low = false));

  await user.post(`/share-links/${link.id}/revoke`).expect(200);
  await server.anonymous.get(new URL(link.url).pathname).expect(404);
  await otherPhone.post('/auth/sign-out').expect(204);
  await otherPhone.get('/me').expect(401);
  await user.delete('/me').expect(204);
  await user.get('/me').expect(401);
});

test('one session too many ends the one unused for longest', async () => {
  const oldest = await server.candidate();
  server.clock.advance(1000);
  const second = await server.sessionFor(oldest.email);
  for (let held = 2; held < LIMITS.sessionsPerUser; held++) await server.sessionFor(oldest.email);
  await oldest.get('/me').expect(200);

  const newest = await server.sessionFor(oldest.email);

  await oldest.get('/me').expect(401);
  await second.get('/me').expect(200);
  await newest.get('/me').expect(200);
});

test('the sign-in limit of a network survives a restart', async () => {
  const ask = () => server.anonymous.post('/auth/code', { email: uniqueEmail() });
  await ask().expect(200);
  await server.ctx.db('rateCounters').update({ hits: LIMITS.signInCallsPerQuarterHour });
  await server.restart();
  expect((await ask()).status).toBe(429);
  server.clock.advance(15 * 60_000);
  expect((await ask()).status).toBe(200);
});
