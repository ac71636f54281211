import type { Context } from '../../../context';
import type { Db } from '../../../db/database';
import { perContext } from '../../../per-context';
import { JobIndex, type IndexedJob } from './job-index';

/** A query on the embedded engine blocks every request, so there they are kept short. */
const ROWS_PER_QUERY = { embedded: 2000, server: 10_000 };

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

// Transactions below the horizon have all ended, so only those from it on can still show changes.
const HORIZON = 'select pg_snapshot_xmin(pg_current_snapshot()) as horizon';

const REMOVALS = 'select coalesce(max(count), 0) as removals from job_removals';

const CHANGED_JOBS = `
  select changed_in, id, status, profession, license_state_required, specialty, shift, job_type,
    lat, lng, round(date_part('epoch', posted_at) * 1000) as posted_ms
  from jobs
  where (changed_in, id) > (?::xid8, ?::uuid) and (status = 'open' or ?)
  order by changed_in, id limit ?`;

type ChangedJob = IndexedJob & { changedIn: string };

/** Applies every write from the horizon `since` on, or loads all. Gives the next horizon. */
async function catchUp(db: Db, index: JobIndex, since: string | null, limit: number) {
  const { rows: horizons } = await db.raw<{ rows: [{ horizon: string }] }>(HORIZON);
  let after = { changedIn: since ?? '0', id: FIRST_ID };
  for (;;) {
    const values = [after.changedIn, after.id, since !== null, limit];
    const { rows } = await db.raw<{ rows: ChangedJob[] }>(CHANGED_JOBS, values);
    for (const job of rows) index.put(job);
    const last = rows[limit - 1];
    if (!last) return horizons[0].horizon;
    after = last;
  }
}

function followJobs({ db, database }: Context) {
  const limit = database.embedded ? ROWS_PER_QUERY.embedded : ROWS_PER_QUERY.server;
  let index = new JobIndex();
  let horizon: string | null = null;
  let knownRemovals = 0;
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<JobIndex> | undefined;

  async function update() {
    next = undefined;
    // A deleted job has no row to follow. That is rare, so the index is simply loaded again.
    const [{ removals }] = (await db.raw<{ rows: [{ removals: number }] }>(REMOVALS)).rows;
    if (removals !== knownRemovals) horizon = null;
    knownRemovals = removals;
    // A first load that failed has skipped closed jobs, so it starts over.
    if (horizon === null) index = new JobIndex();
    horizon = await catchUp(db, index, horizon, limit);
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
