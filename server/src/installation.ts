import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@hjs/domain/limits';
import { createClock, type Clock } from './adapters/clock';
import { createDiskStorage } from './adapters/storage/disk-storage';
import { createS3Storage } from './adapters/storage/s3-storage';
import type { Storage } from './adapters/storage/storage';
import { openDatabase, type Database, type Db } from './db/database';
import { createDiskGuard } from './db/disk-space';
import { holdingSchema, migrate, readSchemaState } from './db/migrate';
import { migrations } from './db/migrations/all';
import { noInstallationIn, type Opener } from './db/opener';
import { createLog, type Log } from './log';
import type { Settings } from './settings';

/** One service's stored data: its database and its files. */
export interface Installation {
  settings: Settings;
  clock: Clock;
  database: Database;
  /** Inside a transaction use the transaction: the embedded database has one connection. */
  db: Db;
  disk: { isLow(): boolean };
  storage: Storage;
}

const placeOf = ({ databaseUrl, dataDir }: Settings) =>
  databaseUrl ? 'the database that DATABASE_URL names' : dataDir;

async function open(settings: Settings, opener: Opener, log: Log) {
  const { dataDir, s3 } = settings;
  const database = await openDatabase({ ...settings, log, opener });
  try {
    const schema = await readSchemaState(database.knex, migrations, opener);
    if (schema === 'none' && !opener.mayCreate) throw noInstallationIn(placeOf(settings));
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const installation: Installation = {
      settings,
      clock: createClock(dataDir),
      database,
      db: database.knex,
      disk: createDiskGuard(dataDir, LIMITS.freeDiskBytes),
      storage: s3 ? createS3Storage(s3) : createDiskStorage(join(dataDir, 'files')),
    };
    return { installation, schema };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** With this release's schema. An upgrade cannot be undone, so no command does one in passing. */
export async function openInstallation(settings: Settings, opener: Opener, log: Log) {
  const { installation, schema } = await open(settings, opener, log);
  if (schema === 'current') return installation;
  try {
    if (schema === 'older' && opener.command) {
      throw new Error(
        'This installation is from an older release. Back it up, then run "start" to upgrade it.',
      );
    }
    if (schema === 'older') opener.tell('Upgrading the database of an older release…');
    await migrate(installation.db, migrations, opener);
    if (schema === 'none') opener.tell(`Created a new installation in ${placeOf(settings)}.`);
    return installation;
  } catch (error) {
    await installation.database.close();
    throw error;
  }
}

/** Lends it with whatever schema it has, which no process upgrades meanwhile. */
export async function withUnchangedInstallation<Result>(
  settings: Settings,
  opener: Opener,
  work: (installation: Installation) => Promise<Result>,
) {
  const { installation } = await open(settings, opener, createLog(settings.logLevel));
  const { database } = installation;
  const run = () => work(installation);
  try {
    // The embedded database is this process's alone, and its one connection is needed for the work.
    return await (database.embedded ? run() : holdingSchema(database.knex, opener, run));
  } finally {
    await database.close();
  }
}
