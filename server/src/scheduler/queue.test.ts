import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { scratchDatabase, scratchProcesses, silentLog } from '../testing/scratch-database';
import { createQueue } from './queue';
import { deleteWorkOf } from './queue-store';

const eventually = (check) => vi.waitFor(check, 40_000);
const stored = (knex) => knex('pgboss.job').orderBy('id').pluck('data');
const never = () => new Promise(() => {});

function recorder(queue, options = {}) {
  const seen = [];
  const run = async (ctx, data) => {
    seen.push(data);
    await options.act?.(ctx, data);
  };
  return { ...options.settings, queue, seen, run };
}

async function join(database, workers) {
  const queue = await createQueue(database, workers, silentLog);
  onTestFinished(() => queue.stop());
  const ctx = { database, db: database.knex, queue, clock: {}, disk: { isLow: () => false } };
  return { queue, ctx, db: database.knex };
}

const setUp = async (...workers) => join((await scratchProcesses(1))[0], workers);

describe('drain', () => {
  it('runs committed work in order with its follow-on work, and keeps none of it', async () => {
    const mail = recorder('mail');
    const digest = recorder('digest', { act: (ctx, data) => ctx.queue.send(ctx.db, mail, data) });
    const { queue, ctx, db } = await setUp(mail, digest);
    const items = Array.from({ length: 20 }, (_, n) => ({ snake_key: n, text: `it's $1?` }));

    const rolledBack = db.transaction(async (trx) => {
      await queue.send(trx, mail, { lost: true });
      throw new Error('undone');
    });
    await expect(rolledBack).rejects.toThrow('undone');
    await db.transaction((trx) => queue.send(trx, digest, items));
    await queue.send(db, digest, []);
    await expect(queue.send(db, recorder('unlisted'), {})).rejects.toThrow('"unlisted"');

    await queue.drain(ctx);
    expect(mail.seen).toEqual(items);
    expect(await stored(db)).toEqual([]);
  });

  it('runs work side by side, but in the order sent where it has the same key', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const push = recorder('push', {
      act: (_ctx, { n }) => n === 1 && held,
      settings: { concurrency: 8, orderKey: ({ device }) => device },
    });
    const { queue, ctx, db } = await setUp(push);
    await queue.send(
      db,
      push,
      [...'aaba'].map((device, at) => ({ device, n: at + 1 })),
    );

    const drained = queue.drain(ctx);
    await eventually(async () => expect(await stored(db)).toHaveLength(3));
    expect(push.seen.map(({ n }) => n)).toEqual([1, 3]);
    release();
    await drained;
    expect(push.seen.map(({ n }) => n)).toEqual([1, 3, 2, 4]);
  });

  it('tries failing work once each time, until it succeeds or reaches its limit', async () => {
    const send = vi.fn().mockRejectedValue(new Error('down'));
    const mail = recorder('mail', { act: send });
    const push = recorder('push', {
      act: never,
      settings: { retryDelaySeconds: 36 * 60 * 60, expireInSeconds: 1 },
    });
    const { queue, ctx, db } = await setUp(mail, push);
    await queue.send(db, mail, { to: 1 });
    await queue.send(db, push, { to: 2 });

    for (const tries of [1, 2, 3]) {
      await queue.drain(ctx);
      expect(mail.seen).toHaveLength(tries);
    }
    expect(push.seen).toHaveLength(2);
    expect(await stored(db)).toEqual([{ to: 1 }]);

    send.mockResolvedValue();
    await queue.drain(ctx);
    expect(await stored(db)).toEqual([]);
  });

  it("leaves work waiting while the disk is low, and forgets one user's", async () => {
    const mail = recorder('mail');
    const { queue, ctx, db } = await setUp(mail);
    await queue.send(db, mail, [{ userId: 'a' }, { userId: 'b' }, { to: 'a' }]);
    await queue.drain({ ...ctx, disk: { isLow: () => true } });
    expect(mail.seen).toEqual([]);

    await db.transaction((trx) => deleteWorkOf(trx, 'a'));
    await queue.drain(ctx);
    expect(mail.seen).toEqual([{ userId: 'b' }, { to: 'a' }]);
  });
});

describe('once started', () => {
  it('runs each piece once among processes that start together, without polling', async () => {
    const processes = await scratchProcesses(3);
    const mail = recorder('mail', { settings: { concurrency: 3 } });
    const servers = await Promise.all(processes.map((database) => join(database, [mail])));
    const noPolling = vi.spyOn(globalThis, 'setInterval').mockReturnValue(undefined);
    await Promise.all(servers.map(({ queue, ctx }) => queue.start(ctx)));
    noPolling.mockRestore();

    const [{ queue, db }] = servers;
    const items = Array.from({ length: 100 }, (_, n) => ({ n }));
    for (const part of [items.slice(0, 99), items.slice(99)]) {
      await db.transaction((trx) => queue.send(trx, mail, part));
      await eventually(async () => expect(await stored(db)).toEqual([]));
    }
    expect(mail.seen.toSorted((a, b) => a.n - b.n)).toEqual(items);
  });

  it('retries within minutes however long the outage has lasted', async () => {
    const mail = recorder('mail', { act: () => Promise.reject(new Error('down')) });
    const { queue, ctx, db } = await setUp(mail);
    await queue.send(db, mail, {});
    await db('pgboss.job').update({ retryCount: 1200 });
    await queue.start(ctx);

    const waiting = db('pgboss.job').first(
      'state',
      db.raw('extract(epoch FROM start_after - now()) AS seconds'),
    );
    await eventually(async () => expect((await waiting.clone()).state).toBe('retry'));
    const { seconds } = await waiting;
    expect(seconds).toBeGreaterThan(0);
    expect(seconds).toBeLessThanOrEqual(180);
  });

  it('takes over the work of a process that died, once it has expired', async () => {
    const mail = recorder('mail');
    const { queue, ctx, db } = await setUp(mail);
    await queue.send(db, mail, [{ minutes: 6 }, { minutes: 1 }]);
    const startedOn = db.raw(`now() - make_interval(mins => (data ->> 'minutes')::int)`);
    await db('pgboss.job').update({ state: 'active', startedOn, retryDelay: -1 });
    await queue.start(ctx);
    await eventually(async () => expect(await stored(db)).toEqual([{ minutes: 1 }]));
    expect(mail.seen).toEqual([{ minutes: 6 }]);
  });

  it('runs as many at once as allowed, and the rest as each ends', async () => {
    const finishers = [];
    const act = () => new Promise((done) => finishers.push(done));
    const mail = recorder('mail', { act, settings: { concurrency: 5 } });
    const { queue, ctx, db } = await setUp(mail);
    await queue.start(ctx);
    await queue.send(
      db,
      mail,
      [...'abcdefg'].map((to) => ({ to })),
    );
    for (const started of [5, 6, 7]) {
      await eventually(() => expect(mail.seen).toHaveLength(started));
      expect(await db('pgboss.job').where({ state: 'active' })).toHaveLength(5);
      finishers.pop()();
    }
    for (const finish of finishers) finish();
  });

  it('outlives a database that fails while an outcome is stored', async () => {
    const mail = recorder('mail', {
      act: ({ db }, { breaks }) => breaks && db.raw('ALTER SCHEMA pgboss RENAME TO away'),
    });
    const { queue, ctx, db } = await setUp(mail);
    const failures = vi.spyOn(silentLog, 'error');
    await queue.start(ctx);
    await queue.send(db, mail, { breaks: true });
    await eventually(() => expect(failures.mock.calls.length).toBeGreaterThan(1));
    await db.raw('ALTER SCHEMA away RENAME TO pgboss');
    await queue.send(db, mail, { breaks: false });
    await eventually(() => expect(mail.seen).toHaveLength(2));
  });

  it('stops despite stuck work, which the next server runs', async () => {
    const { open } = await scratchDatabase();
    const stuck = recorder('mail', { act: never });
    const first = await join(await open(), [stuck]);
    await first.queue.start(first.ctx);
    await first.queue.send(first.db, stuck, { to: 1 });
    await eventually(() => expect(stuck.seen).toHaveLength(1));
    await first.queue.stop();
    await first.ctx.database.close();

    const mail = recorder('mail');
    const next = await join(await open(), [mail]);
    await next.queue.drain(next.ctx);
    expect(mail.seen).toEqual([{ to: 1 }]);
  });
});

it('gives waiting work the options that its worker has now', async () => {
  const [database] = await scratchProcesses(1);
  const before = await join(database, [recorder('mail', { settings: { retryDelaySeconds: 1 } })]);
  await before.queue.send(before.db, { queue: 'mail' }, [{ n: 1 }, { n: 2 }]);

  const mail = recorder('mail');
  const { queue, ctx, db } = await join(database, [mail]);
  const options = await db('pgboss.job').distinct('retryDelay', 'retryLimit');
  expect(options).toEqual([{ retryDelay: 120, retryLimit: (3 * 24 * 60 * 60) / 120 }]);
  await queue.drain(ctx);
  expect(mail.seen).toEqual([{ n: 1 }, { n: 2 }]);
});
