import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { describeError } from '../log';
import type { QueueRunner } from './queue-runner';
import { LEASE_SECONDS, type QueueStore } from './queue-store';
import { singleFlight } from './single-flight';
import { retryDelaySeconds, WORKER_DEFAULTS, type AnyWorker } from './worker';

/** New work is announced. Polling is for retries, dead processes and a disk that has room again. */
const POLL_MS = 5000;
const STOP_GRACE_MS = 5000;
/** Every process hears of every piece of work. Pausing once caught up lets one claim take several. */
const PAUSE_MS = 50;

export type Dispatcher = ReturnType<typeof startDispatcher>;

/** Keeps the workers running, each in a lane of its own so that a slow one holds up no other. */
export function startDispatcher(
  ctx: Context,
  workers: readonly AnyWorker[],
  store: QueueStore,
  runner: QueueRunner,
) {
  const report = (error: unknown) =>
    void ctx.log.error('The work queue failed', describeError(error));

  const lanes = new Map(
    workers.map((worker) => {
      const lane = singleFlight(async () => {
        const taken = await runner.runNext(ctx, worker, retryDelaySeconds);
        if (taken === (worker.concurrency ?? WORKER_DEFAULTS.concurrency)) lane.trigger();
        else await sleep(PAUSE_MS);
      }, report);
      return [worker.queue, lane];
    }),
  );
  const wake = (queue: string) => lanes.get(queue)?.trigger();

  const poll = singleFlight(async () => {
    await runner.renewClaims();
    if (ctx.disk.isLow()) return;
    await store.releaseAbandoned(LEASE_SECONDS);
    (await store.queuesWithDueWork()).forEach(wake);
  }, report);
  const timer = setInterval(poll.trigger, POLL_MS);
  poll.trigger();

  return {
    wake,
    poll: poll.trigger,
    async stop(): Promise<void> {
      clearInterval(timer);
      const grace = setInterval(runner.abandonRuns, STOP_GRACE_MS);
      await Promise.all([poll, ...lanes.values()].map((task) => task.stop()));
      clearInterval(grace);
    },
  };
}
