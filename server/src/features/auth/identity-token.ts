import { createHash } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { email } from '@hjs/domain/schemas/fields';
import type { IdentityProof, Issuer } from '@hjs/domain/schemas/sign-in';
import { decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import { discover } from './issuers';

const CLOCK_TOLERANCE_SECONDS = 30;

/** No token is accepted for this long, whatever the difference between two processes' clocks. */
export const TOKEN_LIFE_MS = 2 * LIMITS.identityTokenMinutes * MINUTE_MS;

export const invalidToken = () =>
  new ApiError(401, 'invalid_token', 'We could not confirm that sign-in. Try again.');

const subject = z.string().regex(/^\P{Cc}{1,255}$/u);

// Some issuers send the flag as text, and "false" is truthy.
const verifiedEmail = z.object({ email, email_verified: z.literal([true, 'true']) });

/** An issuer that cannot be reached is an outage, and says nothing about the token. */
const keysOf =
  (ctx: Context, issuer: Issuer): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await (await discover(ctx, issuer)).keys(header, token);
    } catch (error) {
      const { JWKSNoMatchingKey, JWKSMultipleMatchingKeys, JOSENotSupported } = errors;
      const tokenFaults = [JWKSNoMatchingKey, JWKSMultipleMatchingKeys, JOSENotSupported];
      if (tokenFaults.some((fault) => error instanceof fault)) throw error;
      ctx.log.warn('An issuer could not be read', { issuer: issuer.issuer, reason: String(error) });
      const message = `We could not reach ${issuer.name}. Try again, or sign in with your email.`;
      throw new ApiError(503, 'issuer_unavailable', message);
    }
  };

async function verify(ctx: Context, idToken: string) {
  // The token only picks among the operator's issuers, so it cannot send us to an address.
  const { iss } = decodeJwt(idToken);
  const issuer = ctx.settings.issuers.find((one) => one.issuer === iss);
  if (!issuer) throw invalidToken();
  const { payload } = await jwtVerify(idToken, keysOf(ctx, issuer), {
    issuer: issuer.issuer,
    audience: issuer.clientId,
    requiredClaims: ['exp'],
    maxTokenAge: LIMITS.identityTokenMinutes * 60,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
    currentDate: ctx.clock.now(),
  });
  if ([payload.aud].flat().length > 1 && payload.azp !== issuer.clientId) throw invalidToken();
  return { issuer, claims: payload };
}

/** Who the token says that its holder is. Whether it has been used before is the caller's check. */
export async function readIdentity(ctx: Context, { idToken, nonce }: IdentityProof) {
  const { issuer, claims } = await verify(ctx, idToken).catch((error: unknown) => {
    throw error instanceof ApiError ? error : invalidToken();
  });
  const nonceHash = createHash('sha256').update(nonce).digest('hex');
  const sub = subject.safeParse(claims.sub).data;
  if (sub === undefined || claims.nonce !== nonceHash) throw invalidToken();
  const verified = verifiedEmail.safeParse(claims).data;
  if (!verified) {
    const message = `${issuer.name} has not verified your email. Sign in with an emailed code.`;
    throw new ApiError(401, 'email_unverified', message);
  }
  return { issuer: issuer.issuer, subject: sub, email: verified.email, nonceHash };
}
