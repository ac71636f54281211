import { afterEach, expect, it, vi } from 'vitest';
import { scratchProcesses } from '../testing/scratch-database';
import { prepared } from './prepared';

afterEach(() => vi.restoreAllMocks());

it('binds each name once, leaves casts alone and survives a failure', async () => {
  const [{ knex }] = await scratchProcesses(1);
  const divide = prepared('divide', 'select :top::int / :by::int as whole_part, :top as top');
  await expect(divide(knex, { top: 1, by: 0 })).rejects.toThrow('division by zero (in: divide)');
  expect(await divide(knex, { top: 7, by: 2 })).toEqual([{ wholePart: 3, top: 7 }]);
});

it('stops scanning a table that has grown since the plan was made', async () => {
  const [{ knex }] = await scratchProcesses(1);
  await knex.raw('create table notes (id int primary key) with (autovacuum_enabled = false)');
  await knex.raw('analyze notes');
  const find = prepared('find', 'select id from notes where id = :id');
  const planAfter = (work) =>
    knex.transaction(async (trx) => {
      for (let id = 0; id < 10; id++) await find(trx, { id });
      await work?.(trx);
      const { name } = await trx('pgPreparedStatements').whereLike('statement', '%notes%').first();
      return JSON.stringify((await trx.raw(`explain execute "${name}"(1)`)).rows);
    });

  const grow = (trx) => trx.raw('insert into notes select generate_series(1, 20000)');
  expect(await planAfter(grow)).toContain('Seq Scan');
  const later = performance.now() + 60_000;
  vi.spyOn(performance, 'now').mockReturnValue(later);
  expect(await planAfter()).toContain('Index');
});
