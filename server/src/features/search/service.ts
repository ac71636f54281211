import { LIMITS } from '@hjs/domain/limits';
import type { List } from '@hjs/domain/schemas/fields';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import type { Knex } from 'knex';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { JobRow } from '../../db/tables/jobs';
import { matching } from './conditions';
import { fieldTerm } from './terms';

type Searcher = Pick<UserRow, 'id' | 'role'>;

/** Jobs that are listed together, newest first. `term` says the same to the term index. */
interface Section {
  where: Knex.Raw;
  term?: string;
}

async function sectionsFor(db: Db, user: Searcher): Promise<Section[]> {
  if (user.role === 'recruiter') return [{ where: db.raw('recruiter_id = ?', [user.id]) }];
  const profile = await db('profiles').where({ userId: user.id }).first('profession');
  if (!profile) return [{ where: db.raw('true') }];
  const { profession } = profile;
  return [
    { where: db.raw('profession = ?', [profession]), term: fieldTerm('role', profession) },
    { where: db.raw('profession <> ?', [profession]) },
  ];
}

/*
 * Common matches are soon found among the newest jobs, and rare ones by the term index. The
 * planner cannot tell which a query has ("pharmacist nights" is two common terms), and a wrong
 * guess reads every job. So this tries the first way to a set depth, and only then the second.
 */
const FIRST_MATCHES = `
  with recent as materialized (
    select id, posted_at from (
      select id, posted_at, search_terms, lat, lng from jobs
      where status = 'open' and :section order by posted_at desc, id limit :depth
    ) as newest
    where :matches order by posted_at desc, id limit :wanted
  ), indexed as materialized (
    select id, posted_at from jobs where status = 'open' and :section and :matchesInSection
  ), first as (
    select * from recent where (select count(*) from recent) = :wanted
    union all
    (select * from indexed where (select count(*) from recent) < :wanted
     order by posted_at desc, id limit :wanted)
  )
  select count(*) as found, (array_agg(id order by posted_at desc, id))[(:from) : (:wanted)] as ids
  from first`;

/** Where the two ways cost about the same, in a list of some 250,000 jobs. */
const depthFor = (wanted: number) => Math.ceil(400 * Math.sqrt(wanted));

/** The ids of up to `take` matches after the first `skip`, and how many were found in all. */
async function readSection(
  db: Db,
  section: Section,
  query: SearchQuery,
  skip: number,
  take: number,
) {
  const { rows } = await db.raw<{ rows: [{ found: number; ids: string[] | null }] }>(
    FIRST_MATCHES,
    {
      section: section.where,
      matches: matching(db, query),
      matchesInSection: matching(db, query, section.term),
      depth: depthFor(skip + take),
      from: skip + 1,
      wanted: skip + take,
    },
  );
  return { found: rows[0].found, ids: rows[0].ids ?? [] };
}

export async function jobsInOrder(db: Db, ids: string[]): Promise<JobRow[]> {
  if (ids.length === 0) return [];
  const rows = await db('jobs').whereIn('id', ids);
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function searchJobs(
  db: Db,
  user: Searcher,
  query: SearchQuery,
  page: number,
): Promise<List<JobRow>> {
  const { pageSize, lastPage } = LIMITS;
  const ids: string[] = [];
  let skip = (page - 1) * pageSize;
  for (const section of await sectionsFor(db, user)) {
    // One more than a page tells whether there is another, with no count.
    const read = await readSection(db, section, query, skip, pageSize + 1 - ids.length);
    ids.push(...read.ids);
    if (ids.length > pageSize) break;
    skip = Math.max(0, skip - read.found);
  }
  return {
    items: await jobsInOrder(db, ids.slice(0, pageSize)),
    ...(ids.length > pageSize && page < lastPage && { nextPage: page + 1 }),
  };
}
