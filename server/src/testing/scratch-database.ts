import { onTestFinished } from 'vitest';
import winston from 'winston';
import { openDatabase, type Database } from '../db/database';
import { createTestDatabase, type TestDatabase } from './database';

export const silentLog = winston.createLogger({ silent: true });

/** An empty database for one test. `open` stands for one server process; all is cleaned up after. */
export async function scratchDatabase(
  ...options: Parameters<typeof createTestDatabase>
): Promise<TestDatabase & { open: () => Promise<Database> }> {
  const place = await createTestDatabase(...options);
  const opened: Database[] = [];
  onTestFinished(async () => {
    await Promise.all(opened.map((database) => database.close()));
    await place.remove();
  });
  return {
    ...place,
    async open() {
      const database = await openDatabase({ ...place, log: silentLog });
      opened.push(database);
      return database;
    },
  };
}

/** Several processes' connections where the engine allows them, and otherwise the same one again. */
export async function scratchProcesses(count: number): Promise<Database[]> {
  const { open, databaseUrl } = await scratchDatabase();
  const only = databaseUrl ? undefined : await open();
  return Promise.all(Array.from({ length: count }, async () => only ?? open()));
}
