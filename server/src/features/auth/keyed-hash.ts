import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/**
 * Hashes a guessable value with the installation's key, which is in the database so that all
 * processes share it. Call it outside a transaction: it reads the key, which a restore may replace.
 */
export async function keyedHash(ctx: Context, ...parts: string[]) {
  const key = (await ctx.db('secrets').where({ name: 'hash_key' }).first())?.value;
  if (key === undefined) throw new Error('The database has lost its hash key.');
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
