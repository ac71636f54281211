import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readTables } from '../backup/catalog';
import type { Context } from '../context';
import { createTestDatabase } from './database';
import { STORY } from './every-table';
import { bytesIn } from './storage-contract';
import { startTestServer, type TestServerOptions } from './test-server';

/** A path in a folder of its own, which goes with the test. */
export async function scratchArchive() {
  const folder = await mkdtemp(join(tmpdir(), 'hjs-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return join(folder, 'backup.tar.gz');
}

/** A server for one test, at the time when the story ends. */
export async function scratchServer(options: TestServerOptions = {}) {
  const server = await startTestServer({ now: STORY.ends, ...options });
  onTestFinished(() => server.stop());
  return server;
}

/** The settings of an embedded installation, also when the tests run on PostgreSQL. */
export async function embeddedSettings() {
  const database = await createTestDatabase({ clusterUrl: undefined, installed: true });
  onTestFinished(() => database.remove());
  return { DATA_DIR: database.dataDir, DATABASE_URL: '' };
}

/** Every row, queued work and file, but for the stamp that only means something in one cluster. */
export async function contentsOf({ db, storage }: Context) {
  const sorted = async (rows: string) => {
    const sql = `select (to_jsonb(found) - 'changed_in')::text as text from ${rows} as found`;
    return (await db.raw<{ rows: { text: string }[] }>(sql)).rows.map(({ text }) => text).sort();
  };
  const tables: Record<string, string[]> = {};
  for (const { name } of await readTables(db)) tables[name] = await sorted(name);
  const files: Record<string, string | undefined> = {};
  for (const key of await db('files').pluck('path')) {
    files[key] = (await bytesIn(storage, key))?.toString('base64');
  }
  return { tables, files, work: await sorted('(select name, data from pgboss.job)') };
}

/** The tables' indexes, constraints and triggers, with each trigger's state. */
export async function schemaOf({ db }: Context) {
  const { rows } = await db.raw<{ rows: { part: string }[] }>(`
    select indexdef as part from pg_indexes where schemaname = current_schema()
    union all select conrelid::regclass || pg_get_constraintdef(oid) from pg_constraint
      where connamespace = current_schema()::regnamespace
    union all select pg_get_triggerdef(oid) || tgenabled::text from pg_trigger where not tgisinternal`);
  return rows.map(({ part }) => part).sort();
}
