import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (bits: 128 | 256) => randomBytes(bits / 8).toString('base64url');

/** How a random token is stored. It cannot be guessed, so the hash needs no key. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
