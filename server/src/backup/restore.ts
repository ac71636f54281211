import { LIMITS } from '@hjs/domain/limits';
import pg from 'pg';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { createDiskGuard } from '../db/disk-space';
import { withMigrator, type Migration } from '../db/migrate';
import { migrations as allMigrations } from '../db/migrations/all';
import { runVerbatim } from '../db/sql';
import { readArchive } from './archive';
import { readLoadGuards, readObjects, readTables } from './catalog';
import { endRevocableAccess } from './end-access';
import type { Manifest } from './format';
import { inspectArchive } from './inspect';
import { createFileLoader, insertInto, loadRows, loadWork } from './load';

/** The embedded engine writes rows and their indexes, and both again in its log. */
const DISK_BYTES_PER_RECORD_BYTE = 5;

const NO_ROOM = 'There is not enough room in the data folder. Free some space and try again.';

interface RestoreOptions {
  /** For a planned move, where nothing happened after the backup: all access carries on. */
  resumeSharing?: boolean;
  signal?: AbortSignal;
  migrations?: readonly Migration[];
}

const run = (trx: Db, statements: string[]) => runVerbatim(trx, 'restore', statements.join(';\n'));

/** Every record hangs on an account, so an installation without one has nothing to lose. */
async function requireEmpty(db: Db) {
  if ((await runVerbatim(db, 'restore', 'select 1 from users limit 1')).rowCount === 0) return;
  throw new Error(
    'This installation already has accounts. Restore into a new DATA_DIR or an empty database.',
  );
}

function requireRoom({ database, settings }: Context, bytes: { records: number; files: number }) {
  const needed =
    (database.embedded ? bytes.records * DISK_BYTES_PER_RECORD_BYTE : 0) +
    (settings.s3 ? 0 : bytes.files);
  if (createDiskGuard(settings.dataDir, LIMITS.freeDiskBytes + needed).isLow()) {
    throw new Error(NO_ROOM);
  }
}

/** Empties the tables of what migrations put there. Gives the insert statement of each. */
async function prepareTables(trx: Db, manifest: Manifest) {
  const inserts = new Map<string, string>();
  for (const table of await readTables(trx)) {
    const columns = manifest.tables.find(({ name }) => name === table.name)?.columns;
    if (!columns) throw new Error(`The backup lacks the table ${table.name}.`);
    await run(trx, [`delete from ${pg.escapeIdentifier(table.name)}`]);
    inserts.set(table.name, insertInto(table, columns));
  }
  return inserts;
}

/**
 * Rebuilds the schema as it was at the backup, loads it, and migrates it, in one transaction.
 * Resolves with the archive's summary and the tables in it that no migration makes.
 */
export async function restore(ctx: Context, path: string, options: RestoreOptions = {}) {
  const { resumeSharing = false, signal, migrations = allMigrations } = options;
  await requireEmpty(ctx.db);
  const { manifest, summary, bytes } = await inspectArchive(path, migrations, signal);
  requireRoom(ctx, bytes);
  const files = createFileLoader(ctx);

  async function load(trx: Db) {
    const guards = await readLoadGuards(trx);
    await run(
      trx,
      guards.map(({ lift }) => lift),
    );
    const inserts = await prepareTables(trx, manifest);
    for await (const { name, content } of readArchive(path)) {
      signal?.throwIfAborted();
      if (ctx.disk.isLow()) throw new Error(NO_ROOM);
      const [kind, key = ''] = name.split('/');
      const insert = inserts.get(key);
      if (kind === 'tables' && insert) await loadRows(trx, insert, content);
      else if (kind === 'work') await loadWork(ctx, trx, content);
      else if (kind === 'files') await files.load(key, content);
    }
    const analyze = `analyze ${[...inserts.keys()].map((name) => pg.escapeIdentifier(name)).join()}`;
    await run(trx, [analyze, ...guards.map(({ replace }) => replace)]);
    return manifest.tables.map(({ name }) => name).filter((name) => !inserts.has(name));
  }

  const leftOut = await withMigrator(ctx.db, async (trx, migrateTo) => {
    await run(trx, ['lock table users']);
    await requireEmpty(trx);
    try {
      const before = await readObjects(trx);
      await run(
        trx,
        before.map((object) => `drop ${object} cascade`),
      );
      await migrateTo(migrations.slice(0, manifest.migrations.length));
      const unknownTables = await load(trx);
      await migrateTo(migrations);
      if (!resumeSharing) await endRevocableAccess(trx, ctx.clock.now());
      const after = await readObjects(trx);
      const foreign = before.find((object) => !after.includes(object));
      if (foreign) throw new Error(`The database holds ${foreign}. Restore into an empty one.`);
      return unknownTables;
    } catch (error) {
      // Not around the commit: when its answer is lost, the rows may be there and need the files.
      await files.undo();
      throw error;
    }
  });
  await ctx.database.maintain();
  return { ...summary, createdAt: manifest.createdAt, leftOut };
}
