import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createEvents, defineTopic } from '../../adapters/events';
import { createQueue } from '../../scheduler/queue';
import { startPostgres } from '../../testing/postgres-cluster';
import { scratchDatabase, silentLog } from '../../testing/scratch-database';
import { openDatabase } from '../database';

let cluster;
beforeAll(async () => {
  cluster = await startPostgres();
});
afterAll(() => cluster.stop());

it('recovers queries, events and queued work by itself after each restart', async () => {
  const database = await (await scratchDatabase({ clusterUrl: cluster.url })).open();
  const { knex } = database;
  const topic = defineTopic('posted');
  const [heard, resumed, done] = [vi.fn(), vi.fn(), vi.fn()];
  const events = await createEvents(database, silentLog);
  events.subscribe(topic, heard);
  events.onResume(resumed);
  const worker = { queue: 'mail', run: async (_ctx, data) => done(data) };
  const queue = await createQueue(database, [worker], silentLog);
  await queue.start({ clock: {}, disk: { isLow: () => false } });
  await knex.raw('CREATE TABLE notes (round int)');

  for (const round of [1, 2]) {
    const interrupted = await knex.transaction();
    await interrupted('notes').insert({ round });
    const running = knex.raw('SELECT pg_sleep(600)').catch((error) => error);
    const sleeping = knex('pgStatActivity').where({ waitEvent: 'PgSleep' });
    await expect.poll(() => sleeping.clone()).toHaveLength(1);

    await cluster.restart();
    expect(await running).toBeInstanceOf(Error);
    const outcome = interrupted.executionPromise.catch((error) => error);
    await interrupted.commit();
    expect(await outcome).toBeInstanceOf(Error);
    await expect.poll(() => resumed).toHaveBeenCalledTimes(round);

    await knex.transaction(async (trx) => {
      await events.publish(trx, topic, { round });
      await queue.send(trx, worker, { round });
    });
    await expect.poll(() => heard.mock.calls).toHaveLength(round);
    await expect.poll(() => done).toHaveBeenCalledWith({ round });
  }
  expect(await knex('notes')).toEqual([]);
  await queue.stop();
});

it('says why it cannot connect, without the password', async () => {
  const url = new URL(cluster.url);
  url.password = 'not-the-one';
  const error = await openDatabase({ databaseUrl: url.href, dataDir: '', log: silentLog }).catch(
    (caught) => caught,
  );
  expect(error.message).toMatch(/DATABASE_URL: password authentication failed/);
  expect(error.message).not.toContain('not-the-one');
});
