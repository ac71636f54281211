import { z } from 'zod';
import { email, requiredText } from './fields';
import { user } from './user';

export const codeRequest = z.object({ email });

export const codeGuess = z.object({
  email,
  code: requiredText(20, 'Enter the six-digit code.'),
});

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;
