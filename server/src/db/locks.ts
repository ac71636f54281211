import type { Db } from './database';

/** Makes other transactions that ask for the same name wait, in any process, until this one ends. */
export async function acquireLock(trx: Db, name: string) {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
}

/** A transaction that starts by taking the lock, so that what it counts or reads stays true. */
export const withLock = <Result>(db: Db, name: string, work: (trx: Db) => Promise<Result>) =>
  db.transaction(async (trx) => {
    await acquireLock(trx, name);
    return work(trx);
  });

/** Takes the lock until the transaction ends, unless that would mean waiting. */
export async function tryLock(trx: Db, name: string, mode: 'alone' | 'shared') {
  const take = `pg_try_advisory_xact_lock${mode === 'shared' ? '_shared' : ''}`;
  const sql = `select 1 where ${take}(hashtextextended(?, 0))`;
  return (await trx.raw<{ rows: unknown[] }>(sql, [name])).rows.length > 0;
}
