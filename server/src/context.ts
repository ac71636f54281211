import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@hjs/domain/limits';
import type { Profile } from '@hjs/domain/schemas/profile';
import { createClock, type Clock } from './adapters/clock';
import { createEvents, type Events } from './adapters/events';
import { createMailer, type Mailer } from './adapters/mail';
import { createPushSender, type PushSender } from './adapters/push';
import { createDiskStorage } from './adapters/storage/disk-storage';
import { createS3Storage } from './adapters/storage/s3-storage';
import type { Storage } from './adapters/storage/storage';
import { openDatabase, type Database, type Db } from './db/database';
import { createDiskGuard } from './db/disk-space';
import { migrate } from './db/migrate';
import { migrations } from './db/migrations/all';
import { createLog, type Log } from './log';
import { createQueue, type AnyWorker, type Queue } from './scheduler/queue';
import type { Settings } from './settings';

/** All that a service needs from outside itself. Time comes from `clock`, never from SQL. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  /** Inside a transaction use the transaction: the embedded database has one connection. */
  db: Db;
  queue: Queue;
  events: Events;
  disk: { isLow(): boolean };
  mailer: Mailer;
  /** Runs before a saved profile is answered. The demo adds jobs that fit it. */
  onProfileSaved?: (ctx: Context, profile: Profile) => Promise<void>;
  push: PushSender;
  storage: Storage;
}

export type Overrides = Partial<
  Pick<Context, 'onProfileSaved' | 'clock' | 'log' | 'disk' | 'mailer' | 'push' | 'storage'>
>;

export async function openContext(
  settings: Settings,
  workers: AnyWorker[],
  overrides: Overrides = {},
): Promise<Context> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const log = overrides.log ?? createLog(settings.logLevel);
  const database = await openDatabase({ ...settings, log });
  try {
    await migrate(database.knex, migrations);
    return {
      settings,
      clock: createClock(settings.dataDir),
      log,
      database,
      db: database.knex,
      queue: await createQueue(database, workers, log),
      events: await createEvents(database, log),
      disk: createDiskGuard(settings.dataDir, LIMITS.freeDiskBytes),
      mailer: createMailer(settings),
      push: await createPushSender(settings),
      storage: settings.s3
        ? createS3Storage(settings.s3)
        : createDiskStorage(join(settings.dataDir, 'files')),
      ...overrides,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeContext({ queue, database }: Context) {
  await queue.stop();
  await database.close();
}
