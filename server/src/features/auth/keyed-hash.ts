import { createHmac } from 'node:crypto';
import type { Context } from '../../context';
import { perContext } from '../../per-context';

const cache = perContext((): { key?: string } => ({}));

/**
 * Hashes a guessable value with the installation's key, which is in the database so that all
 * processes share it. Call it outside a transaction: the first call reads the key.
 */
export async function keyedHash(ctx: Context, ...parts: string[]) {
  const known = cache(ctx);
  known.key ??= (await ctx.db('secrets').where({ name: 'hash_key' }).first())?.value;
  if (known.key === undefined) throw new Error('The database has lost its hash key.');
  return createHmac('sha256', known.key).update(JSON.stringify(parts)).digest('base64url');
}
