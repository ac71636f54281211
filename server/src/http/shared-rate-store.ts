import type { Store } from 'express-rate-limit';
import type { Context } from '../context';
import { keyedHash } from '../tokens';

/** An express-rate-limit store in the database. Addresses are kept only as keyed hashes. */
export function sharedRateStore(ctx: Context): Store {
  let windowMs = 0;
  const counter = async (address: string) => ({ key: await keyedHash(ctx, 'network', address) });
  return {
    init(options) {
      windowMs = options.windowMs;
    },
    async increment(address) {
      const now = ctx.clock.now();
      const { rows } = await ctx.db.raw<{ rows: [{ hits: number; resetsAt: Date }] }>(
        `insert into rate_counters as old (key, hits, resets_at) values (:key, 1, :resetsAt)
         on conflict (key) do update set
           hits = case when old.resets_at > :now then old.hits + 1 else 1 end,
           resets_at = case when old.resets_at > :now then old.resets_at else excluded.resets_at end
         returning hits, resets_at`,
        { ...(await counter(address)), now, resetsAt: new Date(now.getTime() + windowMs) },
      );
      return { totalHits: rows[0].hits, resetTime: rows[0].resetsAt };
    },
    async decrement(address) {
      const where = await counter(address);
      await ctx.db('rateCounters').where(where).decrement('hits');
    },
    async resetKey(address) {
      const where = await counter(address);
      await ctx.db('rateCounters').where(where).delete();
    },
  };
}
