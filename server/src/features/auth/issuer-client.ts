import { SIGN_IN_CALLBACK_PATH } from '@hjs/domain/api/auth';
import type { AppPlatform, IdentityCode, IdentityProof } from '@hjs/domain/schemas/sign-in';
import { SignJWT } from 'jose';
import * as openid from 'openid-client';
import type { Context } from '../../context';
import type { ClientSetting, IssuerSetting } from '../../issuer-list';
import { hashNonce, invalidToken } from './identity-token';
import {
  allowLoopback,
  discover,
  findIssuer,
  goesViaServer,
  ISSUER_TIMEOUT_SECONDS,
  issuerUnavailable,
} from './issuers';

export const callbackUrl = (ctx: Context) => ctx.settings.publicUrl + SIGN_IN_CALLBACK_PATH;

function secretOf({ issuer }: IssuerSetting, { clientId, clientSecret, appleKey }: ClientSetting) {
  if (!appleKey) return clientSecret;
  return new SignJWT({ iss: appleKey.teamId, sub: clientId, aud: issuer })
    .setProtectedHeader({ alg: 'ES256', kid: appleKey.keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(appleKey.key);
}

function authentication(metadata: openid.ServerMetadata, secret: string | undefined) {
  if (secret === undefined) return openid.None();
  const inBody = metadata.token_endpoint_auth_methods_supported?.includes('client_secret_post');
  return inBody ? openid.ClientSecretPost(secret) : openid.ClientSecretBasic(secret);
}

/** The issuer's client for a platform, if it is one that goes through the server. */
export async function openClient(ctx: Context, asked: { issuer: string; platform: AppPlatform }) {
  const issuer = findIssuer(ctx, asked.issuer);
  const client = issuer?.[asked.platform] ?? issuer;
  if (!issuer || !client || !goesViaServer(client)) throw invalidToken();
  const { metadata } = await discover(ctx, issuer).catch((error: unknown) => {
    throw issuerUnavailable(ctx, issuer, error);
  });
  const auth = authentication(metadata, await secretOf(issuer, client));
  const config = new openid.Configuration(metadata, client.clientId, undefined, auth);
  config.timeout = ISSUER_TIMEOUT_SECONDS;
  allowLoopback(config);
  return { issuer, config };
}

/** Whether the code or its token is at fault, and not the issuer or our settings. */
function isRefusal(error: unknown) {
  if (error instanceof openid.ResponseBodyError) {
    return ['invalid_grant', 'invalid_request'].includes(error.error);
  }
  return error instanceof openid.ClientError && error.code === 'OAUTH_JWT_CLAIM_COMPARISON_FAILED';
}

/** Gets the identity token for a code. Apple has no PKCE, so there the nonce alone ties it to the app. */
export async function exchangeCode(ctx: Context, grant: IdentityCode): Promise<IdentityProof> {
  const { code, codeVerifier, nonce } = grant;
  const { issuer, config } = await openClient(ctx, grant);
  // The callback has already compared the answer's own `iss`.
  const answer = new URLSearchParams({ code, iss: issuer.issuer });
  try {
    const tokens = await openid.authorizationCodeGrant(
      config,
      new URL(`${callbackUrl(ctx)}?${answer.toString()}`),
      { pkceCodeVerifier: codeVerifier, expectedNonce: hashNonce(nonce) },
    );
    return { idToken: tokens.id_token ?? '', nonce };
  } catch (error) {
    if (isRefusal(error)) throw invalidToken();
    const reason = error instanceof openid.ResponseBodyError ? error.error : error;
    throw issuerUnavailable(ctx, issuer, reason);
  }
}
