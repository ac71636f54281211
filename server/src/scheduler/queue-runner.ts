import { once } from 'node:events';
import type { Logger } from 'winston';
import type { Context } from '../context';
import { describeError } from '../log';
import type { Claim, QueueStore } from './queue-store';
import { WORKER_DEFAULTS, type AnyWorker } from './worker';

export type QueueRunner = ReturnType<typeof createQueueRunner>;
type RetryDelay = (retriesSoFar: number) => number;

function runsOf(worker: AnyWorker, claims: Claim[]) {
  const runs = new Map<string, Claim[]>();
  for (const claim of claims.toSorted((one, other) => (one.id < other.id ? -1 : 1))) {
    const key = worker.orderKey?.(claim.data as never) ?? claim.id;
    runs.set(key, [...(runs.get(key) ?? []), claim]);
  }
  return [...runs.values()];
}

/** Claims work, runs it and records how it ended. */
export function createQueueRunner(store: QueueStore, log: Logger) {
  const running = new Map<string, AbortController>();
  const claimed = new Set<string>();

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
    /** Resolves to how many pieces it took. */
    async runNext(ctx: Context, worker: AnyWorker, delay: RetryDelay): Promise<number> {
      if (ctx.disk.isLow()) return 0;
      const count = worker.concurrency ?? WORKER_DEFAULTS.concurrency;
      const claims = await store.claim(worker.queue, count);
      for (const { id } of claims) claimed.add(id);
      const outcomes = await Promise.allSettled(
        runsOf(worker, claims).map(async (run) => {
          for (const claim of run) await settle(ctx, worker, claim, delay);
        }),
      );
      for (const { id } of claims) claimed.delete(id);
      for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
      return claims.length;
    },

    renewClaims: () => store.renew([...claimed]),

    abandonRuns: (): void => {
      for (const cutOff of running.values()) cutOff.abort('the server is stopping');
    },
  };
}
