// The only SQL on pg-boss's own tables, for what its API has no call.
import type { Db } from '../db/database';

/** Without the first each fetch sorts the whole backlog; without the second each expiry scans it. */
export async function addQueueIndexes(db: Db): Promise<void> {
  await db.raw(`
    CREATE INDEX IF NOT EXISTS job_in_order ON pgboss.job (name, created_on, id)
      WHERE state < 'active';
    CREATE INDEX IF NOT EXISTS job_taken ON pgboss.job (started_on) WHERE state >= 'active'`);
}

/** All unfinished work, for a backup to read in its snapshot. */
export const ALL_WORK = 'select name, data from pgboss.job order by created_on, id';

/** Deletes all work whose data has this `userId`, or a `key` that holds it. */
export async function deleteWorkOf(db: Db, userId: string): Promise<void> {
  await db.raw(
    `DELETE FROM pgboss.job
     WHERE data ->> 'userId' = :userId OR strpos(data ->> 'key', :userId) > 0`,
    { userId },
  );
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
