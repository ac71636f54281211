import { LIMITS } from '@hjs/domain/limits';
import type { List } from '@hjs/domain/schemas/fields';
import type { SearchQuery } from '@hjs/domain/schemas/search';
import type { Knex } from 'knex';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { shownJobs, type ShownJobRow } from '../../db/tables/jobs';
import { barredRecruiterIds } from '../../db/tables/moderation';
import { fieldTerm } from '../jobs/terms/terms';
import { matching } from './conditions';

type Searcher = Pick<UserRow, 'id' | 'role'>;

/** Jobs that are listed together, newest first. `term` says the same to the term index. */
interface Section {
  where: Knex.Raw;
  term?: string;
}

async function sectionsFor(db: Db, user: Searcher): Promise<Section[]> {
  if (user.role === 'recruiter') return [{ where: db.raw('recruiter_id = ?', [user.id]) }];
  const profile = await db('profiles').where({ userId: user.id }).first('profession');
  const barred = await barredRecruiterIds(db, user.id);
  // The search indexes lack the recruiter, so naming it costs a read of each job.
  const visible = barred.length === 0 || db.raw('recruiter_id <> all(?)', [barred]);
  if (!profile) return [{ where: db.raw('?', [visible]) }];
  const { profession } = profile;
  return [
    {
      where: db.raw('profession = ? and ?', [profession, visible]),
      term: fieldTerm('role', profession),
    },
    { where: db.raw('profession <> ? and ?', [profession, visible]) },
  ];
}

/** The first `wanted` matches of a section. Only those after the first `skip` are listed. */
interface Range {
  skip: number;
  wanted: number;
}

const OPEN_IN_SECTION = `jobs where status = 'open' and :section`;
const NEWEST = `select * from ${OPEN_IN_SECTION} order by posted_at desc, id limit :depth`;

const AMONG_NEWEST = `select id, posted_at from (${NEWEST}) as newest where :matches`;
// The offset keeps the planner from reading in order of date here as well.
const BY_INDEX = `select id, posted_at from ${OPEN_IN_SECTION} and :matches offset 0`;

async function readRange(db: Db, matches: Knex.Raw, { skip, wanted }: Range) {
  const { rows } = await db.raw<{ rows: [{ found: number; ids: string[] | null }] }>(
    `select count(*) as found, (array_agg(id order by posted_at desc, id))[(:from) :] as ids
     from (select * from (:matches) as matches order by posted_at desc, id limit :wanted) as first`,
    { matches, wanted, from: skip + 1 },
  );
  return { found: rows[0].found, ids: rows[0].ids ?? [] };
}

const SAMPLE_DEPTH = 1000;

/** Where reading by date costs as much as reading by index, in a list of some 250,000 jobs. */
const deepestFor = (wanted: number) => Math.min(900 * Math.sqrt(wanted), 40_000);

/**
 * Common matches are soon found among the newest jobs, and rare ones by an index. The planner
 * cannot tell which a query has ("pharmacist nights" is two common terms), and a wrong guess reads
 * every job. So this samples the newest jobs, and goes deeper only where that is likely to pay.
 */
async function readSection(db: Db, { where, term }: Section, query: SearchQuery, range: Range) {
  const read = (sql: string, bindings: Knex.ValueDict) =>
    readRange(db, db.raw(sql, { section: where, ...bindings }), range);
  const amongNewest = (depth: number) =>
    read(AMONG_NEWEST, { depth, matches: matching(db, query) });

  const sample = await amongNewest(SAMPLE_DEPTH);
  if (sample.found === range.wanted) return sample;

  const likelyDepth = (SAMPLE_DEPTH * range.wanted) / sample.found;
  if (likelyDepth <= deepestFor(range.wanted)) {
    const deeper = await amongNewest(Math.ceil(2 * likelyDepth));
    if (deeper.found === range.wanted) return deeper;
  }
  return read(BY_INDEX, { matches: matching(db, query, term) });
}

export async function jobsInOrder(db: Db, ids: string[]): Promise<ShownJobRow[]> {
  if (ids.length === 0) return [];
  const rows = await shownJobs(db).whereIn('id', ids);
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function searchJobs(
  db: Db,
  user: Searcher,
  query: SearchQuery,
  page: number,
): Promise<List<ShownJobRow>> {
  const { pageSize, lastPage } = LIMITS;
  const ids: string[] = [];
  let skip = (page - 1) * pageSize;
  for (const section of await sectionsFor(db, user)) {
    // One more than a page tells whether there is another, with no count.
    const read = await readSection(db, section, query, {
      skip,
      wanted: skip + pageSize + 1 - ids.length,
    });
    ids.push(...read.ids);
    if (ids.length > pageSize) break;
    skip = Math.max(0, skip - read.found);
  }
  return {
    items: await jobsInOrder(db, ids.slice(0, pageSize)),
    ...(ids.length > pageSize && page < lastPage && { nextPage: page + 1 }),
  };
}
