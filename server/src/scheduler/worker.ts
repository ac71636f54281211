import type { Context } from '../context';

/** Work may run twice, when a process dies between doing it and recording that. */
export interface Worker<T> {
  queue: string;
  /** Throw to have it tried again later, for three days. */
  run(ctx: Context, data: T): Promise<void>;
  /** A run that takes longer counts as failed, and so does that of a process that died. */
  expireInSeconds?: number;
  /** The wait between tries. It never grows, so work resumes soon after a long outage. */
  retryDelaySeconds?: number;
  /** How many run at once in a process. With one, they run in the order sent. */
  concurrency?: number;
  /** With more than one at once: work that has the same key still runs in the order sent. */
  orderKey?(data: T): string;
}

export type AnyWorker = Worker<never>;

const RETRY_FOR_SECONDS = 3 * 24 * 60 * 60;

/** A worker's queue, as pg-boss takes it. */
export const queueOptions = ({
  queue,
  expireInSeconds = 300,
  retryDelaySeconds = 120,
}: AnyWorker) => ({
  name: queue,
  expireInSeconds,
  retryDelay: retryDelaySeconds,
  retryLimit: Math.ceil(RETRY_FOR_SECONDS / retryDelaySeconds),
});
