import { LIMITS } from '@hjs/domain/limits';
import type { Db } from '../../db/database';
import { acquireLock } from '../../db/locks';
import { notBarred } from '../../db/tables/moderation';
import type { SavedSearchRow } from '../../db/tables/search';
import { matching } from './conditions';

/**
 * Waits for the job writes under way, and gives a number that stands for the job list as it then
 * is. Later writes belong to a higher one, and wait until `trx` ends.
 */
export async function closeEdition(trx: Db) {
  await acquireLock(trx, 'editions');
  const { rows } = await trx.raw<{ rows: [{ closed: number }] }>(
    'update open_edition set edition = edition + 1 returning edition - 1 as closed',
  );
  return rows[0].closed;
}

const NEW_MATCHES = `(
  select :searchId::uuid as search_id, count(*) as count,
    (array_agg(id order by posted_at desc, id))[1 : ${LIMITS.digestJobsKept}] as job_ids
  from (
    select id, posted_at, listed_in, search_terms, lat, lng from jobs where status = 'open'
    union all
    select job_id, posted_at, listed_in, search_terms, lat, lng from past_listings
    where replaced_in > :edition
  ) as listing
  where listed_in > :seen and listed_in <= :edition and :matches
    and not exists (
      select from past_listings
      where job_id = listing.id and listed_in <= :seen and replaced_in > :seen and :matches
    )
    and not exists (
      select from jobs where jobs.id = listing.id and not ${notBarred(':userId')}
    )
  having count(*) > 0
)`;

interface NewMatches {
  searchId: string;
  count: number;
  jobIds: [string, ...string[]];
}

/** The jobs that each search matches in `edition` and did not in the one that it last saw. */
export async function findNewMatches(db: Db, searches: SavedSearchRow[], edition: number) {
  if (searches.length === 0) return [];
  const parts = searches.map(({ id, userId, query, seenEdition }) =>
    db.raw(NEW_MATCHES, {
      searchId: id,
      userId,
      seen: seenEdition,
      edition,
      matches: matching(db, query),
    }),
  );
  const sql = parts.map(() => '?').join(' union all ');
  return (await db.raw<{ rows: NewMatches[] }>(sql, parts)).rows;
}

const FORGET = `
  delete from past_listings where (job_id, listed_in) in (
    select job_id, listed_in from past_listings
    where replaced_in <= coalesce(
      (select min(seen_edition) from saved_searches), (select edition from open_edition)
    )
    limit 1000 for update skip locked
  )`;

/** Drops the past listings that every saved search has moved beyond. */
export async function forgetPastListings(db: Db) {
  while ((await db.raw<{ rowCount: number }>(FORGET)).rowCount > 0);
}
