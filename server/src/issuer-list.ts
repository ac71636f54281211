import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/** Keys that arrive over plain HTTP could be anyone's, unless they come from this machine. */
export const trustedUrl = z
  .url({ abort: true, error: 'must be a URL like https://id.example.org' })
  .refine((url) => url.startsWith('https://') || LOOPBACK.test(url), 'must be https');

const text = z.string('is required').trim().min(1, 'is required');
const SHAPE = 'must be JSON like [{"name":"…","issuer":"https://…","clientId":"…"}]';

const signingKey = text
  .transform((file, context): unknown => {
    try {
      return createPrivateKey(readFileSync(file));
    } catch (error) {
      context.addIssue(`must be the path of Apple's .p8 file (${(error as Error).message})`);
      return z.NEVER;
    }
  })
  .pipe(
    z.custom<KeyObject>(
      (key) => (key as KeyObject).asymmetricKeyDetails?.namedCurve === 'prime256v1',
      'must hold a P-256 key',
    ),
  );

const fields = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.strictObject(shape, `must be JSON with only the fields ${Object.keys(shape).join(', ')}`);

const appleKey = fields({ teamId: text, keyId: text, file: signingKey }).transform(
  ({ file, ...ids }) => ({ ...ids, key: file }),
);

const client = fields({
  clientId: text,
  clientSecret: text.optional(),
  /** Apple has no fixed secret: one is signed with this key for each sign-in. */
  appleKey: appleKey.optional(),
  viaServer: z.literal(true, 'must be true, or left out').optional(),
});
export type ClientSetting = z.infer<typeof client>;

const issuer = fields({
  name: text,
  issuer: trustedUrl,
  ...client.shape,
  ios: client.optional(),
  android: client.optional(),
  web: client.optional(),
});
export type IssuerSetting = z.infer<typeof issuer>;

/** The OIDC_ISSUERS setting. It holds secrets: `presentIssuer` is what the app may see. */
export const issuerList = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(SHAPE);
      return z.NEVER;
    }
  })
  .pipe(z.array(issuer, SHAPE))
  .refine(
    (list) => new Set(list.map(({ issuer }) => issuer)).size === list.length,
    'must name each issuer once',
  );
