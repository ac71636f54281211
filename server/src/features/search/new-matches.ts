import { completeQuery } from '@hjs/domain/schemas/search';
import type { Db } from '../../db/database';
import type { SavedSearchRow } from '../../db/tables/search';
import { editedSince } from './list-versions';
import { planSearch } from './plan';
import { onePerCard, Ranking, type Hit } from './rank';
import type { IndexedJob, SearchIndex } from './search-index';
import { loadDismissed, loadSearcher } from './searchers';

/** Gives a way to run a saved search, without the jobs that its owner has hidden or applied to. */
async function runnerOf(db: Db, live: SearchIndex, { userId, query }: SavedSearchRow, now: Date) {
  const searcher = await loadSearcher(db, userId);
  const dismissed = await loadDismissed(db, userId);
  const plan = await planSearch(db, live, {
    searcher,
    query: completeQuery(query),
    myRole: true,
    now,
  });
  return async (index: SearchIndex, isWanted: (job: IndexedJob) => boolean = () => true) => {
    const accepts = (job: IndexedJob) =>
      isWanted(job) && (plan.accepts?.(job) ?? true) && !dismissed.has(job.lookAlikeKey);
    const ranking = new Ranking(index, { ...plan, accepts });
    await ranking.addTextMatches(db);
    return [...ranking.hits()];
  };
}

const idsOf = (hits: Hit[]) => hits.map(({ job }) => job.id);

/** The cards that the search finds in `version` and did not in the one that it last saw. */
export async function findNewMatches(
  db: Db,
  index: SearchIndex,
  search: SavedSearchRow,
  { version, now }: { version: number; now: Date },
) {
  const run = await runnerOf(db, index, search, now);
  const isUnseen = ({ listVersion }: IndexedJob) =>
    listVersion > search.seenVersion && listVersion <= version;
  // In this order, a job that is edited at this moment is in one list or in both.
  const unseen = [
    ...(await run(index, isUnseen)),
    ...(await run(await editedSince(db, version), isUnseen)),
  ];
  if (unseen.length === 0) return [];
  const matchedBefore = new Set(
    idsOf(await run(await editedSince(db, search.seenVersion, idsOf(unseen)))),
  );
  return [...onePerCard(unseen.filter(({ job }) => !matchedBefore.has(job.id)))];
}

/** The announced jobs that its owner has yet to see, and that the search still finds. */
export async function findStillNew(db: Db, index: SearchIndex, search: SavedSearchRow, now: Date) {
  if (search.newJobIds.length === 0) return [];
  const announced = new Set(search.newJobIds);
  const run = await runnerOf(db, index, search, now);
  return [...onePerCard(await run(index, ({ id }) => announced.has(id)))];
}
