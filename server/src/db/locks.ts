import type { Db } from './database';

/** Makes other transactions that ask for the same name wait, in any process, until this one ends. */
export async function takeTurn(trx: Db, name: string) {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [name]);
}

/** A transaction that starts by taking its turn, so that what it counts or reads stays true. */
export const inTurn = <Result>(db: Db, name: string, work: (trx: Db) => Promise<Result>) =>
  db.transaction(async (trx) => {
    await takeTurn(trx, name);
    return work(trx);
  });
