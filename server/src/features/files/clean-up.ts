import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { DueWork } from '../../scheduler/due-work';
import { isTrashHeld } from './trash-hold';

const BATCH = 200;
const LAST_SEEN = 'coalesce(seen_attached_at, created_at)';

/** Read from the schema, so a table that refers to files needs no more than its foreign key. */
async function attachedAmong(trx: Db, ids: string[]) {
  const { rows: references } = await trx.raw<{ rows: { source: string; field: string }[] }>(`
    select conrelid::regclass::text as source, attname::text as field
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'files'::regclass`);
  const attached: string[] = [];
  for (const { source, field } of references) {
    const rows = await trx(source).whereIn(field, ids).distinct<{ id: string }[]>({ id: field });
    attached.push(...rows.map(({ id }) => id));
  }
  return attached;
}

/** Looks at each file once a day. One that is being attached is locked, and so is passed over. */
const dropUnattachedBatch = (db: Db, now: Date) =>
  db.transaction(async (trx) => {
    const ids = await trx('files')
      .whereRaw(`${LAST_SEEN} <= ?`, [new Date(now.getTime() - DAY_MS)])
      .orderByRaw(LAST_SEEN)
      .limit(BATCH)
      .forUpdate()
      .skipLocked()
      .pluck('id');
    if (ids.length === 0) return 0;
    const attached = await attachedAmong(trx, ids);
    await trx('files').whereIn('id', attached).update({ seenAttachedAt: now });
    await trx('files').whereIn('id', ids).whereNotIn('id', attached).delete();
    return ids.length;
  });

/** Removes the bytes of deleted files, and of uploads that never finished. */
export async function emptyFileTrash({ db, storage, clock }: Context) {
  let paths: string[];
  do {
    paths = await db('fileTrash').where('removeAt', '<=', clock.now()).limit(BATCH).pluck('path');
    // Asked after the read: a backup that starts later cannot see these files' rows.
    if (paths.length === 0 || (await isTrashHeld(db))) return;
    for (const path of paths) await storage.delete(path);
    await db('fileTrash').whereIn('path', paths).delete();
  } while (paths.length === BATCH);
}

export const fileCleanUp: DueWork = {
  name: 'file clean-up',
  async run(ctx) {
    let looked: number;
    do looked = await dropUnattachedBatch(ctx.db, ctx.clock.now());
    while (looked === BATCH);
    await emptyFileTrash(ctx);
  },
};
