import type { Profile } from '@hjs/domain/schemas/profile';
import { createEvents, type Events } from './adapters/events';
import { createMailer, type Mailer } from './adapters/mail';
import { createPushSender, type PushSender } from './adapters/push';
import { SILENT_SERVER, type Opener } from './db/opener';
import { openInstallation, type Installation } from './installation';
import { createLog, type Log } from './log';
import { createQueue, type AnyWorker, type Queue } from './scheduler/queue';
import type { Settings } from './settings';

/** All that a service needs from outside itself. Time comes from `clock`, never from SQL. */
export interface Context extends Installation {
  log: Log;
  queue: Queue;
  events: Events;
  mailer: Mailer;
  /** Runs before a saved profile is answered. The demo adds jobs that fit it. */
  onProfileSaved?: (ctx: Context, profile: Profile) => Promise<void>;
  push: PushSender;
}

export type Overrides = Partial<
  Pick<Context, 'onProfileSaved' | 'clock' | 'log' | 'disk' | 'mailer' | 'push' | 'storage'>
>;

export type ContextOptions = Overrides & { opener?: Opener };

export async function openContext(
  settings: Settings,
  workers: AnyWorker[],
  { opener = SILENT_SERVER, ...overrides }: ContextOptions = {},
): Promise<Context> {
  const log = overrides.log ?? createLog(settings.logLevel, settings.logFile);
  const installation = await openInstallation(settings, opener, log);
  const { database } = installation;
  try {
    return {
      ...installation,
      log,
      queue: await createQueue(database, workers, log),
      events: await createEvents(database, log),
      mailer: createMailer(settings),
      push: await createPushSender(settings),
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
