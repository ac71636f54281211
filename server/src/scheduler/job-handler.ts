import { once } from 'node:events';
import type PgBoss from 'pg-boss';
import type { Context } from '../context';
import { limitPerKey } from '../limit-per-key';
import { describeError, type Log } from '../log';
import { settlesWithin } from '../settles-within';
import { queueOptions, type AnyWorker } from './worker';

export type Job = PgBoss.JobWithMetadata<never>;

/** After this long, later work with the same order key stops waiting and is tried again later. */
const STUCK_AFTER_MS = 2000;

/** Runs the tasks of one key in order, without letting one that hangs tie up more workers. */
function createOrdering() {
  const limit = limitPerKey(1);
  const stuck = new Set<string>();
  return async (key: string, task: () => Promise<void>) => {
    const { running } = await limit(key, async () => {
      if (stuck.has(key)) throw new Error('Earlier work with the same order key has not ended');
      const running = task();
      if (await settlesWithin(STUCK_AFTER_MS, running)) return { running };
      stuck.add(key);
      return { running: running.finally(() => stuck.delete(key)) };
    });
    await running;
  };
}

/** Returns what runs one job and deletes it. It throws when the job should be tried again. */
export function jobHandler(ctx: Context, worker: AnyWorker, boss: PgBoss, log: Log) {
  const { name, expireInSeconds } = queueOptions(worker);
  const inOrder = createOrdering();
  const cutOffs = new Set<AbortController>();

  async function attempt({ data }: Job) {
    const cutOff = new AbortController();
    const timer = setTimeout(() => cutOff.abort('it took too long'), expireInSeconds * 1000);
    const abandoned = once(cutOff.signal, 'abort').then(() => {
      throw new Error(`The run was abandoned because ${String(cutOff.signal.reason)}`);
    });
    const run = () =>
      cutOff.signal.aborted ? abandoned : Promise.race([worker.run(ctx, data), abandoned]);
    cutOffs.add(cutOff);
    try {
      await Promise.race([
        worker.orderKey ? inOrder(worker.orderKey(data), run) : run(),
        abandoned,
      ]);
    } finally {
      clearTimeout(timer);
      cutOffs.delete(cutOff);
    }
  }

  return {
    async handle(job: Job) {
      const details = { queue: name, tries: job.retryCount + 1 };
      try {
        // The last turn only deletes, so that pg-boss never keeps a job as failed.
        if (job.retryCount < job.retryLimit) await attempt(job);
        else log.error('Queued work failed for the last time', details);
        await boss.deleteJob(name, job.id);
      } catch (error) {
        log.warn('Queued work failed and will be tried again', {
          ...details,
          ...describeError(error),
        });
        throw error;
      }
    },
    abandonAll() {
      for (const cutOff of cutOffs) cutOff.abort('the server is stopping');
    },
  };
}
