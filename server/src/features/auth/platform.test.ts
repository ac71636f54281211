import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSettings } from '../../settings';
import { startIssuer } from '../../testing/issuer';
import { CLIENT_ID, plainRules } from '../../testing/issuer-rules';
import { startTestServer, uniqueEmail } from '../../testing/test-server';

let server, issuer, second, stranger, down;

beforeAll(async () => {
  const names = ['Harbor ID', 'Summit ID', 'Unlisted ID', 'Down ID'];
  [issuer, second, stranger, down] = await Promise.all(
    names.map((name) => startIssuer(plainRules(name))),
  );
  await down.stop();
  const OIDC_ISSUERS = JSON.stringify([issuer.setting, second.setting, down.setting]);
  server = await startTestServer({ now: '2027-03-01T18:00:00Z', env: { OIDC_ISSUERS } });
});
afterAll(() => Promise.all([server, issuer, second, stranger].map((one) => one.stop())));

const seconds = (offset) => server.clock.now().getTime() / 1000 + offset;
const proof = (claims = {}, from = issuer) =>
  from.proof({ email: uniqueEmail(), ...claims }, server.clock.now());
const send = (body) => server.anonymous.post('/auth/platform', body);
const signIn = async (claims, from) => (await send(await proof(claims, from)).expect(200)).body;

test('lists the issuers and their clients, without a secret', async () => {
  const { body } = await server.anonymous.get('/meta').expect(200);
  expect(body.platformSignIn).toEqual(
    [issuer, second, down].map(({ setting }) => ({
      ...setting,
      android: { clientId: 'jobs-android', viaServer: true },
    })),
  );
});

test("a token for a platform's own client is taken too", async () => {
  await send(await proof({ aud: 'jobs-ios' })).expect(200);
});

test('an identity is its issuer and subject, whatever its email becomes', async () => {
  const first = await signIn({ sub: 'dana', email: ' Dana@Example.com', email_verified: 'true' });
  expect(first.user).toMatchObject({ role: 'candidate', email: 'dana@example.com' });
  await server.anonymous.get('/me').auth(first.token, { type: 'bearer' }).expect(200);
  expect((await signIn({ sub: 'dana' })).user).toEqual(first.user);
  expect((await signIn({ sub: 'dana' }, second)).user.id).not.toBe(first.user.id);
});

test('a verified email joins the account that has it, in its role', async () => {
  const { id, email } = await server.recruiter();
  expect((await signIn({ email })).user).toMatchObject({ id, role: 'recruiter' });
});

test.each([false, 'false', undefined, 1])('email_verified %s joins nothing', async (flag) => {
  const { id, email } = await server.candidate();
  const { body } = await send(await proof({ email, email_verified: flag })).expect(401);
  expect(body.error.code).toBe('email_unverified');
  expect(await server.ctx.db('identities').where({ userId: id })).toEqual([]);
});

const claimsOf = ({ idToken }) => JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
const edited = (edit) => async () => {
  const right = await proof();
  return { ...right, ...edit(right) };
};
const unsigned = ({ idToken }) => ({
  idToken: `${Buffer.from('{"alg":"none"}').toString('base64url')}.${idToken.split('.')[1]}.`,
});

test.each([
  ['a wrong audience', () => proof({ aud: 'another-app' })],
  ['a token made for another app too', () => proof({ aud: [CLIENT_ID, 'other'], azp: 'other' })],
  ['an unlisted issuer', () => proof({}, stranger)],
  ["another issuer's signature", () => proof({ iss: issuer.setting.issuer }, second)],
  ['no signature', edited(unsigned)],
  ['a wrong nonce', edited(() => ({ nonce: 'another' }))],
  ['the nonce read from the token', edited((right) => ({ nonce: claimsOf(right).nonce }))],
  ['no nonce', () => proof({ nonce: undefined })],
  ['an expired token', () => proof({ exp: seconds(-60) })],
  ['no expiry', () => proof({ exp: undefined })],
  ['an old token', () => proof({ iat: seconds(-11 * 60) })],
  ['no subject', () => proof({ sub: undefined })],
  ['a subject with a NUL', () => proof({ sub: 'a\0b' })],
  ['no email', () => proof({ email: undefined })],
  ['text that is no token', edited(() => ({ idToken: 'hello' }))],
])('%s gets 401', async (_, make) => {
  const users = await server.ctx.db('users').count();
  await send(await make()).expect(401);
  expect(await server.ctx.db('users').count()).toEqual(users);
});

test('a token signs in once: in parallel, later, and after the clean-up', async () => {
  const captured = await proof();
  const answers = await Promise.all([1, 2, 3, 4].map(() => send(captured)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  for (const minutes of [9, 12]) {
    server.clock.advance(minutes * MINUTE_MS);
    await server.runDueWork();
    await send(captured).expect(401);
  }
  expect(await server.ctx.db('usedNonces')).toEqual([]);
});

test('parallel first sign-ins make one account', async () => {
  const claims = { sub: 'twin', email: uniqueEmail() };
  const answers = await Promise.all([1, 2, 3, 4].map(() => signIn(claims)));
  expect(new Set(answers.map(({ user }) => user.id)).size).toBe(1);
});

test('deleting the account frees its identity at once', async () => {
  const claims = { sub: 'leaver', email: uniqueEmail() };
  const old = await signIn(claims);
  await server.anonymous.delete('/me').auth(old.token, { type: 'bearer' }).expect(204);
  const fresh = await signIn(claims);
  expect(fresh.user.id).not.toBe(old.user.id);
  await server.runDueWork();
  expect((await signIn({ sub: 'leaver' })).user.id).toBe(fresh.user.id);
});

test('an issuer that is down is an outage', async () => {
  const { body } = await send(await proof({ iss: down.setting.issuer })).expect(503);
  expect(body.error.message).toContain('Down ID');
});

const entry = { name: 'Harbor ID', issuer: 'https://id.example.org', clientId: CLIENT_ID };

test.each([
  ['https://id.example.org', 'must be JSON'],
  [JSON.stringify([{ ...entry, issuer: 'http://id.example.org' }]), 'must be https'],
  [JSON.stringify([{ ...entry, clientId: undefined }]), 'clientId is required'],
  [JSON.stringify([{ ...entry, client_secret: 'secret' }]), 'only the fields name, issuer'],
  [JSON.stringify([{ ...entry, ios: { clientSecret: 'secret' } }]), 'ios.clientId is required'],
  [
    JSON.stringify([{ ...entry, appleKey: { teamId: 'T', keyId: 'K', file: 'missing.p8' } }]),
    "appleKey.file must be the path of Apple's .p8 file",
  ],
  [JSON.stringify([entry, entry]), 'each issuer once'],
])('OIDC_ISSUERS=%s is refused', (OIDC_ISSUERS, fault) => {
  expect(() => readSettings({ OIDC_ISSUERS })).toThrow(fault);
});
