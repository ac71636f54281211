import { randomBytes } from 'node:crypto';
import PgBoss from 'pg-boss';
import type { Db } from '../db/database';
import { acquireLock } from '../db/locks';
import { runVerbatim } from '../db/sql';

/** A claim that is not renewed for this long belongs to a dead process. */
export const LEASE_SECONDS = 30;

export interface Claim {
  id: string;
  name: string;
  data: unknown;
  retryCount: number;
  retryLimit: number;
}

export type QueueStore = Awaited<ReturnType<typeof openQueueStore>>;

/** Without the first index each claim sorts the whole backlog; without the second each poll scans it. */
const INDEXES = `
  CREATE INDEX job_in_order ON pgboss.job (name, created_on, id) WHERE state < 'active';
  CREATE INDEX job_taken ON pgboss.job (started_on) WHERE state >= 'active'`;

/** Lends pg-boss our connection. Its own BEGIN and COMMIT give way to a transaction that can roll back. */
function lend(db: Db): PgBoss.Db {
  const run = (on: Db, text: string, values?: unknown[]) => runVerbatim(on, 'queue', text, values);
  return {
    executeSql(text, values) {
      const body = /^\s*BEGIN;(.*)COMMIT;\s*$/s.exec(text)?.[1];
      return body ? db.transaction((trx) => run(trx, body)) : run(db, text, values);
    },
  };
}

const bossOn = (db: Db) => new PgBoss({ db: lend(db), supervise: false, schedule: false });

async function install(trx: Db, names: string[]): Promise<void> {
  await acquireLock(trx, 'queue set-up');
  const boss = bossOn(trx);
  const isNew = !(await trx.schema.withSchema('pgboss').hasTable('job'));
  await boss.start();
  if (isNew) await trx.raw(INDEXES);
  for (const name of names) await boss.createQueue(name);
}

let sequence = 0;

/** pg-boss orders the work of one instant by id, so ids that rise keep it in the order sent. */
function nextId(): string {
  const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');
  sequence = (sequence + 1) % 2 ** 32;
  return hex(Date.now(), 12) + hex(sequence, 8) + randomBytes(6).toString('hex');
}

/** The rows behind the queue. pg-boss stores, claims and retries them; finished ones are deleted. */
export async function openQueueStore(knex: Db, names: string[]) {
  await knex.transaction((trx) => install(trx, names));
  const boss = bossOn(knex);

  return {
    async add(db: Db, name: string, items: unknown[], retryLimit: number): Promise<void> {
      const jobs = items.map((data) => ({
        id: nextId(),
        name,
        data: data as object,
        retryLimit,
        expireInSeconds: LEASE_SECONDS,
        // Work is due only after its start, and the embedded clock may not have moved by the claim.
        startAfter: '-1 second',
      }));
      await boss.insert(jobs, { db: lend(db) });
    },

    claim: (name: string, batchSize: number): Promise<Claim[]> =>
      boss.fetch(name, { batchSize, includeMetadata: true, priority: false }),

    remove: ({ name, id }: Claim) => boss.deleteJob(name, id),

    /** The delay is set here because pg-boss's own back-off has no cap. */
    retryLater: ({ name, id }: Claim, seconds: number) =>
      knex.transaction(async (trx) => {
        await trx.raw('UPDATE pgboss.job SET retry_delay = ? WHERE name = ? AND id = ?', [
          seconds,
          name,
          id,
        ]);
        await boss.fail(name, id, {}, { db: lend(trx) });
      }),

    async renew(ids: string[]): Promise<void> {
      if (ids.length === 0) return;
      await knex.raw(
        `UPDATE pgboss.job SET started_on = now() WHERE state = 'active' AND id = ANY(?)`,
        [ids],
      );
    },

    /** Frees the claims that were last renewed over `seconds` ago. */
    async releaseAbandoned(seconds: number): Promise<void> {
      await knex.raw(
        `UPDATE pgboss.job SET state = 'retry'
         WHERE state = 'active' AND started_on <= now() - make_interval(secs => ?)`,
        [seconds],
      );
    },

    async makeRetriesDue(): Promise<void> {
      await knex.raw(
        `UPDATE pgboss.job SET start_after = now() - interval '1 second' WHERE state = 'retry'`,
      );
    },

    async queuesWithDueWork(): Promise<string[]> {
      const { rows } = await knex.raw<{ rows: { name: string }[] }>(
        `SELECT name FROM pgboss.queue q WHERE EXISTS (
           SELECT FROM pgboss.job WHERE name = q.name AND state < 'active' AND start_after < now()
         )`,
      );
      return rows.map(({ name }) => name);
    },
  };
}

/** Deletes all work whose data has this `userId`. */
export async function deleteWorkOf(db: Db, userId: string): Promise<void> {
  await db.raw(`DELETE FROM pgboss.job WHERE data ->> 'userId' = ?`, [userId]);
}

/** Deletes all work whose data holds one of these ids anywhere, such as in an email's link. */
export async function deleteWorkMentioning(db: Db, ids: string[]): Promise<void> {
  await db.raw(
    `DELETE FROM pgboss.job WHERE EXISTS (
       SELECT FROM regexp_matches(data::text, '[0-9a-f]{8}-[0-9a-f-]{27}', 'g') AS found
       WHERE found[1] = ANY(?)
     )`,
    [ids],
  );
}
