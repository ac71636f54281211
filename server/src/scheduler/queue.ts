import type { Logger } from 'winston';
import type { Context } from '../context';
import type { Database, Db } from '../db/database';
import { notifyChannel } from '../db/sql';
import { startDispatcher, type Dispatcher } from './queue-dispatcher';
import { createQueueRunner } from './queue-runner';
import { openQueueStore } from './queue-store';
import { WORKER_DEFAULTS, type AnyWorker, type Worker } from './worker';

export type { AnyWorker, Worker };

const CHANNEL = 'queue';
const BEYOND_ANY_DRAIN_SECONDS = 24 * 60 * 60;

export interface Queue {
  /** Stored with `db`'s transaction: it runs after the commit, and never after a rollback. */
  send<T>(db: Db, worker: Worker<T>, data: NoInfer<T> | NoInfer<T>[]): Promise<void>;
  start(ctx: Context): Promise<void>;
  /** In place of `start`: runs all that waits and all that it causes. What fails is tried once. */
  drain(ctx: Context): Promise<void>;
  /** Gives running work a few seconds to finish. What does not is tried again later. */
  stop(): Promise<void>;
}

export async function createQueue(
  database: Database,
  workers: readonly AnyWorker[],
  log: Logger,
): Promise<Queue> {
  const names = new Set(workers.map(({ queue }) => queue));
  if (names.size < workers.length) throw new Error('Two workers have the same queue name.');

  const store = await openQueueStore(database.knex, [...names]);
  // The embedded database has one process, so any claim found now was left by a crash.
  if (database.embedded) await store.releaseAbandoned(0);
  const runner = createQueueRunner(store, log);
  let dispatcher: Dispatcher | undefined;
  let lastDrain: Promise<unknown> = Promise.resolve();

  async function drain(ctx: Context): Promise<void> {
    await store.makeRetriesDue();
    for (let busy = true; busy;) {
      busy = false;
      const due = await store.queuesWithDueWork();
      for (const worker of workers.filter(({ queue }) => due.includes(queue))) {
        while ((await runner.runNext(ctx, worker, () => BEYOND_ANY_DRAIN_SECONDS)) > 0) busy = true;
      }
    }
    await store.makeRetriesDue();
  }

  return {
    async send(db, { queue, retryLimit = WORKER_DEFAULTS.retryLimit }, data) {
      if (!names.has(queue)) throw new Error(`No worker is registered for the queue "${queue}".`);
      const items = Array.isArray(data) ? data : [data];
      if (items.length === 0) return;
      await store.add(db, queue, items, retryLimit);
      await notifyChannel(db, CHANNEL, queue);
    },
    async start(ctx) {
      await database.listen(
        CHANNEL,
        (queue) => dispatcher?.wake(queue),
        () => dispatcher?.poll(),
      );
      dispatcher ??= startDispatcher(ctx, workers, store, runner);
    },
    drain(ctx) {
      // Drains take turns, or one could resolve while another still held some of the work.
      const done = lastDrain.then(() => drain(ctx));
      lastDrain = done.catch(() => undefined);
      return done;
    },
    async stop() {
      await dispatcher?.stop();
      dispatcher = undefined;
    },
  };
}
