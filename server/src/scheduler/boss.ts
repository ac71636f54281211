import { randomBytes } from 'node:crypto';
import type { ClientBase } from 'pg';
import PgBoss from 'pg-boss';
import type { Db } from '../db/database';
import { withLock } from '../db/locks';
import { statementName } from '../db/prepared';
import { addQueueIndexes } from './queue-store';
import { queueOptions, type AnyWorker } from './worker';

/** Lends pg-boss a connection of our pool, or that of an open transaction. */
export const toBossDb = (db: Db): PgBoss.Db => ({
  async executeSql(text, values?: unknown[]) {
    const client = db.client as {
      acquireConnection(): Promise<ClientBase>;
      releaseConnection(connection: ClientBase): Promise<void>;
    };
    const connection = await client.acquireConnection();
    try {
      return await connection.query({ name: values && statementName(text), text, values });
    } catch (error) {
      // Its scripts begin transactions of their own, and one that fails is left open.
      if (!db.isTransaction) await connection.query('ROLLBACK').catch(() => undefined);
      throw error;
    } finally {
      await client.releaseConnection(connection);
    }
  },
});

/** Its supervisor stays off, because it archives: finished work can hold a user's text. */
export const createBoss = (db: PgBoss.Db) => new PgBoss({ db, supervise: false, schedule: false });

/** In the order sent, and with the count of tries. */
export const FETCH_OPTIONS = { includeMetadata: true, priority: false } as const;

let sequence = 0;

/** pg-boss orders the work of one instant by id, so ids that rise keep it in the order sent. */
function nextId(): string {
  const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
  sequence = (sequence + 1) % 2 ** 32;
  return hex(Date.now(), 12) + hex(sequence, 8) + randomBytes(6).toString('hex');
}

/** New work is due whatever the database's clock says. */
export const newJob = (name: string, data: unknown): PgBoss.JobInsert => ({
  id: nextId(),
  name,
  data: data as object,
  startAfter: new Date(0),
});

/** A job keeps the options that it was stored with, so waiting ones are stored again. */
async function applyOptions(boss: PgBoss, options: PgBoss.Queue) {
  const { name } = options;
  await boss.createQueue(name, { ...options });
  await boss.updateQueue(name, { ...options });
  const batchSize = await boss.getQueueSize(name);
  if (batchSize === 0) return;
  const jobs = await boss.fetch(name, { ...FETCH_OPTIONS, batchSize, ignoreStartAfter: true });
  if (jobs.length === 0) return;
  const ids = jobs.map(({ id }) => id);
  await boss.deleteJob(name, ids);
  await boss.insert(jobs.map(({ id, data }) => ({ ...newJob(name, data), id })));
}

/** Installs pg-boss, and gives each worker a queue with the options that it now asks for. */
export async function openBoss(db: Db, workers: readonly AnyWorker[]) {
  const boss = await createBoss(toBossDb(db)).start();
  const stored = await boss.getQueues();
  const outdated = workers.map(queueOptions).filter((wanted) => {
    const fields = Object.keys(wanted) as (keyof typeof wanted)[];
    return !stored.some((queue) => fields.every((field) => queue[field] === wanted[field]));
  });
  if (outdated.length > 0) {
    await withLock(db, 'queue set-up', async (trx) => {
      await addQueueIndexes(trx);
      for (const options of outdated) await applyOptions(createBoss(toBossDb(trx)), options);
    });
  }
  return boss;
}
