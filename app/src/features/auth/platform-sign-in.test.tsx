import { authApi } from '@hjs/domain/api/auth';
import { metaApi } from '@hjs/domain/api/meta';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

import { watchLinks } from '@/device/page';
import { SERVER_URL } from '@/device/server-url';
import { candidate } from '@/testing/accounts';
import { fakeApi, refuse } from '@/testing/fake-api';
import { renderApp, serveAccount, settle, tap } from '@/testing/render';

const ISSUER = { name: 'Harbor ID', issuer: 'https://id.example.org', clientId: 'jobs-app' };
const FAILED = /We could not sign you in with Harbor ID/;

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const json = (body) => ({ headers: new Map(), json: async () => body });

let asked;
let tokenEndpoint;

/** The browser comes back with these parameters, and the request's own state. */
const returnWith = (query, after = '?') =>
  openAuthSessionAsync.mockImplementation(async (url, returnTo) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    const answer = new URLSearchParams({ state: asked.state, ...query });
    return { type: 'success', url: `${returnTo}${after}${answer}` };
  });

async function continueWithIssuer() {
  await renderApp({ me: null });
  openAuthSessionAsync.mockClear();
  await tap('button', 'Continue with Harbor ID');
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
}

beforeEach(() => {
  serveAccount(candidate);
  fakeApi.on(metaApi.get, { sampleData: false, platformSignIn: [ISSUER] });
  fakeApi.on(authApi.platform, { token: 'fresh', user: candidate.user });
  returnWith({ code: 'one-time' });
  tokenEndpoint = jest.fn(async () => json({ access_token: 'unused', id_token: 'signed' }));
  global.fetch = async (url, { body }) =>
    url === `${ISSUER.issuer}/token`
      ? tokenEndpoint(Object.fromEntries(new URLSearchParams(body)))
      : json({
          authorization_endpoint: `${ISSUER.issuer}/authorize`,
          token_endpoint: `${ISSUER.issuer}/token`,
        });
});

test('signs in by code and PKCE, and shows the issuer only the hash of the nonce', async () => {
  await continueWithIssuer();
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();

  const [[grant]] = tokenEndpoint.mock.calls;
  const [{ body }] = fakeApi.callsTo(authApi.platform);
  expect(grant).toMatchObject({ code: 'one-time', client_id: 'jobs-app' });
  expect(body.idToken).toBe('signed');
  expect(asked).toMatchObject({
    response_type: 'code',
    scope: 'openid email',
    redirect_uri: 'healthcarejobs://sign-in-return',
    code_challenge: sha256(grant.code_verifier, 'base64url'),
    nonce: sha256(body.nonce, 'hex'),
  });
});

describe('a client that goes through the server', () => {
  beforeEach(() => {
    const own = { [Platform.OS]: { clientId: 'own', viaServer: true } };
    fakeApi.on(metaApi.get, { sampleData: false, platformSignIn: [{ ...ISSUER, ...own }] });
    fakeApi.on(authApi.platformCode, { token: 'fresh', user: candidate.user });
    global.fetch = jest.fn();
  });

  test('hands over the code with its proofs, which were in no address', async () => {
    returnWith({ code: 'one-time' }, '#');
    await continueWithIssuer();
    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();

    const [{ body }] = fakeApi.callsTo(authApi.platformCode);
    const where = { issuer: ISSUER.issuer, platform: Platform.OS };
    expect(openAuthSessionAsync.mock.lastCall[0]).toContain(`${SERVER_URL}/sign-in/start?`);
    expect(body).toMatchObject({ ...where, code: 'one-time' });
    expect(asked).toMatchObject({
      ...where,
      code_challenge: sha256(body.codeVerifier, 'base64url'),
      nonce: sha256(body.nonce, 'hex'),
    });
    expect(global.fetch).not.toHaveBeenCalled();
  });

  test('ignores the answer to a sign-in that someone else started', async () => {
    returnWith({ code: 'one-time', state: 'theirs' }, '#');
    await continueWithIssuer();
    expect(await screen.findByText(FAILED)).toBeOnTheScreen();
    expect(fakeApi.callsTo(authApi.platformCode)).toEqual([]);
  });
});

test('offers nothing when the server has no issuer', async () => {
  fakeApi.on(metaApi.get, { sampleData: false, platformSignIn: [] });
  await renderApp({ me: null });
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.queryByText(/Continue with/)).toBeNull();
});

test.each([
  ['closing the browser', () => openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })],
  ['declining at the issuer', () => returnWith({ error: 'access_denied' })],
])('%s is no error', async (_, backOut) => {
  backOut();
  await continueWithIssuer();
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(fakeApi.callsTo(authApi.platform)).toEqual([]);
});

test.each([
  ['an answer to another request', () => returnWith({ code: 'one-time', state: 'other' })],
  ['a refused code', () => tokenEndpoint.mockResolvedValue(json({ error: 'invalid_grant' }))],
  ['a silent issuer', () => tokenEndpoint.mockReturnValue(new Promise(() => undefined))],
])('%s says what to do next', async (_, fail) => {
  fail();
  await continueWithIssuer();
  await settle(15_000);
  expect(await screen.findByText(FAILED)).toBeOnTheScreen();
  expect(fakeApi.callsTo(authApi.platform)).toEqual([]);
});

test("shows the server's refusal", async () => {
  fakeApi.on(authApi.platform, () => refuse(401, 'email_unverified', 'Not verified.'));
  await continueWithIssuer();
  expect(await screen.findByText('Not verified.')).toBeOnTheScreen();
});

test('the return from the issuer is not followed as a link', () => {
  const follow = jest.fn();
  watchLinks(follow);
  const [, announce] = Linking.addEventListener.mock.lastCall;
  announce({ url: 'healthcarejobs://invite/abc' });
  announce({ url: 'healthcarejobs://sign-in-return?code=one-time' });
  expect(follow.mock.calls).toEqual([['healthcarejobs://invite/abc']]);
});
