import type { Knex } from 'knex';
import { takeTurn } from './locks';
import { runVerbatim } from './sql';

export interface Migration {
  name: string;
  sql: string;
}

export const MIGRATIONS_TABLE = 'knex_migrations';

/** Applies what is missing, all or nothing. Processes that start together take turns. */
export async function migrate(knex: Knex, migrations: readonly Migration[]): Promise<void> {
  // The migrator switches name mapping off on the instance that it is given, so it gets a copy.
  await knex.withUserParams({}).transaction(async (trx) => {
    await takeTurn(trx, 'migrations');
    await refuseNewerDatabase(trx, migrations);
    await trx.migrate.latest({
      tableName: MIGRATIONS_TABLE,
      migrationSource: inMemorySource(migrations),
    });
  });
}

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
