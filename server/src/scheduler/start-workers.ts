import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import type PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { describeError, type Log } from '../log';
import { settlesWithin } from '../settles-within';
import { createBoss, FETCH_OPTIONS, toBossDb } from './boss';
import { jobHandler, type Job } from './job-handler';
import { reasonToWait } from './reason-to-wait';
import type { AnyWorker } from './worker';

/** New work is announced. Polling is for retries, dead processes and the end of a wait. */
const POLL_MS = 10_000;
const STOP_GRACE_MS = 5000;

/** One poll wakes one worker of each queue, so they need not all poll by themselves. */
const WORK_OPTIONS = { ...FETCH_OPTIONS, pollingIntervalSeconds: 24 * 60 * 60 };

/**
 * Up to `concurrency` pg-boss workers on one queue, started as they are needed. Each takes one job
 * at a time, so a job that hangs holds up only its own worker.
 */
function workerPool(boss: PgBoss, worker: AnyWorker, handle: (job: Job) => Promise<void>) {
  const idle = new Set<string>();
  let size = 0;
  let most = worker.concurrency ?? 1;

  async function addWorker() {
    size++;
    const id = await boss.work<never>(worker.queue, WORK_OPTIONS, async (jobs) => {
      idle.delete(id);
      wake();
      try {
        for (const job of jobs) await handle(job);
      } finally {
        idle.add(id);
        boss.notifyWorker(id);
      }
    });
    idle.add(id);
  }

  function wake() {
    const [id] = idle;
    if (id !== undefined) boss.notifyWorker(id);
    else if (size < most) void addWorker();
  }

  function stop() {
    most = 0;
    return boss.offWork(worker.queue);
  }
  return { wake, stop };
}

export function startWorkers(
  ctx: Context,
  workers: readonly AnyWorker[],
  { knex }: Database,
  log: Log,
) {
  const pending = new Set<Promise<unknown>>();
  const track = <Result>(work: Promise<Result>) => {
    pending.add(work);
    return work.finally(() => pending.delete(work));
  };
  const allEnded = async () => {
    while (pending.size > 0) await Promise.allSettled(pending).then(() => nextTurn());
  };

  const report = (error: unknown) => void log.error('The work queue failed', describeError(error));
  // One statement at a time: two fetches at once could hand over jobs out of order, and a backlog
  // would put dozens of statements ahead of each request.
  const limit = pLimit(1);
  const db = toBossDb(knex);
  // pg-boss does not wait for a job's outcome to be stored, so a rejection would end the process.
  // It reads no answer as no rows, and a job whose outcome is lost expires.
  const execute = async (text: string, values: unknown[]) =>
    reasonToWait(ctx) ? undefined : db.executeSql(text, values).catch(report);
  const executeSql = (text: string, values: unknown[]) => track(limit(execute, text, values));
  const boss = createBoss({ executeSql } as PgBoss.Db).on('error', report);

  const queues = workers.map((worker) => {
    const handler = jobHandler(ctx, worker, boss, log);
    const pool = workerPool(boss, worker, (job) => track(handler.handle(job)));
    return { name: worker.queue, pool, handler };
  });
  const poll = () => {
    void boss.expire();
    for (const { pool } of queues) pool.wake();
  };
  const timer = setInterval(poll, POLL_MS);
  poll();

  return {
    poll,
    wake: (queue: string) => queues.find(({ name }) => name === queue)?.pool.wake(),
    async stop() {
      clearInterval(timer);
      await Promise.all(queues.map(({ pool }) => pool.stop()));
      while (!(await settlesWithin(STOP_GRACE_MS, allEnded()))) {
        for (const { handler } of queues) handler.abandonAll();
      }
    },
  };
}
