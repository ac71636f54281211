import { createHash, randomBytes } from 'node:crypto';
import { constants, cpSync, existsSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import lockfile from 'proper-lockfile';
import manifest from '../../package.json' with { type: 'json' };
import { openDatabase } from '../db/database';
import { createDatabaseFolder, databaseFolder } from '../db/embedded/engine';
import { migrate } from '../db/migrate';
import { migrations } from '../db/migrations/all';
import { createLog } from '../log';

const ENGINE = '@electric-sql/pglite';

export interface TestDatabase {
  dataDir: string;
  databaseUrl: string | undefined;
  /** Call it after closing whatever opened the database. */
  remove(): Promise<void>;
}

// Node's asynchronous versions take several times the processor for a database's thousand files.
const copy = (from: string, to: string) =>
  cpSync(from, to, { recursive: true, mode: constants.COPYFILE_FICLONE });
const remove = (folder: string) =>
  Promise.resolve(rmSync(folder, { recursive: true, force: true }));

/** A fresh data folder with an empty database on the given cluster, or else a copy of `template`. */
export async function createTestDatabase(
  { clusterUrl } = { clusterUrl: process.env.TEST_DATABASE_URL },
  template = emptyTemplate,
): Promise<TestDatabase> {
  const dataDir = await mkdtemp(join(tmpdir(), 'hjs-test-'));
  const removeFolder = () => remove(dataDir);

  if (!clusterUrl) {
    copy(await template(), databaseFolder(dataDir));
    return { dataDir, databaseUrl: undefined, remove: removeFolder };
  }

  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(clusterUrl, `CREATE DATABASE ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    dataDir,
    databaseUrl: url.href,
    async remove() {
      await administer(clusterUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
      await removeFolder();
    },
  };
}

async function administer(connectionString: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Creating and migrating a database takes seconds, so each is done once for a given `source`. */
async function cached(kind: string, source: unknown, create: (folder: string) => Promise<void>) {
  const engineEntry = createRequire(import.meta.url).resolve(ENGINE);
  const nodeModules = engineEntry.slice(0, engineEntry.lastIndexOf('@electric-sql'));
  const cache = join(nodeModules, '.cache', `hjs-${kind}-database`);
  const version = JSON.stringify([manifest.dependencies[ENGINE], source]);
  const folder = join(cache, createHash('sha256').update(version).digest('hex'));
  if (existsSync(folder)) return folder;

  await mkdir(cache, { recursive: true });
  const release = await lockfile.lock(cache, {
    stale: 90_000,
    retries: { retries: 600, factor: 1, minTimeout: 250 },
  });
  try {
    if (existsSync(folder)) return folder;
    for (const outdated of await readdir(cache)) await remove(join(cache, outdated));
    await create(folder);
    return folder;
  } finally {
    await release();
  }
}

const emptyTemplate = () => cached('empty', null, createDatabaseFolder);

export const migratedTemplate = () =>
  cached('migrated', migrations, async (folder) => {
    const dataDir = join(dirname(folder), 'new');
    copy(await emptyTemplate(), databaseFolder(dataDir));
    const database = await openDatabase({ dataDir, log: createLog('error') });
    await migrate(database.knex, migrations).finally(() => database.close());
    await rename(databaseFolder(dataDir), folder);
  });
