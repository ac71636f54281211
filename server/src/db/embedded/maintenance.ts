import type { Knex } from 'knex';
import { runVerbatim } from '../sql';

/**
 * Much like autovacuum's rule: a tenth of the rows changed, or the transaction ids grew old. The
 * counts of changed rows end with the process, so growth and a column without statistics count too.
 */
const TABLES_IN_NEED = `
  SELECT c.oid::regclass::text AS name
  FROM pg_class c JOIN pg_stat_all_tables s ON s.relid = c.oid
  WHERE c.relkind IN ('r', 't') AND (
    s.n_dead_tup + s.n_ins_since_vacuum > 50 + 0.1 * c.reltuples
    OR age(c.relfrozenxid) > 160000000
    OR s.schemaname = current_schema() AND (
      pg_relation_size(c.oid) / 8192 > 10 + 1.1 * c.relpages
      OR c.reltuples > 50 AND EXISTS (
        SELECT FROM pg_attribute WHERE attrelid = c.oid AND attnum > 0 AND NOT attisdropped
        AND NOT EXISTS (SELECT FROM pg_statistic WHERE (starelid, staattnum) = (attrelid, attnum))
      )
    )
  )`;

/** One table at a time, and only those in need, because each statement blocks the process. */
export async function maintainEngine(knex: Knex): Promise<void> {
  await knex.raw('SELECT pg_stat_force_next_flush()');
  const { rows } = await knex.raw<{ rows: { name: string }[] }>(TABLES_IN_NEED);
  for (const { name } of rows) await runVerbatim(knex, 'vacuum', `VACUUM (ANALYZE) ${name}`);
  await knex.raw('CHECKPOINT');
}

const LOG_BYTES_PER_CHECKPOINT = 32 * 1024 * 1024;

const LOG_IS_LONG = `
  SELECT pg_current_wal_insert_lsn() - redo_lsn > ${LOG_BYTES_PER_CHECKPOINT} AS is_long
  FROM pg_control_checkpoint()`;

/** For the steps of bulk writes. The engine starts no checkpoint itself, however long its log. */
export async function keepLogShort({ knex, embedded }: { knex: Knex; embedded: boolean }) {
  if (!embedded) return;
  const { rows } = await knex.raw<{ rows: { isLong: boolean }[] }>(LOG_IS_LONG);
  if (rows[0]?.isLong) await knex.raw('CHECKPOINT');
}
