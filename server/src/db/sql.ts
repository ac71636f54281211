import type { Knex } from 'knex';
import type { QueryResult } from 'pg';

/**
 * Hands SQL to the driver as written: `$1` binds a value and `?` is only a question mark.
 * Without values it may hold several statements. Errors name it by `label`.
 */
export async function runVerbatim(
  db: Knex,
  label: string,
  text: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  return db.raw<QueryResult>(label).options({ text, values });
}

/** Reaches the channel's listeners in every process when `db` commits, and never if it rolls back. */
export async function notify(db: Knex, channel: string, payload: string): Promise<void> {
  await db.raw('SELECT pg_notify(?, ?)', [channel, payload]);
}
