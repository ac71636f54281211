import type { Context } from '../context';

/** Work may run twice, when a process dies between doing it and recording that. */
export interface Worker<T> {
  queue: string;
  /** Throw to have it tried again later. */
  run(ctx: Context, data: T): Promise<void>;
  /** A run that takes longer counts as failed. */
  expireInSeconds?: number;
  /** How many more tries follow a failed first one. */
  retryLimit?: number;
  /** How many run at once in a process. With one, they run in the order sent. */
  concurrency?: number;
  /** With more than one at once: work that has the same key still runs in the order sent. */
  orderKey?(data: T): string;
}

export type AnyWorker = Worker<never>;

/** With the longest delay below, the default retries outlast an outage of three days. */
export const WORKER_DEFAULTS = { expireInSeconds: 300, retryLimit: 1500, concurrency: 1 };

const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 180;

export const retryDelaySeconds = (retriesSoFar: number): number =>
  Math.min(FIRST_RETRY_SECONDS * 2 ** retriesSoFar, LONGEST_RETRY_SECONDS);
