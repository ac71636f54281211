import { z } from 'zod';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/** Keys that arrive over plain HTTP could be anyone's, unless they come from this machine. */
export const trustedUrl = z
  .url({ abort: true, error: 'must be a URL like https://id.example.org' })
  .refine((url) => url.startsWith('https://') || LOOPBACK.test(url), 'must be https');

const text = z.string('is required').trim().min(1, 'is required');
const SHAPE = 'must be JSON like [{"name":"…","issuer":"https://…","clientId":"…"}]';

/** The OIDC_ISSUERS setting. Unknown fields are refused, since `GET /meta` publishes the list. */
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
  .pipe(z.array(z.strictObject({ name: text, issuer: trustedUrl, clientId: text }, SHAPE), SHAPE))
  .refine(
    (list) => new Set(list.map(({ issuer }) => issuer)).size === list.length,
    'must name each issuer once',
  );
