import type { Installation } from '../../installation';
import type { Db } from '../../db/database';

/** An advisory lock that only marks presence. It ends with its holder's process. */
const LOCK = '7001, 1';

/** While `work` runs, no process removes the bytes of a deleted file. */
export async function holdingTrash({ db, database }: Installation, work: () => Promise<void>) {
  if (!database.embedded) {
    await db.transaction(async (trx) => {
      await trx.raw('set local idle_in_transaction_session_timeout = 0');
      await trx.raw(`select pg_advisory_xact_lock_shared(${LOCK})`);
      await work();
    });
    return;
  }
  // The embedded engine is one session, whose connection a transaction would keep from others.
  await db.raw(`select pg_advisory_lock_shared(${LOCK})`);
  try {
    await work();
  } finally {
    await db.raw(`select pg_advisory_unlock_shared(${LOCK})`);
  }
}

export async function isTrashHeld(db: Db) {
  const { rows } = await db.raw<{ rows: unknown[] }>(`
    select 1 from pg_locks
    where locktype = 'advisory' and (classid, objid, objsubid) = (${LOCK}, 2)
      and database = (select oid from pg_database where datname = current_database())`);
  return rows.length > 0;
}
