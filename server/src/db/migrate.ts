import type { Knex } from 'knex';
import { tryLock } from './locks';
import { SILENT_SERVER, type Opener } from './opener';
import { NO_TIME_LIMITS, runVerbatim } from './sql';

export interface Migration {
  name: string;
  sql: string;
}

export const MIGRATIONS_TABLE = 'knex_migrations';

const SCHEMA_LOCK = 'migrations';

type MigrateTo = (migrations: readonly Migration[]) => Promise<void>;

/**
 * A transaction in which `migrateTo` applies what is missing. Processes take turns at it. Write
 * names in it as SQL has them: the migrator switches name mapping off, which is why it gets a copy.
 */
export function withMigrator<Result>(
  knex: Knex,
  work: (trx: Knex, migrateTo: MigrateTo) => Promise<Result>,
  opener = SILENT_SERVER,
): Promise<Result> {
  return knex.withUserParams({}).transaction(async (trx) => {
    await trx.raw(NO_TIME_LIMITS);
    while (!(await tryLock(trx, SCHEMA_LOCK, 'alone'))) {
      await opener.waitFor('a backup, restore or upgrade in another process to finish');
    }
    return work(trx, async (migrations) => {
      await schemaState(trx, migrations);
      await trx.migrate.latest({
        tableName: MIGRATIONS_TABLE,
        migrationSource: inMemorySource(migrations),
      });
    });
  });
}

/** Applies what is missing, all or nothing. */
export const migrate = (knex: Knex, migrations: readonly Migration[], opener?: Opener) =>
  withMigrator(knex, (_trx, migrateTo) => migrateTo(migrations), opener);

/** A transaction during which no process changes the schema. */
export const holdingSchema = <Result>(
  knex: Knex,
  opener: Opener,
  work: (trx: Knex) => Promise<Result>,
) =>
  knex.transaction(async (trx) => {
    await trx.raw('set local idle_in_transaction_session_timeout = 0');
    while (!(await tryLock(trx, SCHEMA_LOCK, 'shared'))) {
      await opener.waitFor('a restore or upgrade in another process to finish');
    }
    return work(trx);
  });

/** Changes nothing. Throws for the database of a newer release. */
export const readSchemaState = (knex: Knex, migrations: readonly Migration[], opener: Opener) =>
  holdingSchema(knex, opener, (trx) => schemaState(trx, migrations));

async function schemaState(trx: Knex, migrations: readonly Migration[]) {
  if (!(await trx.schema.hasTable(MIGRATIONS_TABLE))) return 'none';
  const applied = await trx<{ name: string }>(MIGRATIONS_TABLE).pluck('name');
  const unknown = applied.filter((name) => !migrations.some((known) => known.name === name));
  if (unknown.length > 0) {
    throw new Error(
      `This database was upgraded by a newer release (it has ${unknown.join(', ')}). ` +
        'Run that release, or restore a backup made before the upgrade.',
    );
  }
  return applied.length < migrations.length ? 'older' : 'current';
}

function inMemorySource(migrations: readonly Migration[]): Knex.MigrationSource<Migration> {
  return {
    getMigrations: () => Promise.resolve([...migrations]),
    getMigrationName: ({ name }) => name,
    getMigration: ({ name, sql }) =>
      Promise.resolve({
        up: (db) => runVerbatim(db, `migration ${name}`, sql),
        down: () => Promise.reject(new Error('Migrations only go forward. Restore a backup.')),
      }),
  };
}
