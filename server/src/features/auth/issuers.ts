import type { Issuer } from '@hjs/domain/schemas/sign-in';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context';
import { trustedUrl } from '../../issuer-list';
import { perContext } from '../../per-context';
import type { DueWork } from '../../scheduler/due-work';

// With the 5 s that jose allows for the keys, still under the app's 15 s.
const DISCOVERY_TIMEOUT_MS = 5000;

interface Discovered {
  keys: JWTVerifyGetKey;
  tokenOrigin: string;
}

const discovered = perContext(() => new Map<string, Discovered>());

async function readDiscovery(issuer: string): Promise<Discovered> {
  const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const signal = AbortSignal.timeout(DISCOVERY_TIMEOUT_MS);
  const answer = await fetch(address, { signal, redirect: 'error' });
  if (!answer.ok) throw new Error(`${address} answered ${answer.status}.`);
  const document = z
    .object({ issuer: z.literal(issuer), jwks_uri: trustedUrl, token_endpoint: trustedUrl })
    .parse(await answer.json());
  return {
    keys: createRemoteJWKSet(new URL(document.jwks_uri)),
    tokenOrigin: new URL(document.token_endpoint).origin,
  };
}

/** Reads the issuer's discovery document once. Its keys follow a rotation by themselves. */
export async function discover(ctx: Context, { issuer }: Issuer) {
  const found = discovered(ctx).get(issuer) ?? (await readDiscovery(issuer));
  discovered(ctx).set(issuer, found);
  return found;
}

/** Where the web app has to connect for platform sign-in. */
export const issuerOrigins = (ctx: Context) =>
  new Set([
    ...ctx.settings.issuers.map(({ issuer }) => new URL(issuer).origin),
    ...[...discovered(ctx).values()].map(({ tokenOrigin }) => tokenOrigin),
  ]);

/** Ahead of any sign-in, because the web app's page must already allow the token endpoint. */
export const issuerDiscovery: DueWork = {
  name: 'issuer discovery',
  async run(ctx) {
    for (const one of ctx.settings.issuers) {
      await discover(ctx, one).catch((error: unknown) =>
        ctx.log.warn('An issuer could not be read', { issuer: one.issuer, reason: String(error) }),
      );
    }
  },
};
