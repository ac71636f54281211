import { SIGN_IN_START_PATH } from '@hjs/domain/api/auth';
import {
  appPlatform,
  type IdentityCode,
  type IdentityProof,
  type Issuer,
} from '@hjs/domain/schemas/sign-in';
import { AuthRequest } from 'expo-auth-session/build/AuthRequest';
import { fetchDiscoveryAsync, type DiscoveryDocument } from 'expo-auth-session/build/Discovery';
import { exchangeCodeAsync } from 'expo-auth-session/build/TokenRequest';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';

import { UserError } from '@/utils/user-error';

import { randomId } from './random-id';
import { returnAddress } from './return-address';
import { SERVER_URL } from './server-url';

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

async function discover(issuer: string) {
  const discovery =
    documents.get(issuer) ?? (await inTime(fetchDiscoveryAsync(issuer.replace(/\/$/, ''))));
  if (discovery.authorizationEndpoint) documents.set(issuer, discovery);
  return discovery;
}

/** Opens the browser, and gives the code with what proves that we asked for it. */
async function askForCode(clientId: string, discovery: DiscoveryDocument, extraParams = {}) {
  const nonce = randomId();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const request = new AuthRequest({
    clientId,
    redirectUri: returnAddress(),
    scopes: ['openid', 'email'],
    extraParams: { ...extraParams, nonce: nonceHash },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('The issuer refused the request.');
  }
  if (result.type !== 'success') return null;
  return { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', nonce };
}

async function askIssuer(one: Issuer): Promise<IdentityProof | IdentityCode | null> {
  const asked = { issuer: one.issuer, platform: appPlatform.parse(Platform.OS) };
  const { clientId, viaServer } = one[asked.platform] ?? one;
  if (viaServer) {
    const server = { authorizationEndpoint: SERVER_URL + SIGN_IN_START_PATH };
    const grant = await askForCode(clientId, server, asked);
    return grant && { ...asked, ...grant };
  }

  const discovery = await discover(one.issuer);
  const grant = await askForCode(clientId, discovery);
  if (!grant) return null;
  const { code, codeVerifier, nonce } = grant;
  const extraParams = { code_verifier: codeVerifier };
  const { idToken } = await inTime(
    exchangeCodeAsync({ clientId, redirectUri: returnAddress(), code, extraParams }, discovery),
  );
  if (!idToken) throw new Error('The issuer sent no identity token.');
  return { idToken, nonce };
}

/**
 * Signs in at the issuer, in the system's browser. Gives an identity token, or the code where only
 * the server can exchange it, or null if the user backs out.
 */
export const proveIdentity = (issuer: Issuer) =>
  askIssuer(issuer).catch((cause: unknown) => {
    const blocked = (cause as { code?: unknown }).code === 'ERR_WEB_BROWSER_BLOCKED';
    const message = blocked
      ? 'Your browser blocked the sign-in window. Allow pop-ups, then try again.'
      : `We could not sign you in with ${issuer.name}. Try again, or use your email.`;
    throw new UserError(message, { cause });
  });
