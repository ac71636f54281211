import pLimit from 'p-limit';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { yieldToRequests } from '../../../db/yield-to-requests';
import { prepared } from '../../../db/prepared';
import { found } from '../../../http/api-error';
import { perContext } from '../../../per-context';
import { JobIndex } from './job-index';
import { LISTING_COLUMNS, listingReader, type ListingRow } from './listing-rows';

/** A query on the embedded engine blocks every request, so there they are kept short. */
const ROWS_PER_QUERY = { embedded: 2000, server: 10_000 };

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

// Transactions below the horizon have all ended, so only those from it on can still show changes.
const readChangeState = prepared<object, { snapshot: string; horizon: string; removals: number }>(
  'change state',
  `select pg_current_snapshot() as snapshot, pg_snapshot_xmin(pg_current_snapshot()) as horizon,
     coalesce(max(count), 0) as removals
   from job_removals`,
);

interface Position {
  changedIn: string;
  id: string;
}

const changedJobs = prepared<
  Position & { closedToo: boolean; limit: number },
  ListingRow & Position
>(
  'changed jobs',
  `select changed_in, ${LISTING_COLUMNS} from jobs
   where (changed_in, id) > (:changedIn::xid8, :id::uuid) and (status = 'open' or :closedToo)
   order by changed_in, id limit :limit`,
);

/** Applies every write from the horizon `since` on, or loads all. */
async function catchUp(database: Database, index: JobIndex, since: string | null) {
  const limit = database.embedded ? ROWS_PER_QUERY.embedded : ROWS_PER_QUERY.server;
  const toListing = listingReader();
  let after: Position | undefined = { changedIn: since ?? '0', id: FIRST_ID };
  while (after) {
    const rows: (ListingRow & Position)[] = await changedJobs(database.knex, {
      ...after,
      closedToo: since !== null,
      limit,
    });
    for (const row of rows) index.put(toListing(row));
    after = rows[limit - 1];
    if (after) await yieldToRequests(database);
  }
}

function followJobs({ db, database }: Context) {
  let index = new JobIndex();
  let horizon: string | null = null;
  let snapshot = '';
  let knownRemovals = 0;
  const oneAtATime = pLimit(1);
  let next: Promise<JobIndex> | undefined;

  async function update() {
    next = undefined;
    const state = found((await readChangeState(db, {}))[0], 'index');
    // No transaction has ended since the last look.
    if (state.snapshot === snapshot) return index;
    // A deleted job has no row to follow. That is rare, so the index is simply loaded again.
    if (state.removals !== knownRemovals) horizon = null;
    knownRemovals = state.removals;
    // A first load that failed has skipped closed jobs, so it starts over.
    if (horizon === null) index = new JobIndex();
    await catchUp(database, index, horizon);
    ({ horizon, snapshot } = state);
    return index;
  }

  // An update under way may have begun before the caller's write, so callers share the next one.
  return () => (next ??= oneAtATime(update));
}

const follower = perContext(followJobs);

/** This process's index, holding every job write that any process committed before the call. */
export const currentIndex = (ctx: Context) => follower(ctx)();
