import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import pg from 'pg';
import type { Installation } from '../installation';
import { syncPath } from '../db/embedded/synced-fs';
import { MIGRATIONS_TABLE } from '../db/migrate';
import { holdingTrash } from '../features/files/trash-hold';
import { ALL_WORK } from '../scheduler/queue-store';
import { writeArchive, type AddEntry } from './archive';
import { readTables, type Table } from './catalog';
import { FORMAT, MANIFEST, SUMMARY, type Manifest, type Summary } from './format';
import { requireReplaceable } from './replace';
import { withSnapshot } from './snapshot';

const FILES = 'select path from files';

const rowsOf = ({ name, columns }: Table) =>
  `select ${columns.map((column) => pg.escapeIdentifier(column.name)).join()}
   from ${pg.escapeIdentifier(name)}`;

async function describe(ctx: Installation, tables: Table[]): Promise<Manifest> {
  return {
    format: FORMAT,
    createdAt: ctx.clock.now().toISOString(),
    migrations: await ctx.db<{ name: string }>(MIGRATIONS_TABLE).orderBy('id').pluck('name'),
    tables: tables.map(({ name, columns }) => ({ name, columns: columns.map((one) => one.name) })),
  };
}

/** Counts what it adds in `summary`, and lists in `missing` the files that storage has lost. */
async function addAll(ctx: Installation, add: AddEntry, summary: Summary, missing: string[]) {
  const tables = await readTables(ctx.db);
  await add(MANIFEST, JSON.stringify(await describe(ctx, tables)));

  await withSnapshot(ctx, tables, [...tables.map(rowsOf), ALL_WORK, FILES], async (read) => {
    async function addRows(folder: string, query: string) {
      let count = 0;
      for await (const rows of read(query)) {
        await add(`${folder}/${count}.json`, JSON.stringify(rows));
        count += rows.length;
      }
      return count;
    }

    for (const table of tables) {
      const count = await addRows(`tables/${table.name}`, rowsOf(table));
      summary.records += count;
      if (table.name === 'users') summary.accounts = count;
    }
    await addRows('work', ALL_WORK);
    for await (const rows of read(FILES)) {
      for (const key of rows.flat().map(String)) {
        const content = await ctx.storage.get(key);
        if (content) {
          await add(`files/${key}`, await buffer(content));
          summary.files++;
        } else missing.push(key);
      }
    }
  });
  await add(SUMMARY, JSON.stringify(summary));
}

function requireWritablePlace(path: string) {
  if (!statSync(dirname(path), { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`There is no folder ${dirname(path)}.`);
  }
  if (statSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new Error(`${path} is not a file. Name the archive to write, such as backup.tar.gz.`);
  }
}

const noRoom = (path: string, cause?: unknown) =>
  new Error(`There is not enough room for ${path}. Free some space or use another disk.`, {
    cause,
  });

/** Writes one moment's records, waiting work and files. `path` changes only if all went well. */
export async function backUp(ctx: Installation, path: string, signal?: AbortSignal) {
  requireWritablePlace(path);
  await requireReplaceable(ctx.db, path);
  const sharesDisk = statSync(dirname(path)).dev === statSync(ctx.settings.dataDir).dev;
  const draft = `${path}.${randomBytes(4).toString('hex')}.part`;
  const incomplete = `${path}.incomplete`;
  const summary = { accounts: 0, records: 0, files: 0 };
  const missing: string[] = [];

  try {
    await writeArchive(draft, (add) => {
      const addIfAllowed: AddEntry = (name, content) => {
        signal?.throwIfAborted();
        // A backup must not take the last room of the service that it protects.
        if (sharesDisk && ctx.disk.isLow()) throw noRoom(path);
        return add(name, content);
      };
      return holdingTrash(ctx, () => addAll(ctx, addIfAllowed, summary, missing));
    });
    await rename(draft, missing.length > 0 ? incomplete : path);
    syncPath(dirname(path));
  } catch (error) {
    await rm(draft, { force: true });
    throw (error as NodeJS.ErrnoException).code === 'ENOSPC' ? noRoom(path, error) : error;
  }

  if (missing.length > 0) {
    throw new Error(
      `Storage lacks ${missing.length} of the uploaded files, such as ${missing[0]}. ` +
        `Check DATA_DIR and S3_URL. All else is in ${incomplete}, which can be restored.`,
    );
  }
  return summary;
}
