import type { IdentityProof, Issuer } from '@hjs/domain/schemas/sign-in';
import { AuthRequest } from 'expo-auth-session/build/AuthRequest';
import { fetchDiscoveryAsync, type DiscoveryDocument } from 'expo-auth-session/build/Discovery';
import { exchangeCodeAsync } from 'expo-auth-session/build/TokenRequest';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { UserError } from '@/utils/user-error';

import { randomId } from './random-id';
import { returnAddress } from './return-address';

// By file: the package's index would add its hooks and providers to the web bundle.

const TIMEOUT_MS = 15_000;

/** The package's own requests have no time limit. */
const inTime = <Answer>(request: Promise<Answer>) =>
  new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The issuer did not answer.')), TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });

// A browser blocks a popup that opens long after the tap, so a second try does not wait again.
const documents = new Map<string, DiscoveryDocument>();

async function askIssuer({ issuer, clientId }: Issuer): Promise<IdentityProof | null> {
  const discovery =
    documents.get(issuer) ?? (await inTime(fetchDiscoveryAsync(issuer.replace(/\/$/, ''))));
  if (discovery.authorizationEndpoint) documents.set(issuer, discovery);

  const nonce = randomId();
  const client = { clientId, redirectUri: returnAddress() };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('The issuer refused the request.');
  }
  if (result.type !== 'success') return null;

  const grant = {
    ...client,
    code: result.params.code ?? '',
    extraParams: { code_verifier: request.codeVerifier ?? '' },
  };
  const { idToken } = await inTime(exchangeCodeAsync(grant, discovery));
  if (!idToken) throw new Error('The issuer sent no identity token.');
  return { idToken, nonce };
}

/** Signs in at the issuer, in the system's browser, by code and PKCE. Null if the user backs out. */
export const proveIdentity = (issuer: Issuer) =>
  askIssuer(issuer).catch((cause: unknown) => {
    const blocked = (cause as { code?: unknown }).code === 'ERR_WEB_BROWSER_BLOCKED';
    const message = blocked
      ? 'Your browser blocked the sign-in window. Allow pop-ups, then try again.'
      : `We could not sign you in with ${issuer.name}. Try again, or use your email.`;
    throw new UserError(message, { cause });
  });
