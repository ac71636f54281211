import type { Db } from '../../db/database';
import { acquireLock } from '../../db/locks';
import { prepared } from '../../db/prepared';
import { indexColumns, SearchIndex, type IndexRow } from './search-index';

/**
 * Waits for the job writes under way, and gives a number that stands for the job list as it then
 * is. Later writes belong to a higher one, and wait until `trx` ends.
 */
export async function closeVersion(trx: Db) {
  await acquireLock(trx, 'job-list-version');
  const { rows } = await trx.raw<{ rows: [{ closed: number }] }>(
    'update job_list_version set version = version + 1 returning version - 1 as closed',
  );
  return rows[0].closed;
}

const findPastJobs = prepared<{ version: number; ids: string[] | null }, IndexRow>(
  'past jobs',
  `select ${indexColumns('job_history')} from job_history join jobs on jobs.id = job_id
   where job_history.list_version <= :version and replaced_in > :version and status = 'open'
     and (:ids::uuid[] is null or job_id = any(:ids))`,
);

/** The open jobs that have been edited since a version, as they were in it; all, or these. */
export async function editedSince(db: Db, version: number, ids: string[] | null = null) {
  const index = new SearchIndex();
  for (const row of await findPastJobs(db, { version, ids })) index.add(row);
  return index;
}

const FORGET = `
  delete from job_history where (job_id, list_version) in (
    select job_id, list_version from job_history
    where replaced_in <= coalesce(
      (select min(seen_version) from saved_searches), (select version from job_list_version)
    )
    limit 1000 for update skip locked
  )`;

/** Drops the history that every saved search has moved beyond. */
export async function forgetHistory(db: Db) {
  while ((await db.raw<{ rowCount: number }>(FORGET)).rowCount > 0);
}
