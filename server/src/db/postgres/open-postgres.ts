import type { Logger } from 'winston';
import { createKnex } from '../create-knex';
import type { Database } from '../database';
import { createListener } from './listener';

const POOL_SIZE = 10;

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const connection = {
    connectionString: url,
    application_name: 'healthcare-job-search',
    connectionTimeoutMillis: 10_000,
    // Finds out that the server is gone when no goodbye arrives, as after a failover.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const knex = createKnex(connection, { min: 0, max: POOL_SIZE }, log);
  try {
    await knex.raw('SELECT 1');
  } catch (cause) {
    await knex.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Could not connect to the database in DATABASE_URL: ${message || code}`, {
      cause,
    });
  }

  const listener = createListener(connection, log);
  return {
    knex,
    embedded: false,
    listen: listener.listen,
    maintain: () => Promise.resolve(),
    async close() {
      await listener.close();
      await knex.destroy();
    },
  };
}
