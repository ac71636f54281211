import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Context } from './context';

export const randomToken = (bits: 128 | 256) => randomBytes(bits / 8).toString('base64url');

/** Whether `randomToken(128)` could have made it. */
export const isLinkToken = (text: string) => /^[\w-]{22}$/.test(text);

/** How a random token is stored. It cannot be guessed, so the hash needs no key. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/**
 * Hashes a guessable value with the installation's key, which is in the database so that all
 * processes share it. Call it outside a transaction: it reads the key, which a restore may replace.
 */
export async function keyedHash(ctx: Context, ...parts: string[]) {
  const key = (await ctx.db('secrets').where({ name: 'hash_key' }).first())?.value;
  if (key === undefined) throw new Error('The database has lost its hash key.');
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
