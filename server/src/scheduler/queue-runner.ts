import { once } from 'node:events';
import type { Logger } from 'winston';
import type { Context } from '../context';
import { describeError } from '../log';
import type { Claim, QueueStore } from './queue-store';
import { WORKER_DEFAULTS, type AnyWorker } from './worker';

export type QueueRunner = ReturnType<typeof createQueueRunner>;
type RetryDelay = (retriesSoFar: number) => number;

/** Claims work, runs it and records how it ended. */
export function createQueueRunner(store: QueueStore, log: Logger) {
  const running = new Map<string, AbortController>();

  async function attempt(ctx: Context, worker: AnyWorker, claim: Claim): Promise<void> {
    const seconds = worker.expireInSeconds ?? WORKER_DEFAULTS.expireInSeconds;
    const cutOff = new AbortController();
    const timer = setTimeout(() => cutOff.abort(`it took over ${seconds} s`), seconds * 1000);
    running.set(claim.id, cutOff);
    try {
      await Promise.race([
        worker.run(ctx, claim.data as never),
        once(cutOff.signal, 'abort').then(() => {
          throw new Error(`The run was abandoned because ${String(cutOff.signal.reason)}`);
        }),
      ]);
    } finally {
      clearTimeout(timer);
      running.delete(claim.id);
    }
  }

  async function settle(ctx: Context, worker: AnyWorker, claim: Claim, delay: RetryDelay) {
    try {
      await attempt(ctx, worker, claim);
    } catch (error) {
      const details = { queue: worker.queue, tries: claim.retryCount + 1, ...describeError(error) };
      if (claim.retryCount < claim.retryLimit) {
        log.warn('Queued work failed and will be tried again', details);
        return store.retryLater(claim, delay(claim.retryCount));
      }
      log.error('Queued work failed for the last time', details);
    }
    await store.remove(claim);
  }

  return {
    /** Resolves to false when nothing could be taken. */
    async runNext(ctx: Context, worker: AnyWorker, delay: RetryDelay): Promise<boolean> {
      if (ctx.disk.isLow()) return false;
      const count = worker.concurrency ?? WORKER_DEFAULTS.concurrency;
      const claims = await store.claim(worker.queue, count);
      const outcomes = await Promise.allSettled(
        claims.map((claim) => settle(ctx, worker, claim, delay)),
      );
      for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
      return claims.length > 0;
    },

    renewClaims: () => store.renew([...running.keys()]),

    abandonRuns: (): void => {
      for (const cutOff of running.values()) cutOff.abort('the server is stopping');
    },
  };
}
