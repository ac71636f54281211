import type { Knex } from 'knex';
import type { Logger } from 'winston';
import { openEmbedded } from './embedded/open-embedded';
import { SILENT_SERVER, type Opener } from './opener';
import { openPostgres } from './postgres/open-postgres';

/**
 * The pool or an open transaction. Inside a transaction use only the transaction: the embedded
 * engine has one connection, so a query on the pool would wait for it forever.
 */
export type Db = Knex;

export interface Database {
  knex: Knex;
  embedded: boolean;
  /** `onResume` fires after a lost connection is back. Notifications sent meanwhile are gone. */
  listen(channel: string, onPayload: (text: string) => void, onResume: () => void): Promise<void>;
  /** Does for the embedded engine what a server's autovacuum and checkpointer do. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}

interface DatabaseOptions {
  databaseUrl?: string | undefined;
  dataDir: string;
  log: Logger;
  opener?: Opener;
}

export function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { databaseUrl, dataDir, log, opener = SILENT_SERVER } = options;
  return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir, log, opener);
}
