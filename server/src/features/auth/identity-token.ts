import { createHash } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { email } from '@hjs/domain/schemas/fields';
import type { IdentityProof } from '@hjs/domain/schemas/sign-in';
import { decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { IssuerSetting } from '../../issuer-list';
import { discover, findIssuer, issuerUnavailable } from './issuers';

const CLOCK_TOLERANCE_SECONDS = 30;

/** No token is accepted for this long, whatever the difference between two processes' clocks. */
export const TOKEN_LIFE_MS = 2 * LIMITS.identityTokenMinutes * MINUTE_MS;

export const invalidToken = () =>
  new ApiError(401, 'invalid_token', 'We could not confirm that sign-in. Try again.');

/** All that the issuer, and any address, gets to see of a nonce. */
export const hashNonce = (nonce: string) => createHash('sha256').update(nonce).digest('hex');

const subject = z.string().regex(/^\P{Cc}{1,255}$/u);

// Some issuers send the flag as text, and "false" is truthy.
const verifiedEmail = z.object({ email, email_verified: z.literal([true, 'true']) });

/** An issuer that cannot be reached is an outage, and says nothing about the token. */
const keysOf =
  (ctx: Context, issuer: IssuerSetting): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await (await discover(ctx, issuer)).keys(header, token);
    } catch (error) {
      const { JWKSNoMatchingKey, JWKSMultipleMatchingKeys, JOSENotSupported } = errors;
      const tokenFaults = [JWKSNoMatchingKey, JWKSMultipleMatchingKeys, JOSENotSupported];
      if (tokenFaults.some((fault) => error instanceof fault)) throw error;
      throw issuerUnavailable(ctx, issuer, error);
    }
  };

async function verify(ctx: Context, idToken: string) {
  const issuer = findIssuer(ctx, decodeJwt(idToken).iss);
  if (!issuer) throw invalidToken();
  const clients = [issuer, issuer.ios, issuer.android, issuer.web];
  const audience = clients.flatMap((client) => client?.clientId ?? []);
  const { payload } = await jwtVerify(idToken, keysOf(ctx, issuer), {
    issuer: issuer.issuer,
    audience,
    requiredClaims: ['exp'],
    maxTokenAge: LIMITS.identityTokenMinutes * 60,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
    currentDate: ctx.clock.now(),
  });
  const askedByUs = audience.some((clientId) => clientId === payload.azp);
  if ([payload.aud].flat().length > 1 && !askedByUs) throw invalidToken();
  return { issuer, claims: payload };
}

/** Who the token says that its holder is. Whether it has been used before is the caller's check. */
export async function readIdentity(ctx: Context, { idToken, nonce }: IdentityProof) {
  const { issuer, claims } = await verify(ctx, idToken).catch((error: unknown) => {
    throw error instanceof ApiError ? error : invalidToken();
  });
  const nonceHash = hashNonce(nonce);
  const sub = subject.safeParse(claims.sub).data;
  if (sub === undefined || claims.nonce !== nonceHash) throw invalidToken();
  const verified = verifiedEmail.safeParse(claims).data;
  if (!verified) {
    const message = `${issuer.name} has not verified your email. Sign in with an emailed code.`;
    throw new ApiError(401, 'email_unverified', message);
  }
  return { issuer: issuer.issuer, subject: sub, email: verified.email, nonceHash };
}
