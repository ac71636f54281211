import { randomBytes } from 'node:crypto';
import { constants, existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import lockfile from 'proper-lockfile';
import manifest from '../../package.json' with { type: 'json' };
import { createDatabaseFolder, databaseFolder } from '../db/embedded/engine';

const ENGINE = '@electric-sql/pglite';

export interface TestDatabase {
  dataDir: string;
  databaseUrl: string | undefined;
  /** Call it after closing whatever opened the database. */
  remove(): Promise<void>;
}

/** A fresh data folder with an empty database: on the given cluster, or else embedded. */
export async function createTestDatabase(
  { clusterUrl } = { clusterUrl: process.env.TEST_DATABASE_URL },
): Promise<TestDatabase> {
  const dataDir = await mkdtemp(join(tmpdir(), 'hjs-test-'));
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });

  if (!clusterUrl) {
    await cp(await emptyDatabaseFolder(), databaseFolder(dataDir), {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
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

/** Creating a database takes seconds, so it is done once per installation and then copied. */
async function emptyDatabaseFolder(): Promise<string> {
  const engineEntry = createRequire(import.meta.url).resolve(ENGINE);
  const nodeModules = engineEntry.slice(0, engineEntry.lastIndexOf('@electric-sql'));
  const folder = join(nodeModules, '.cache', `hjs-empty-database-${manifest.dependencies[ENGINE]}`);
  if (existsSync(folder)) return folder;

  await mkdir(dirname(folder), { recursive: true });
  const release = await lockfile.lock(folder, {
    realpath: false,
    stale: 90_000,
    retries: { retries: 600, factor: 1, minTimeout: 250 },
  });
  try {
    if (!existsSync(folder)) await createDatabaseFolder(folder);
  } finally {
    await release();
  }
  return folder;
}
