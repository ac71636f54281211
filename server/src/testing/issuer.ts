import { createHash, randomUUID } from 'node:crypto';
import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';

export const CLIENT_ID = 'jobs-app';

/** An OpenID Connect issuer on loopback, which approves every request at once. */
export async function startIssuer(name = 'Harbor ID') {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('ES256', { kid: 'first' });
  await mock.start(0, '127.0.0.1');
  const url = `http://127.0.0.1:${mock.address().port}`;
  mock.issuer.url = url;

  return {
    mock,
    /** Its entry in OIDC_ISSUERS. */
    setting: { name, issuer: url, clientId: CLIENT_ID },
    /** Who signs in through a browser from now on. */
    signsIn(claims: object) {
      mock.service.on('beforeTokenSigning', ({ payload }: MutableToken) => {
        Object.assign(payload, claims);
      });
    },
    /** A body for `POST /auth/platform`, right in all but these claims. */
    async proof(claims: object, now = new Date()) {
      const nonce = randomUUID();
      const iat = Math.floor(now.getTime() / 1000);
      const right = {
        ...{ aud: CLIENT_ID, sub: randomUUID(), email_verified: true },
        ...{ iat, nbf: iat, exp: iat + 3600 },
        nonce: createHash('sha256').update(nonce).digest('hex'),
      };
      const idToken = await mock.issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, right, claims),
      });
      return { idToken, nonce };
    },
    stop: () => mock.stop(),
  };
}

export type TestIssuer = Awaited<ReturnType<typeof startIssuer>>;
