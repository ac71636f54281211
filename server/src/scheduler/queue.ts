import pLimit from 'p-limit';
import type { Logger } from 'winston';
import type { Context } from '../context';
import type { Database, Db } from '../db/database';
import { notifyChannel } from '../db/sql';
import { FETCH_OPTIONS, toBossDb, newJob, openBoss } from './boss';
import { jobHandler, type Job } from './job-handler';
import { reasonToWait } from './reason-to-wait';
import { startWorkers } from './start-workers';
import type { AnyWorker, Worker } from './worker';

export type { AnyWorker, Worker };

const CHANNEL = 'queue';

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

  const boss = await openBoss(database.knex, workers);
  let started: ReturnType<typeof startWorkers> | undefined;
  // Or one drain could resolve while another still held some of the work.
  const oneAtATime = pLimit(1);

  async function drain(ctx: Context): Promise<void> {
    if (reasonToWait(ctx)) return;
    await boss.expire();
    // These stay claimed until the end, so that none is fetched again.
    const failed: Job[] = [];
    for (let busy = true; busy;) {
      busy = false;
      for (const worker of workers) {
        const handler = jobHandler(ctx, worker, boss, log);
        const options = { ...FETCH_OPTIONS, ignoreStartAfter: true };
        const batchSize = worker.concurrency ?? 1;
        const jobs = await boss.fetch<never>(worker.queue, { ...options, batchSize });
        jobs.sort((one, other) => (one.id < other.id ? -1 : 1));
        await Promise.all(jobs.map((job) => handler.handle(job).catch(() => failed.push(job))));
        busy ||= jobs.length > 0;
      }
    }
    for (const { name, id } of failed) await boss.fail(name, id);
  }

  return {
    async send(db, { queue }, data) {
      if (!names.has(queue)) throw new Error(`No worker is registered for the queue "${queue}".`);
      const jobs = (Array.isArray(data) ? data : [data]).map((item) => newJob(queue, item));
      if (jobs.length === 0) return;
      await boss.insert(jobs, { db: toBossDb(db) });
      await notifyChannel(db, CHANNEL, queue);
    },
    async start(ctx) {
      await database.listen(
        CHANNEL,
        (queue) => started?.wake(queue),
        () => started?.poll(),
      );
      started ??= startWorkers(ctx, workers, database, log);
    },
    drain: (ctx) => oneAtATime(drain, ctx),
    async stop() {
      const stopping = started;
      started = undefined;
      await stopping?.stop();
    },
  };
}
