import pLimit from 'p-limit';
import type { Context } from '../../context';
import { FIRST_ID } from '../../db/paging';
import { yieldToRequests } from '../../db/yield-to-requests';
import { prepared } from '../../db/prepared';
import { found } from '../../http/api-error';
import { perContext } from '../../per-context';

/** A query on the embedded engine blocks every request, so there they are kept short. */
const ROWS_PER_QUERY = { embedded: 2000, server: 10_000 };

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

interface IndexKind<Index, Row> {
  /** Selects a `Row` from `jobs`. It must include `id`. */
  columns: string;
  create(): Index;
  /** Gives the function that puts one run of changed rows, open or closed, into the index. */
  writer(index: Index): (row: Row & Position) => void;
  /** Whether to start again with an empty one. */
  needsRebuild?(index: Index): boolean;
}

/**
 * Keeps an index of the jobs in each process's memory. The function that it returns gives that
 * index, holding every job write that any process committed before the call.
 */
export function followJobs<Index, Row>(kind: IndexKind<Index, Row>) {
  const changedJobs = prepared<Position & { closedToo: boolean; limit: number }, Row & Position>(
    'changed jobs',
    `select changed_in, ${kind.columns} from jobs
     where (changed_in, id) > (:changedIn::xid8, :id::uuid) and (status = 'open' or :closedToo)
     order by changed_in, id limit :limit`,
  );

  /** Applies every write from the horizon `since` on, or loads all. */
  async function catchUp({ db, database }: Context, index: Index, since: string | null) {
    const limit = database.embedded ? ROWS_PER_QUERY.embedded : ROWS_PER_QUERY.server;
    const put = kind.writer(index);
    let after: Position | undefined = { changedIn: since ?? '0', id: FIRST_ID };
    while (after) {
      const { changedIn, id }: Position = after;
      const rows = await changedJobs(db, { changedIn, id, closedToo: since !== null, limit });
      for (const row of rows) put(row);
      after = rows[limit - 1];
      if (after) await yieldToRequests(database);
    }
  }

  const follower = perContext((ctx) => {
    let index = kind.create();
    let horizon: string | null = null;
    let snapshot = '';
    let knownRemovals = 0;
    const oneAtATime = pLimit(1);
    let next: Promise<Index> | undefined;

    async function update() {
      next = undefined;
      const state = found((await readChangeState(ctx.db, {}))[0], 'index');
      // No transaction has ended since the last look.
      if (state.snapshot === snapshot) return index;
      // A deleted job has no row to follow. That is rare, so the index is simply loaded again.
      if (state.removals !== knownRemovals || kind.needsRebuild?.(index)) horizon = null;
      knownRemovals = state.removals;
      // A first load that failed has skipped closed jobs, so it starts over.
      if (horizon === null) index = kind.create();
      await catchUp(ctx, index, horizon);
      ({ horizon, snapshot } = state);
      return index;
    }

    // An update under way may have begun before the caller's write, so callers share the next one.
    return () => (next ??= oneAtATime(update));
  });
  return (ctx: Context) => follower(ctx)();
}
