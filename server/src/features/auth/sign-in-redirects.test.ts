import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { newAttempt, startIssuer } from '../../testing/issuer';
import { appleRules, googleRules, plainRules } from '../../testing/issuer-rules';
import { startTestServer, uniqueEmail } from '../../testing/test-server';

const PUBLIC_URL = 'https://jobs.example.org';
const RETURNS = {
  ios: 'healthcarejobs://sign-in-return',
  android: 'healthcarejobs://sign-in-return',
  web: `${PUBLIC_URL}/app/sign-in-return`,
};

const issuers = {};
let server;

beforeAll(async () => {
  const mistyped = googleRules();
  Object.assign(mistyped.setting, { clientSecret: 'mistyped' });
  const rules = { apple: appleRules(), google: googleRules(), plain: plainRules(), mistyped };
  for (const [key, one] of Object.entries({ ...rules, down: plainRules('Down ID') })) {
    issuers[key] = await startIssuer(one);
    // Apple and Google send a browser back only to an https address that was registered.
    issuers[key].allow(`${PUBLIC_URL}/sign-in/callback`);
  }
  const OIDC_ISSUERS = JSON.stringify(Object.values(issuers).map(({ setting }) => setting));
  await issuers.down.stop();
  server = await startTestServer({ env: { PUBLIC_URL, OIDC_ISSUERS } });
});
afterAll(() => {
  const { down, ...running } = issuers;
  return Promise.all([server, ...Object.values(running)].map((one) => one.stop()));
});

/** Follows redirects and self-sending forms as a new browser would, until the app is reached. */
async function browse(path) {
  const cookies = new Map();
  const addresses = [];
  let [address, form] = [PUBLIC_URL + path, undefined];
  while (!address.includes('sign-in-return')) {
    addresses.push(address);
    const local = new URL(address.replace(PUBLIC_URL, server.url));
    expect(['127.0.0.1', 'localhost']).toContain(local.hostname);
    const answer = await fetch(local, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: form }),
    });
    for (const line of answer.headers.getSetCookie()) {
      cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    const page = await answer.text();
    const action = /<form method="post" action="(.+?)"/.exec(page)?.[1];
    const next = answer.headers.get('location') ?? action;
    if (!next) throw new Error(`${address} answered ${answer.status}: ${page}`);
    const inputs = [...page.matchAll(/name="(\w+)" value="(.*?)"/g)];
    form = action && new URLSearchParams(inputs.map(([, name, value]) => [name, value]));
    address = new URL(next, address).href;
  }
  const [returnedTo, fragment] = address.split('#');
  return { addresses, returnedTo, outcome: Object.fromEntries(new URLSearchParams(fragment)) };
}

const startPath = (query) => `/sign-in/start?${new URLSearchParams(query)}`;

async function signInAt(key, platform, claims = { email: uniqueEmail() }, extra = {}) {
  const { secrets, shown } = newAttempt();
  const [issuer, state] = [issuers[key].setting.issuer, randomUUID()];
  issuers[key].signsIn(claims);
  const trip = await browse(startPath({ issuer, platform, state, ...shown, ...extra }));
  return { ...trip, state, body: { issuer, platform, code: trip.outcome.code, ...secrets } };
}

const exchange = (body) => server.anonymous.post('/auth/platform/code', body);

describe.each([
  ['apple', 'ios'],
  ['apple', 'web'],
  ['google', 'android'],
  ['plain', 'ios'],
  ['plain', 'android'],
])('%s on %s', (key, platform) => {
  test('signs in once, with no token in any address', async () => {
    const email = uniqueEmail();
    const { addresses, returnedTo, outcome, state, body } = await signInAt(key, platform, {
      email,
    });
    expect(returnedTo).toBe(RETURNS[platform]);
    expect(outcome).toEqual({ state, code: expect.any(String) });
    // Only an issuer that cannot send a form puts even its code in one.
    expect(addresses.join().includes(outcome.code)).toBe(key === 'plain');
    expect(addresses.join()).not.toMatch(/token|secret/);

    const { token, user } = (await exchange(body).expect(200)).body;
    expect(user).toMatchObject({ email, role: 'candidate' });
    await server.anonymous.get('/me').auth(token, { type: 'bearer' }).expect(200);
    await exchange(body).expect(401);
  });

  test('a stolen redirect signs nobody in', async () => {
    const email = uniqueEmail();
    const { addresses, body } = await signInAt(key, platform, { email });
    const seen = new URL(addresses[0]).searchParams;
    const guess = { nonce: seen.get('nonce'), codeVerifier: seen.get('code_challenge') };
    await exchange({ ...body, ...guess }).expect(401);
    expect(await server.ctx.db('users').where({ email })).toEqual([]);
  });
});

test("whoever starts a sign-in for someone else cannot get that person's code", async () => {
  const email = uniqueEmail();
  const elsewhere = { redirect_uri: 'https://attacker.example/', client_id: 'other' };
  const victim = await signInAt('apple', 'web', { email }, elsewhere);
  expect(victim.returnedTo).toBe(RETURNS.web);
  expect(victim.addresses.join('').split('attacker')).toHaveLength(2);

  // The starter has the state, the nonce and the verifier, and can visit the callback too.
  const state = new URL(victim.addresses[1]).searchParams.get('state');
  const { outcome } = await browse(`/sign-in/callback?state=${state}`);
  expect(outcome).toEqual({ state: victim.state, error: 'server_error' });
  await exchange({ ...victim.body, code: victim.state }).expect(401);
  expect(await server.ctx.db('users').where({ email })).toEqual([]);
});

test("a code is refused for another platform's client, and from another issuer", async () => {
  const { addresses, body } = await signInAt('plain', 'android');
  const relabelled = new URL(addresses.at(-1));
  relabelled.searchParams.set('iss', issuers.google.setting.issuer);
  expect((await browse(relabelled.href.replace(PUBLIC_URL, ''))).outcome.code).toBeUndefined();

  await exchange({ ...body, platform: 'web' }).expect(401);
  await exchange({ ...body, platform: 'ios' }).expect(401);
  await exchange({ ...body, issuer: issuers.google.setting.issuer }).expect(401);
});

test.each(['apple', 'google'])('declining at %s is passed on as that', async (key) => {
  const { outcome, state } = await signInAt(key, 'ios', null);
  expect(outcome).toEqual({ state, error: 'access_denied' });
});

test('Apple\'s "false" is not a verified email', async () => {
  const { body } = await signInAt('apple', 'ios', {
    email: uniqueEmail(),
    email_verified: 'false',
  });
  expect((await exchange(body).expect(401)).body.error.code).toBe('email_unverified');
});

test('an issuer that is down or not listed sends the browser straight back', async () => {
  expect((await signInAt('down', 'ios')).outcome.error).toBe('temporarily_unavailable');
  const unlisted = await signInAt('google', 'ios', {}, { issuer: 'https://id.example.org' });
  expect(unlisted.addresses).toHaveLength(1);
});

test('a wrong secret is logged for the operator, and not blamed on the user', async () => {
  const warn = vi.spyOn(server.ctx.log, 'warn');
  await exchange((await signInAt('mistyped', 'ios')).body).expect(503);
  expect(JSON.stringify(warn.mock.calls)).toContain('invalid_client');
});

test.each([
  '/sign-in/start',
  startPath({ issuer: 'x', platform: 'ios', state: 'a#b', nonce: 'a', code_challenge: 'a' }),
  '/sign-in/callback',
  '/sign-in/callback?code=a&state=https://attacker.example/',
  '/sign-in/callback?code=a&code=b&state=web.a.a',
])('%s is refused', async (path) => {
  await server.anonymous.get(path).expect(400);
});
