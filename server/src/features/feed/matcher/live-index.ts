import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { yieldToRequests } from '../../../db/yield-to-requests';
import { prepared } from '../../../db/prepared';
import { found } from '../../../http/api-error';
import { perContext } from '../../../per-context';
import { JobIndex, type IndexedJob } from './job-index';

/** A query on the embedded engine blocks every request, so there they are kept short. */
const ROWS_PER_QUERY = { embedded: 2000, server: 10_000 };

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

// Transactions below the horizon have all ended, so only those from it on can still show changes.
const readMarks = prepared<object, { horizon: string; removals: number }>(
  'index marks',
  `select pg_snapshot_xmin(pg_current_snapshot()) as horizon, coalesce(max(count), 0) as removals
   from job_removals`,
);

interface Cursor {
  changedIn: string;
  id: string;
}

const changedJobs = prepared<Cursor & { closedToo: boolean; limit: number }, IndexedJob & Cursor>(
  'changed jobs',
  `select changed_in, id, status, profession, license_state_required, specialty, shifts, job_type,
     recruiter_id, lat, lng, round(date_part('epoch', posted_at) * 1000) as posted_ms
   from jobs
   where (changed_in, id) > (:changedIn::xid8, :id::uuid) and (status = 'open' or :closedToo)
   order by changed_in, id limit :limit`,
);

/** Applies every write from the horizon `since` on, or loads all. */
async function catchUp(database: Database, index: JobIndex, since: string | null) {
  const limit = database.embedded ? ROWS_PER_QUERY.embedded : ROWS_PER_QUERY.server;
  let after: Cursor | undefined = { changedIn: since ?? '0', id: FIRST_ID };
  while (after) {
    const rows: (IndexedJob & Cursor)[] = await changedJobs(database.knex, {
      ...after,
      closedToo: since !== null,
      limit,
    });
    for (const job of rows) index.put(job);
    after = rows[limit - 1];
    if (after) await yieldToRequests(database);
  }
}

function followJobs({ db, database }: Context) {
  let index = new JobIndex();
  let horizon: string | null = null;
  let knownRemovals = 0;
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<JobIndex> | undefined;

  async function update() {
    next = undefined;
    const marks = found((await readMarks(db, {}))[0], 'index');
    // A deleted job has no row to follow. That is rare, so the index is simply loaded again.
    if (marks.removals !== knownRemovals) horizon = null;
    knownRemovals = marks.removals;
    // A first load that failed has skipped closed jobs, so it starts over.
    if (horizon === null) index = new JobIndex();
    await catchUp(database, index, horizon);
    horizon = marks.horizon;
    return index;
  }

  // An update under way may have begun before the caller's write, so callers share the next one.
  return () => {
    next ??= running.then(update);
    running = next.catch(() => undefined);
    return next;
  };
}

const follower = perContext(followJobs);

/** This process's index, holding every job write that any process committed before the call. */
export const currentIndex = (ctx: Context) => follower(ctx)();
