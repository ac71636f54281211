import type { Issuer } from '@hjs/domain/schemas/sign-in';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import {
  allowInsecureRequests,
  discovery,
  type Configuration,
  type ServerMetadata,
} from 'openid-client';
import { z } from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import { trustedUrl, type ClientSetting, type IssuerSetting } from '../../issuer-list';
import { perContext } from '../../per-context';
import type { DueWork } from '../../scheduler/due-work';

// For each request. With the 5 s that jose allows for the keys, still under the app's 15 s.
export const ISSUER_TIMEOUT_SECONDS = 4;

/** Lets a client use http, which `trustedUrl` confines to this machine. */
// eslint-disable-next-line @typescript-eslint/no-deprecated -- marked so only to stand out.
export const allowLoopback: (config: Configuration) => void = allowInsecureRequests;

/** A secret stays on the server, so its client's sign-ins pass through the server. */
export const goesViaServer = ({ clientSecret, appleKey, viaServer }: ClientSetting) =>
  Boolean(clientSecret ?? appleKey ?? viaServer);

const presentClient = (client: ClientSetting) => ({
  clientId: client.clientId,
  ...(goesViaServer(client) && { viaServer: true }),
});

export const presentIssuer = (one: IssuerSetting): Issuer => ({
  name: one.name,
  issuer: one.issuer,
  ...presentClient(one),
  ios: one.ios && presentClient(one.ios),
  android: one.android && presentClient(one.android),
  web: one.web && presentClient(one.web),
});

/** A request only picks among the operator's issuers, so it cannot send us to an address. */
export const findIssuer = (ctx: Context, issuer: unknown) =>
  ctx.settings.issuers.find((one) => one.issuer === issuer);

/** Logs why an issuer is of no use, and gives the error that its users see. */
export function issuerUnavailable(ctx: Context, { name, issuer }: IssuerSetting, cause: unknown) {
  ctx.log.warn('An issuer could not be used', { issuer, reason: String(cause) });
  const message = `We could not reach ${name}. Try again, or sign in with your email.`;
  return new ApiError(503, 'issuer_unavailable', message);
}

interface Discovered {
  metadata: ServerMetadata;
  keys: JWTVerifyGetKey;
  tokenOrigin: string;
}

const discovered = perContext(() => new Map<string, Discovered>());

async function readDiscovery({ issuer, clientId }: IssuerSetting): Promise<Discovered> {
  const options = { timeout: ISSUER_TIMEOUT_SECONDS, execute: [allowLoopback] };
  const found = await discovery(new URL(issuer), clientId, undefined, undefined, options);
  const metadata = found.serverMetadata();
  const checked = z
    .object({
      issuer: z.literal(issuer),
      jwks_uri: trustedUrl,
      authorization_endpoint: trustedUrl,
      token_endpoint: trustedUrl,
    })
    .parse(metadata);
  return {
    metadata,
    keys: createRemoteJWKSet(new URL(checked.jwks_uri)),
    tokenOrigin: new URL(checked.token_endpoint).origin,
  };
}

/** Reads the issuer's discovery document once. Its keys follow a rotation by themselves. */
export async function discover(ctx: Context, one: IssuerSetting) {
  const found = discovered(ctx).get(one.issuer) ?? (await readDiscovery(one));
  discovered(ctx).set(one.issuer, found);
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
      await discover(ctx, one).catch((error: unknown) => issuerUnavailable(ctx, one, error));
    }
  },
};
