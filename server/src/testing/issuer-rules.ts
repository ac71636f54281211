import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import type { ClientMetadata, Configuration, Provider } from 'oidc-provider';

/** How a test issuer behaves, and what its operator would put in OIDC_ISSUERS. */
interface IssuerRules {
  name: string;
  algorithm: 'ES256' | 'RS256';
  setting: object;
  clients: ClientMetadata[];
  configuration?: Configuration;
  /** The claims of anyone who signs in. */
  claims: object;
  /** What it answers when someone declines. */
  declined: string;
  apply?: (provider: Provider) => void;
  cleanUp?: () => void;
}

export const CLIENT_ID = 'jobs-app';
export const ANDROID_CLIENT_ID = 'jobs-android';

/** One public client, beside one for iOS and one with a secret for Android. Its answers are redirects. */
export const plainRules = (name = 'Harbor ID'): IssuerRules => ({
  name,
  algorithm: 'ES256',
  setting: {
    clientId: CLIENT_ID,
    ios: { clientId: 'jobs-ios', viaServer: true },
    android: { clientId: ANDROID_CLIENT_ID, clientSecret: 'a secret: with+signs' },
  },
  clients: [
    { client_id: CLIENT_ID, token_endpoint_auth_method: 'none' },
    { client_id: 'jobs-ios', token_endpoint_auth_method: 'none' },
    { client_id: ANDROID_CLIENT_ID, client_secret: 'a secret: with+signs' },
  ],
  configuration: { clientAuthMethods: ['none', 'client_secret_basic'] },
  claims: { email_verified: true },
  declined: 'access_denied',
  apply(provider) {
    provider.use(async (ctx, next) => {
      await next();
      if (ctx.path.startsWith('/.well-known/')) ctx.body.response_modes_supported = ['query'];
    });
  },
});

/** A "Web application" client: a fixed secret, even with PKCE. */
export function googleRules(): IssuerRules {
  const [clientId, clientSecret] = ['1234-jobs.apps.googleusercontent.com', 'fixed-secret'];
  return {
    name: 'Google',
    algorithm: 'RS256',
    setting: { clientId, clientSecret },
    clients: [{ client_id: clientId, client_secret: clientSecret }],
    configuration: { clientAuthMethods: ['client_secret_post', 'client_secret_basic'] },
    claims: { email_verified: true },
    declined: 'access_denied',
  };
}

const SIX_MONTHS_SECONDS = 15_777_000;

/** A Services ID: a signed secret in the body, a form whenever the email is asked for, and no PKCE. */
export function appleRules(): IssuerRules {
  const [clientId, teamId, keyId] = ['org.example.jobs.sign-in', 'TEAM123456', 'KEY1234567'];
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const folder = mkdtempSync(join(tmpdir(), 'hjs-apple-'));
  const file = join(folder, `AuthKey_${keyId}.p8`);
  writeFileSync(file, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  async function isSecret(secret: string, audience: string) {
    const { payload } = await jwtVerify(secret, publicKey, {
      ...{ algorithms: ['ES256'], issuer: teamId, subject: clientId, audience },
      requiredClaims: ['iat', 'exp'],
    });
    const lifetime = payload.exp! - payload.iat!;
    return decodeProtectedHeader(secret).kid === keyId && lifetime <= SIX_MONTHS_SECONDS;
  }

  return {
    name: 'Apple',
    algorithm: 'RS256',
    setting: { clientId, appleKey: { teamId, keyId, file } },
    clients: [
      {
        client_id: clientId,
        client_secret: 'never compared',
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    configuration: { clientAuthMethods: ['client_secret_post'] },
    claims: { email_verified: 'true' },
    declined: 'user_cancelled_authorize',
    apply(provider) {
      provider.Client.prototype.compareClientSecret = (secret) =>
        isSecret(secret, provider.issuer).catch(() => false);
      provider.use(async (ctx, next) => {
        if (ctx.path === '/auth') {
          const { code_challenge, code_challenge_method, ...query } = ctx.query;
          if (query.response_mode !== 'form_post') ctx.throw(400, 'The email needs form_post.');
          if (ctx.querystring.includes('+')) ctx.throw(400, 'Separate scopes with %20.');
          ctx.query = query;
        }
        if (ctx.path === '/token') {
          // oidc-provider takes a body that has been read already from here.
          const body = new URLSearchParams(await text(ctx.req));
          body.delete('code_verifier');
          Object.assign(ctx.req, { body: body.toString() });
        }
        await next();
      });
    },
    cleanUp: () => rmSync(folder, { recursive: true }),
  };
}
