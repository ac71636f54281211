import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import pg from 'pg';
import { extract } from 'tar-stream';
import { onTestFinished } from 'vitest';
import { readArchive } from '../backup/archive';
import { MANIFEST, parseJson, type Manifest, type TextRow } from '../backup/format';
import { openDatabase } from '../db/database';
import { databaseFolder } from '../db/embedded/engine';
import { createTestDatabase } from './database';
import { silentLog } from './scratch-database';

const FIXTURES = fileURLToPath(new URL('../backup/fixtures', import.meta.url));

/** The versions whose data `scripts/backup-fixture.ts` has kept. */
export const RELEASES = readdirSync(FIXTURES);

export const backupOf = (release: string) => join(FIXTURES, release, 'backup.tar.gz');

const read = (release: string, name: string) => readFileSync(join(FIXTURES, release, name));

/** The nurse's session, and the invite that is still open. */
export const tokensOf = (release: string) =>
  parseJson(read(release, 'tokens.json')) as { session: string; invite: string };

async function unpackDataFolder(release: string, dataDir: string) {
  const tar = extract();
  tar.end(brotliDecompressSync(read(release, 'data-folder.tar.br')));
  for await (const entry of tar) {
    const [path, content] = [join(dataDir, entry.header.name), await buffer(entry)];
    if (entry.header.type === 'directory') await mkdir(path, { recursive: true, mode: 0o700 });
    else await writeFile(path, content);
  }
}

async function loadDump(release: string, connectionString: string) {
  const dump = brotliDecompressSync(read(release, 'postgres.sql.br')).toString();
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(dump.replace(/^\\(un)?restrict .*/gm, '')).finally(() => client.end());
}

/** The queue goes by the real clock, so the stop is made to have been a moment ago. */
const STOPPED_JUST_NOW = `update pgboss.job set start_after = now() - interval '1 second',
  keep_until = keep_until + (now() - created_on)`;

/** The settings of what that release left: its data folder, or under `test:postgres` its database. */
export async function installationOf(release: string) {
  const place = await createTestDatabase();
  onTestFinished(() => place.remove());
  await rm(databaseFolder(place.dataDir), { recursive: true, force: true });
  await unpackDataFolder(release, place.dataDir);
  if (place.databaseUrl) await loadDump(release, place.databaseUrl);
  const database = await openDatabase({ ...place, log: silentLog });
  await database.knex.raw(STOPPED_JUST_NOW).finally(() => database.close());
  return { DATA_DIR: place.dataDir, DATABASE_URL: place.databaseUrl ?? '' };
}

/** An archive's rows by table and column, its files, and the names of its queued work. */
export async function archiveContents(path: string) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  const files: Record<string, string> = {};
  const work: unknown[] = [];
  let manifest: Manifest | undefined;
  for await (const { name, content } of readArchive(path)) {
    const [kind, key = ''] = name.split('/');
    if (name === MANIFEST) manifest = parseJson(content) as Manifest;
    if (kind === 'files') files[key] = content.toString('base64');
    if (kind === 'work') work.push(...(parseJson(content) as TextRow[]).map(([queue]) => queue));
    if (kind !== 'tables') continue;
    const columns = manifest?.tables.find((table) => table.name === key)?.columns ?? [];
    for (const row of parseJson(content) as TextRow[]) {
      (tables[key] ??= []).push(Object.fromEntries(columns.map((one, at) => [one, row[at]])));
    }
  }
  return { manifest, tables, files, work };
}
