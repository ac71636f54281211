import type { Knex } from 'knex';
import { runVerbatim } from '../sql';

/** Much like autovacuum's rule: a tenth of the rows changed, or the transaction ids grew old. */
const TABLES_IN_NEED = `
  SELECT c.oid::regclass::text AS name
  FROM pg_class c JOIN pg_stat_all_tables s ON s.relid = c.oid
  WHERE c.relkind IN ('r', 't') AND (
    s.n_dead_tup + s.n_ins_since_vacuum > 50 + 0.1 * c.reltuples
    OR age(c.relfrozenxid) > 160000000
  )`;

/** One table at a time, and only those in need, because each statement blocks the process. */
export async function maintainEngine(knex: Knex): Promise<void> {
  await knex.raw('SELECT pg_stat_force_next_flush()');
  const { rows } = await knex.raw<{ rows: { name: string }[] }>(TABLES_IN_NEED);
  for (const { name } of rows) await runVerbatim(knex, 'vacuum', `VACUUM (ANALYZE) ${name}`);
  await knex.raw('CHECKPOINT');
}
