import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { databaseMaintenance, runDueWork, startDueWork } from './due-work';

const MINUTE = 60_000;
let ctx;
const work = (name, run = async () => {}) => ({ name, run: vi.fn(run) });

beforeEach(() => {
  vi.useFakeTimers();
  ctx = {
    clock: { now: () => new Date() },
    log: { warn: vi.fn(), error: vi.fn() },
    disk: { isLow: vi.fn(() => false) },
    database: { maintain: vi.fn() },
  };
});
afterEach(() => vi.useRealTimers());

it('runs at start-up and each minute, past one that fails and one that is slow', async () => {
  let finish;
  const slow = work('slow', () => new Promise((done) => (finish = done)));
  const failing = work('failing', () => Promise.reject(new Error('broken')));
  const steady = work('steady');
  const scheduler = startDueWork(ctx, [slow, failing, steady]);

  await vi.advanceTimersByTimeAsync(2 * MINUTE);
  expect(steady.run).toHaveBeenCalledTimes(3);
  expect(slow.run).toHaveBeenCalledTimes(1);
  expect(ctx.log.error).toHaveBeenCalledTimes(3);
  expect(ctx.log.error.mock.lastCall[1]).toEqual({
    work: 'failing',
    error: expect.stringContaining('broken'),
  });

  const stopped = vi.fn();
  const stopping = scheduler.stop().then(stopped);
  await vi.advanceTimersByTimeAsync(2 * MINUTE);
  expect(stopped).not.toHaveBeenCalled();
  finish();
  await stopping;
  expect(steady.run).toHaveBeenCalledTimes(3);
  expect(slow.run).toHaveBeenCalledTimes(1);
});

it('waits while the disk is low', async () => {
  const briefs = work('briefs');
  ctx.disk.isLow.mockReturnValue(true);
  const scheduler = startDueWork(ctx, [briefs]);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(briefs.run).not.toHaveBeenCalled();

  ctx.disk.isLow.mockReturnValue(false);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(briefs.run).toHaveBeenCalledOnce();
  await scheduler.stop();
});

it('throws a failure when run once', async () => {
  const failing = work('failing', () => Promise.reject(new Error('broken')));
  await expect(runDueWork(ctx, [failing])).rejects.toThrow('broken');
});

it('maintains the database every five minutes', async () => {
  const scheduler = startDueWork(ctx, [databaseMaintenance]);
  await vi.advanceTimersByTimeAsync(11 * MINUTE);
  expect(ctx.database.maintain).toHaveBeenCalledTimes(3);
  await scheduler.stop();
});
