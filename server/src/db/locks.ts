import type { Db } from './database';

/** Makes other transactions that ask for the same name wait, in any process, until this one ends. */
export async function takeTurn(trx: Db, name: string) {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
}
