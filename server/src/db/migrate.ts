import type { Knex } from 'knex';
import { acquireLock } from './locks';
import { runVerbatim } from './sql';

export interface Migration {
  name: string;
  sql: string;
}

export const MIGRATIONS_TABLE = 'knex_migrations';

type MigrateTo = (migrations: readonly Migration[]) => Promise<void>;

/**
 * A transaction in which `migrateTo` applies what is missing. Processes take turns at it. Write
 * names in it as SQL has them: the migrator switches name mapping off, which is why it gets a copy.
 */
export function withMigrator<Result>(
  knex: Knex,
  work: (trx: Knex, migrateTo: MigrateTo) => Promise<Result>,
): Promise<Result> {
  return knex.withUserParams({}).transaction(async (trx) => {
    await acquireLock(trx, 'migrations');
    return work(trx, async (migrations) => {
      await refuseNewerDatabase(trx, migrations);
      await trx.migrate.latest({
        tableName: MIGRATIONS_TABLE,
        migrationSource: inMemorySource(migrations),
      });
    });
  });
}

/** Applies what is missing, all or nothing. */
export const migrate = (knex: Knex, migrations: readonly Migration[]): Promise<void> =>
  withMigrator(knex, (_trx, migrateTo) => migrateTo(migrations));

async function refuseNewerDatabase(trx: Knex, migrations: readonly Migration[]): Promise<void> {
  if (!(await trx.schema.hasTable(MIGRATIONS_TABLE))) return;
  const known = migrations.map(({ name }) => name);
  const unknown = await trx<{ name: string }>(MIGRATIONS_TABLE)
    .whereNotIn('name', known)
    .pluck('name');
  if (unknown.length > 0) {
    throw new Error(
      `This database was upgraded by a newer release (it has ${unknown.join(', ')}). ` +
        'Run that release, or restore a backup made before the upgrade.',
    );
  }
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
