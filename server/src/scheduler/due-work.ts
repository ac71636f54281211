import pLimit from 'p-limit';
import type { Context } from '../context';
import { describeError } from '../log';
import { perContext } from '../per-context';
import { reasonToWait } from './reason-to-wait';

const LOOK_EVERY_MS = 60_000;
const MAINTAIN_EVERY_MS = 5 * 60_000;

/** Reads `ctx.clock` and claims its own rows, so that every process can run it at any time. */
export interface DueWork {
  name: string;
  /** Work that can take minutes returns early once `stopping` is aborted. */
  run(ctx: Context, stopping?: AbortSignal): Promise<void>;
  /** After the clock is set back: forgets what was done at a time that has not come yet. */
  rewind?(ctx: Context): Promise<void>;
}

/** A start cannot tell a wrong clock from downtime, so its work is undone if the clock goes back. */
const withClockCheck = (list: readonly DueWork[]): DueWork[] => [
  {
    name: 'clock check',
    async run(ctx) {
      if (ctx.clock.hasGoneBack?.()) for (const work of list) await work.rewind?.(ctx);
      ctx.clock.record?.();
    },
  },
  ...list,
];

async function runUnlessWaiting(
  ctx: Context,
  work: DueWork,
  stopping?: AbortSignal,
): Promise<void> {
  const reason = reasonToWait(ctx);
  if (reason) ctx.log.warn(`${reason}; work waits`, { work: work.name });
  else await work.run(ctx, stopping);
}

/** Runs the list once, in order, and throws the first failure. */
export async function runDueWork(ctx: Context, list: readonly DueWork[]): Promise<void> {
  for (const work of withClockCheck(list)) await runUnlessWaiting(ctx, work);
}

/** Runs each now and every minute, on its own: a slow or failing one holds up no other. */
export function startDueWork(ctx: Context, list: readonly DueWork[]): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const tasks = withClockCheck(list).map((work) => ({ work, limit: pLimit(1) }));
  const run = (work: DueWork) =>
    runUnlessWaiting(ctx, work, stopping.signal).catch((error: unknown) =>
      ctx.log.error('Scheduled work failed', { work: work.name, ...describeError(error) }),
    );
  const triggerAll = () => {
    // Work that is still running runs once more when it ends.
    for (const { work, limit } of tasks) if (limit.pendingCount === 0) void limit(run, work);
  };
  const timer = setInterval(triggerAll, LOOK_EVERY_MS);
  triggerAll();
  return {
    async stop() {
      stopping.abort();
      clearInterval(timer);
      for (const { limit } of tasks) limit.clearQueue();
      await Promise.all(tasks.map(({ limit }) => limit(() => undefined)));
    },
  };
}

const lastMaintenance = perContext(() => ({ at: -Infinity }));

export const databaseMaintenance: DueWork = {
  name: 'database maintenance',
  async run(ctx) {
    const last = lastMaintenance(ctx);
    const now = ctx.clock.now().getTime();
    if (Math.abs(now - last.at) < MAINTAIN_EVERY_MS) return;
    await ctx.database.maintain();
    last.at = now;
  },
};
