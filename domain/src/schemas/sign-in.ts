import { z } from 'zod';
import { LIMITS } from '../limits';
import { email, requiredText } from './fields';
import { user } from './user';

export const codeRequest = z.object({ email });

/** An address that has seen many wrong guesses or requests gets long codes. */
export const CODE_DIGITS = { short: 6, long: 18 } as const;

export const sentCode = z.object({
  expiresInMinutes: z.int(),
  digits: z.int(),
  /** False when the address has had too many emails: the code in the latest one works again. */
  emailed: z.boolean(),
});
export type SentCode = z.infer<typeof sentCode>;

export const codeGuess = z.object({
  email,
  code: requiredText(LIMITS.typedCodeLength, 'Enter the code from the email.'),
});

export const appPlatform = z.enum(['ios', 'android', 'web']);
export type AppPlatform = z.infer<typeof appPlatform>;

const client = z.object({
  clientId: z.string(),
  /** The issuer answers to the server, which also exchanges the code. */
  viaServer: z.boolean().optional(),
});

/** An OpenID Connect issuer that the operator has configured. A platform may have its own client. */
export const issuer = z.object({
  name: z.string(),
  issuer: z.string(),
  ...client.shape,
  ios: client.optional(),
  android: client.optional(),
  web: client.optional(),
});
export type Issuer = z.infer<typeof issuer>;

/**
 * The token's `nonce` claim is the SHA-256 of `nonce`, in hex. The issuer never sees `nonce`
 * itself, so a token is of no use to anyone but the app that asked for it.
 */
export const identityProof = z.object({
  idToken: requiredText(LIMITS.identityTokenLength, 'Send the identity token.'),
  nonce: requiredText(LIMITS.nonceLength, 'Send the nonce.'),
});
export type IdentityProof = z.infer<typeof identityProof>;

/** An issuer's code is of no use without the verifier and the nonce, which never leave in an address. */
export const identityCode = z.object({
  issuer: requiredText(LIMITS.urlLength, 'Send the issuer.'),
  platform: appPlatform,
  code: requiredText(LIMITS.identityTokenLength, 'Send the code.'),
  codeVerifier: requiredText(LIMITS.nonceLength, 'Send the code verifier.'),
  nonce: identityProof.shape.nonce,
});
export type IdentityCode = z.infer<typeof identityCode>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;
