import type { Knex } from 'knex';
import type { QueryResult } from 'pg';
import { prepared, statementName } from './prepared';

/** Hosted databases often limit these, and work on a whole table takes longer. */
export const NO_TIME_LIMITS =
  'set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0';

/**
 * Hands SQL to the driver as written: `$1` binds a value and `?` is only a question mark.
 * With values it is kept prepared; without, it may hold several statements. Errors name it by `label`.
 */
export async function runVerbatim(
  db: Knex,
  label: string,
  text: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const name = values.length > 0 ? statementName(text) : undefined;
  return db.raw<QueryResult>(label).options({ name, text, values });
}

const sendNotification = prepared<{ channel: string; payload: string }>(
  'notify',
  'select pg_notify(:channel, :payload)',
);

/** Reaches the channel's listeners in every process when `db` commits, and never if it rolls back. */
export async function notifyChannel(db: Knex, channel: string, payload: string): Promise<void> {
  await sendNotification(db, { channel, payload });
}
