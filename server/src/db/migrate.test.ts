import { expect, it } from 'vitest';
import { scratchProcesses } from '../testing/scratch-database';
import { migrate } from './migrate';

const first = {
  name: 'first',
  sql: String.raw`
    CREATE TABLE notes (note_text text CHECK (note_text ~ '\?$'), tags jsonb CHECK (tags ? 'a'));
    CREATE FUNCTION ask() RETURNS text LANGUAGE plpgsql AS $$ BEGIN RETURN 'why?'; END $$;
    INSERT INTO notes VALUES (ask(), '{"a": 1}');`,
};
const second = { name: 'a second', sql: `INSERT INTO notes VALUES ('how?')` };
const notes = (knex) => knex('notes').orderBy('noteText').pluck('noteText');

it('applies each migration once and as written, when many processes start together', async () => {
  const processes = await scratchProcesses(5);
  await Promise.all(processes.map(({ knex }) => migrate(knex, [first])));
  await Promise.all(processes.map(({ knex }) => migrate(knex, [first, second])));
  expect(await notes(processes[0].knex)).toEqual(['how?', 'why?']);
});

it('changes nothing when a migration fails, or when the database is from a newer release', async () => {
  const [{ knex }] = await scratchProcesses(1);
  const broken = { name: 'broken', sql: 'SELECT * FROM missing' };
  await expect(migrate(knex, [first, broken])).rejects.toThrow(/missing.*migration broken/);
  expect(await knex.schema.hasTable('notes')).toBe(false);

  await migrate(knex, [first, second]);
  await expect(migrate(knex, [first])).rejects.toThrow(/newer release \(it has a second\)/);
  expect(await notes(knex)).toEqual(['how?', 'why?']);
});

it("is not held to the database's time limit for a statement, which then applies again", async () => {
  const [{ knex }] = await scratchProcesses(1);
  await knex.raw(`SET statement_timeout = '30s'`);
  const timeLimit = `current_setting('statement_timeout')`;
  await migrate(knex, [
    { name: 'long', sql: `CREATE TABLE seen AS SELECT ${timeLimit} AS during` },
  ]);
  const { rows } = await knex.raw(`SELECT during, ${timeLimit} AS afterwards FROM seen`);
  expect(rows).toEqual([{ during: '0', afterwards: '30s' }]);
});
