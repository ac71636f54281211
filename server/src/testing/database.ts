import { createHash, randomBytes } from 'node:crypto';
import { constants, cpSync, existsSync, rmSync } from 'node:fs';
import { appendFile, mkdir, mkdtemp, readdir, rename } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import lockfile from 'proper-lockfile';
import manifest from '../../package.json' with { type: 'json' };
import { closeContext, openContext } from '../context';
import { createDatabaseFolder, databaseFolder } from '../db/embedded/engine';
import { migrations } from '../db/migrations/all';
import { workers } from '../features/all';
import { queueOptions } from '../scheduler/worker';
import { readSettings } from '../settings';

const ENGINE = '@electric-sql/pglite';
const INSTALLED = 'installed';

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

interface Options {
  /** The default is the cluster of `test:postgres`. Without one the database is embedded. */
  clusterUrl?: string;
  /** With the tables and queues that a first start makes, instead of empty. */
  installed?: boolean;
}

/** A fresh data folder and database. */
export async function createTestDatabase(options: Options = {}): Promise<TestDatabase> {
  const { clusterUrl, installed } = { clusterUrl: process.env.TEST_DATABASE_URL, ...options };
  const dataDir = await mkdtemp(join(tmpdir(), 'hjs-test-'));
  const removeFolder = () => remove(dataDir);

  if (!clusterUrl) {
    copy(await (installed ? installedFolder() : emptyFolder()), databaseFolder(dataDir));
    return { dataDir, databaseUrl: undefined, remove: removeFolder };
  }

  const name = `test_${randomBytes(8).toString('hex')}`;
  const template = installed ? INSTALLED : 'template0';
  await administer(clusterUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    dataDir,
    databaseUrl: new URL(name, clusterUrl).href,
    async remove() {
      await administer(clusterUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
      await removeFolder();
    },
  };
}

async function install(env: Record<string, string>) {
  await closeContext(await openContext(readSettings({ ...env, LOG_LEVEL: 'error' }), workers));
}

/** Gives a cluster the database that `installed` copies. */
export async function addInstalledTemplate(clusterUrl: string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'hjs-test-'));
  await administer(clusterUrl, `CREATE DATABASE ${INSTALLED}`);
  await install({ DATA_DIR: dataDir, DATABASE_URL: new URL(INSTALLED, clusterUrl).href });
  await remove(dataDir);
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

/** Clearing the usual 128 MB of buffers takes a third of a start. */
const SMALL_BUFFERS = 'shared_buffers = 16MB\n';

const emptyFolder = () =>
  cached('empty', SMALL_BUFFERS, async (folder) => {
    await createDatabaseFolder(folder);
    await appendFile(join(folder, 'postgresql.auto.conf'), SMALL_BUFFERS);
  });

const installedFolder = () =>
  cached(
    INSTALLED,
    [SMALL_BUFFERS, migrations, manifest.dependencies['pg-boss'], workers.map(queueOptions)],
    async (folder) => {
      const dataDir = join(dirname(folder), 'new');
      copy(await emptyFolder(), databaseFolder(dataDir));
      await install({ DATA_DIR: dataDir });
      await rename(databaseFolder(dataDir), folder);
    },
  );
