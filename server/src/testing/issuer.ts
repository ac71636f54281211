import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SIGN_IN_CALLBACK_PATH } from '@hjs/domain/api/auth';
import { SignJWT } from 'jose';
import { Provider } from 'oidc-provider';
import { ANDROID_CLIENT_ID, CLIENT_ID, plainRules } from './issuer-rules';

const sha256 = (text: string, encoding: 'hex' | 'base64url') =>
  createHash('sha256').update(text).digest(encoding);

/** What an app keeps to itself while it signs in, and what it shows of that. */
export function newAttempt() {
  const [nonce, codeVerifier] = [randomUUID(), randomUUID() + randomUUID()];
  return {
    secrets: { nonce, codeVerifier },
    shown: { nonce: sha256(nonce, 'hex'), code_challenge: sha256(codeVerifier, 'base64url') },
  };
}

const SCOPE = 'openid email';

/** oidc-provider on loopback, with a sign-in page that has nothing to ask. */
export async function startIssuer(rules = plainRules()) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const alg = rules.algorithm;
  const { privateKey } =
    alg === 'RS256'
      ? generateKeyPairSync('rsa', { modulusLength: 2048 })
      : generateKeyPairSync('ec', { namedCurve: 'P-256' });

  const people = new Map<string, object>();
  const redirects = new Set<string>();
  let visitor: object | null = null;

  const provider = new Provider(url, {
    clients: rules.clients,
    clientDefaults: {
      id_token_signed_response_alg: alg,
      redirect_uris: ['https://unused.example'],
    },
    jwks: { keys: [{ ...privateKey.export({ format: 'jwk' }), kid: 'first' }] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    clientBasedCORS: () => true,
    renderError: (ctx, error) => void (ctx.body = error),
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ ...people.get(sub), sub }) }),
    ...rules.configuration,
  });
  // The server under test gets its port after the issuer has its own.
  provider.Client.prototype.redirectUriAllowed = (address) => redirects.has(address);
  rules.apply?.(provider);

  async function approve(clientId: string, claims: object) {
    const accountId = randomUUID();
    people.set(accountId, { ...rules.claims, ...claims });
    const grant = new provider.Grant({ accountId, clientId });
    grant.addOIDCScope(SCOPE);
    return { accountId, grantId: await grant.save() };
  }

  provider.use(async (ctx, next) => {
    if (!ctx.path.startsWith('/interaction/')) return next();
    const { params } = await provider.interactionDetails(ctx.req, ctx.res);
    const approved = visitor && (await approve(String(params.client_id), visitor));
    const result = approved
      ? { login: { accountId: approved.accountId }, consent: { grantId: approved.grantId } }
      : { error: rules.declined };
    ctx.redirect(await provider.interactionResult(ctx.req, ctx.res, result));
  });
  server.on('request', provider.callback());

  return {
    /** Its entry in OIDC_ISSUERS. */
    setting: { name: rules.name, issuer: url, ...rules.setting },
    /** Registers a redirect address. */
    allow: (address: string) => void redirects.add(address),
    /** Who signs in through a browser from now on; with null, they decline. */
    signsIn: (claims: object | null) => void (visitor = claims),
    /** A body for `POST /auth/platform`, right in all but these claims. */
    async proof(claims: object, now = new Date()) {
      const { secrets, shown } = newAttempt();
      const iat = Math.floor(now.getTime() / 1000);
      const right = {
        ...{ iss: url, aud: CLIENT_ID, sub: randomUUID(), email_verified: true },
        ...{ iat, nbf: iat, exp: iat + 3600, nonce: shown.nonce },
      };
      const token = new SignJWT({ ...right, ...claims }).setProtectedHeader({ alg, kid: 'first' });
      return { idToken: await token.sign(privateKey), nonce: secrets.nonce };
    },
    /** A body for `POST /auth/platform/code`, without the trip through a browser. */
    async grant(publicUrl: string, claims: object) {
      const { secrets, shown } = newAttempt();
      const code = new provider.AuthorizationCode({
        ...(await approve(ANDROID_CLIENT_ID, claims)),
        client: (await provider.Client.find(ANDROID_CLIENT_ID))!,
        ...{ scope: SCOPE, gty: 'authorization_code', nonce: shown.nonce },
        ...{ codeChallenge: shown.code_challenge, codeChallengeMethod: 'S256' },
        redirectUri: publicUrl + SIGN_IN_CALLBACK_PATH,
      });
      return { issuer: url, platform: 'android' as const, code: await code.save(), ...secrets };
    },
    async stop() {
      rules.cleanUp?.();
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type TestIssuer = Awaited<ReturnType<typeof startIssuer>>;
