import { z } from 'zod';
import { LIMITS } from '../limits';
import { email, requiredText } from './fields';
import { user } from './user';

export const codeRequest = z.object({ email });

export const codeGuess = z.object({
  email,
  code: requiredText(LIMITS.typedCodeLength, 'Enter the six-digit code.'),
});

/** An OpenID Connect issuer that the operator has configured. */
export const issuer = z.object({ name: z.string(), issuer: z.string(), clientId: z.string() });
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

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;
