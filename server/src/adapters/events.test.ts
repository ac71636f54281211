import { expect, it, vi } from 'vitest';
import { scratchProcesses, silentLog } from '../testing/scratch-database';
import { createEvents, defineTopic } from './events';

const posted = defineTopic('posted');
const other = defineTopic('error');

it('reaches every process on commit, in order, and nobody after a rollback', async () => {
  const [here, there] = await scratchProcesses(2);
  const [events, remote] = await Promise.all([
    createEvents(here, silentLog),
    createEvents(there, silentLog),
  ]);
  const heard = { here: [], there: [] };
  events.subscribe(posted, (event) => heard.here.push(event));
  remote.subscribe(posted, (event) => heard.there.push(event));

  const rolledBack = here.knex.transaction(async (trx) => {
    await events.publish(trx, posted, { id: 0 });
    throw new Error('undone');
  });
  await expect(rolledBack).rejects.toThrow('undone');
  await here.knex.transaction(async (trx) => {
    await events.publish(trx, posted, { id: 1 });
    await events.publish(trx, other, { id: 2 });
    expect(heard).toEqual({ here: [], there: [] });
  });
  await events.publish(here.knex, posted, { id: `it's "3"?` });

  const expected = [{ id: 1 }, { id: `it's "3"?` }];
  await vi.waitFor(() => expect(heard).toEqual({ here: expected, there: expected }), 20_000);
});

it('goes on past a failing handler, and leaves out one that unsubscribed', async () => {
  const [database] = await scratchProcesses(1);
  const log = { error: vi.fn() };
  const events = await createEvents(database, log);
  const [gone, kept] = [vi.fn(), vi.fn()];
  events.subscribe(posted, () => Promise.reject(new Error('broken')));
  events.subscribe(posted, gone)();
  events.subscribe(posted, kept);

  await events.publish(database.knex, posted, 7);
  await vi.waitFor(() => expect(log.error).toHaveBeenCalledOnce(), 20_000);
  expect(kept).toHaveBeenCalledExactlyOnceWith(7);
  expect(gone).not.toHaveBeenCalled();
});
