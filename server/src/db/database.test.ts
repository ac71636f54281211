import { inspect } from 'node:util';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../testing/database';
import { silentLog } from '../testing/scratch-database';
import { toCamelCase, toSnakeCase } from './column-names';
import { openDatabase } from './database';

let place, database, knex;

beforeAll(async () => {
  place = await createTestDatabase();
  database = await openDatabase({ ...place, log: silentLog });
  knex = database.knex;
  await knex.raw(`CREATE TABLE license_holders (
    id serial PRIMARY KEY, user_email text UNIQUE, extra_data jsonb, visit_count int CHECK (visit_count >= 0)
  )`);
});

afterAll(async () => {
  await database.close();
  await place.remove();
});

describe('column names', () => {
  it('are camelCase in builders, raw results and pluck, and JSON is left alone', async () => {
    const extraData = { snake_key: { inner_key: 1 }, camelKey: 2 };
    const row = { userEmail: 'names@example.com', extraData, visitCount: 3 };
    const [saved] = await knex('licenseHolders').insert(row).returning('*');
    expect(saved).toEqual({ id: expect.any(Number), ...row });

    const mine = () => knex('licenseHolders').where({ userEmail: row.userEmail });
    expect(await mine().first()).toEqual(saved);
    expect(await mine().pluck('extraData')).toEqual([extraData]);
    const raw = await knex.transaction((trx) =>
      trx.raw('SELECT * FROM license_holders WHERE id = ?', [saved.id]),
    );
    expect(raw.rows).toEqual([saved]);
  });

  it('round-trip', () => {
    const roundTrips = (name) => toCamelCase(toSnakeCase(name)) === name;
    fc.assert(fc.property(fc.stringMatching(/^[a-z][a-zA-Z0-9]*$/), roundTrips), { seed: 1 });
  });
});

it('parses days as strings, big and exact numbers as numbers and instants as dates', async () => {
  const { rows } = await knex.raw(
    `SELECT '2027-03-14'::date AS day, ARRAY['2027-03-14'::date] AS days, 5000000000::int8 AS big,
       ARRAY[1::int8, NULL] AS bigs, 52.75::numeric AS pay, ?::timestamptz AS instant,
       ?::text[] AS states, ?::bytea AS bytes, current_setting('TimeZone') AS zone`,
    [new Date('2027-03-14T09:30:00.123Z'), ['CA', 'a,"b'], Buffer.from([0, 255])],
  );
  expect(rows[0]).toEqual({
    day: '2027-03-14',
    days: ['2027-03-14'],
    big: 5_000_000_000,
    bigs: [1, null],
    pay: 52.75,
    instant: new Date('2027-03-14T09:30:00.123Z'),
    states: ['CA', 'a,"b'],
    bytes: Buffer.from([0, 255]),
    zone: 'UTC',
  });
});

describe('a query error', () => {
  const secret = 'private@example.com';
  const failures = {
    '23505': (db) => db('licenseHolders').insert([{ userEmail: secret }, { userEmail: secret }]),
    '23514': (db) => db('licenseHolders').insert({ userEmail: secret, visitCount: -1 }),
    '22P02': (db) => db('licenseHolders').where({ id: `"\n${secret}"` }),
    '22007': (db) => db.raw('SELECT ?::date', [`x ${secret}`]),
    '42601': (db) => db.raw('SELECT ?::tsquery', [`${secret} & &`]),
  };

  it.each(Object.entries(failures))('keeps code %s and drops the values', async (code, fail) => {
    for (const query of [() => fail(knex), () => knex.transaction(fail)]) {
      const error = await query().catch((caught) => caught);
      expect(error.code).toBe(code);
      expect(inspect(error, { showHidden: true })).not.toContain('private');
    }
  });

  it('drops the JSON that could not be read', async () => {
    const error = await knex.raw('SELECT ?::jsonb', [`{"a": ${secret}`]).catch((caught) => caught);
    expect(error.code).toBe('22P02');
    expect(inspect(error, { showHidden: true })).not.toContain('private');
  });

  it('names the constraint and the statement', async () => {
    await expect(failures['23505'](knex)).rejects.toMatchObject({
      constraint: 'license_holders_user_email_key',
      message: expect.stringContaining('insert into "license_holders"'),
    });
  });
});

it('keeps concurrent transactions apart', async () => {
  const [{ id }] = await knex('licenseHolders').insert({ visitCount: 0 }).returning('id');
  const visit = (_, turn) =>
    knex.transaction(async (trx) => {
      const { visitCount } = await trx('licenseHolders').where({ id }).forUpdate().first();
      await trx('licenseHolders')
        .where({ id })
        .update({ visitCount: visitCount + 1 });
      if (turn % 2) await trx.raw('SELECT 1 / ?::int', [0]);
    });
  await Promise.allSettled(Array.from({ length: 40 }, visit));
  expect(await knex('licenseHolders').where({ id }).pluck('visitCount')).toEqual([20]);
});

it('lets timers run between queries', async () => {
  let fired = false;
  setTimeout(() => (fired = true));
  for (let query = 0; query < 2000 && !fired; query++) await knex.raw('SELECT 1');
  expect(fired).toBe(true);
});
