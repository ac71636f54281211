import { LIMITS } from '@hjs/domain/limits';
import { newestFirst } from '@hjs/domain/rules/matches';
import type { FoundJob, SearchQuery, SearchResults } from '@hjs/domain/schemas/search';
import QuickLRU from 'quick-lru';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { jobColumns, type ShownJobRow } from '../../db/tables/jobs';
import { perContext } from '../../per-context';
import { presentJobSummary } from '../jobs/presenter';
import { withoutPart } from '../jobs/terms/read-search';
import { planSearch } from './plan';
import { BY_WORDS, onePerCard, Ranking, type Hit } from './rank';
import { currentSearchIndex } from './search-index';
import { loadSearcher } from './searchers';

const findCards = prepared<
  { ids: string[] },
  { cards: (Omit<ShownJobRow, 'description'> & { openings: number })[] | null }
>(
  'found jobs',
  `select json_agg(card order by place) as cards
   from unnest(:ids::uuid[]) with ordinality as wanted (id, place), lateral (
     select ${jobColumns('description')}, (
       select count(*) from jobs as alike where alike.status = 'open'
         and (alike.look_alike_key, alike.recruiter_id) = (jobs.look_alike_key, jobs.recruiter_id)
     ) as openings
     from jobs where jobs.id = wanted.id offset 0
   ) as card`,
);

export async function loadCards(db: Db, hits: Hit[]): Promise<FoundJob[]> {
  if (hits.length === 0) return [];
  const [row] = await findCards(db, { ids: hits.map(({ job }) => job.id) });
  return (row?.cards ?? []).map((card) => ({
    ...presentJobSummary(card),
    openings: card.openings,
  }));
}

const cursorOf = ({ rank, job }: Hit) => `${rank}_${job.postedMs}_${job.id}`;

/** Tells whether a hit, at its place in the list, is beyond the pages before. */
function startOf(page: number, cursor: string | undefined) {
  if (cursor === undefined) return (_: Hit, at: number) => at >= (page - 1) * LIMITS.pageSize;
  const [rank, postedMs, id = ''] = cursor.split('_');
  const last = { postedMs: Number(postedMs), id };
  return (hit: Hit) => (hit.rank - Number(rank) || newestFirst(hit.job, last)) > 0;
}

/** A page and one hit more. */
function takePage(hits: Iterable<Hit>, isAfterStart: ReturnType<typeof startOf>) {
  const taken: Hit[] = [];
  let at = 0;
  for (const hit of hits) {
    if (isAfterStart(hit, at++) && taken.push(hit) > LIMITS.pageSize) break;
  }
  return taken;
}

/** Each step asks the database for more, and is left out where it could not change the answer. */
async function findPage(db: Db, ranking: Ranking, take: () => Hit[]) {
  const count = () => ranking.count(LIMITS.searchCount + 1);
  const isFull = () => count() > LIMITS.searchCount && take().length > LIMITS.pageSize;
  const isByPhrase = () => take().every(({ rank }) => rank < BY_WORDS);
  if (ranking.hasUnsure && !isFull()) {
    await ranking.addTextMatches(db, isFull);
    if (!isByPhrase()) await ranking.preferPhrases(db, isByPhrase);
  }
  return { taken: take(), total: count() };
}

/** Where each user's latest pages ended, for callers who send `page` without `after`. */
const pageEnds = perContext(() => new QuickLRU<string, string>({ maxSize: 10_000 }));

interface Request {
  query: SearchQuery;
  myRole: boolean;
  page: number;
  after?: string;
}

export async function searchJobs(
  ctx: Context,
  userId: string,
  { query, myRole, page, after }: Request,
): Promise<SearchResults> {
  const { db } = ctx;
  const [searcher, index] = await Promise.all([loadSearcher(db, userId), currentSearchIndex(ctx)]);
  const plan = await planSearch(db, index, { searcher, query, myRole, now: ctx.clock.now() });
  const keyOf = (number: number) => JSON.stringify([userId, query, myRole, number]);
  const start = startOf(page, after ?? pageEnds(ctx).get(keyOf(page - 1)));
  const ranking = new Ranking(index, plan);
  const { taken, total } = await findPage(db, ranking, () =>
    takePage(plan.joinsLookAlikes ? onePerCard(ranking.hits()) : ranking.hits(), start),
  );

  const hits = taken.slice(0, LIMITS.pageSize);
  const last = taken.length > hits.length && page < LIMITS.lastPage ? hits.at(-1) : undefined;
  if (last) pageEnds(ctx).set(keyOf(page), cursorOf(last));
  const { reading, correctedTo, role, center } = plan;
  return {
    items: await loadCards(db, hits),
    ...(last && { nextPage: page + 1, nextCursor: cursorOf(last) }),
    total: Math.min(total, LIMITS.searchCount),
    isCapped: total > LIMITS.searchCount,
    understood: reading.parts.map((part) => ({
      label: part.label,
      without: withoutPart(reading, part),
    })),
    ...{ correctedTo, role, center },
  };
}
