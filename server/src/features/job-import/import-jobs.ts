import { email } from '@hjs/domain/schemas/fields';
import type { Context } from '../../context';
import { keepLogShort } from '../../db/embedded/maintenance';
import { yieldToRequests } from '../../db/yield-to-requests';
import { todayOf } from '../../today';
import { findUserByEmail } from '../auth/users';
import {
  closeJobs,
  countOpenImportedJobs,
  findMissingJobs,
  ListedJobs,
  reasonToDoubt,
} from './close-missing';
import { openJobFile, type CsvRow } from './job-file';
import { loadRows, type ImportRun } from './load-rows';
import { rowReader } from './read-row';
import { RowProblem } from './row-problem';
import { ImportSummary } from './summary';

export interface ImportOptions {
  path: string;
  recruiterEmail: string;
  closeMissing?: boolean;
  /** Closes what is missing even where the file looks incomplete. */
  force?: boolean;
  dryRun?: boolean;
  signal?: AbortSignal;
}

const ROWS_PER_LOOK_UP = 200;
const WORK_BETWEEN_PAUSES_MS = 5;

async function requireRecruiter(ctx: Context, address: string) {
  const user = await findUserByEmail(ctx.db, email.safeParse(address).data ?? '');
  if (user?.role === 'recruiter') return user;
  throw new Error(`There is no recruiter ${address}. Create one with add-recruiter.`);
}

/** The import shares the server's one thread, so it works in short turns. */
function pauser(ctx: Context, signal?: AbortSignal) {
  let resumedAt = performance.now();
  return async () => {
    signal?.throwIfAborted();
    if (performance.now() - resumedAt < WORK_BETWEEN_PAUSES_MS) return;
    await yieldToRequests(ctx.database);
    resumedAt = performance.now();
  };
}

async function closeMissingJobs(run: ImportRun, openBefore: number, force: boolean) {
  const { listed, summary } = run;
  const missing = await findMissingJobs(run);
  const isHeld = listed.unidentifiedLine !== null && listed.loaded.size > 0;
  if (isHeld && !force) {
    const problem = new RowProblem(
      'No missing job was closed, since this row could be any of them',
    );
    summary.warnings.add(listed.unidentifiedLine ?? 0, problem);
    return;
  }
  const doubt = reasonToDoubt(listed, missing.length, openBefore);
  if (doubt && !force) {
    throw new Error(
      `No missing job was closed, since ${doubt}. If the file is right, add --force. ${summary.totals()}`,
    );
  }
  await closeJobs(run, missing);
  summary.counts.closed += missing.length;
}

/** Searches are planned by the table's statistics, and the next upkeep may be minutes away. */
export async function analyzeJobs({ database }: Context) {
  if (database.embedded) await database.maintain();
  else await database.knex.raw('analyze jobs');
  // Each search of descriptions would read all that waits to join the index.
  await database.knex.raw(`select gin_clean_pending_list('job_words_by_word')`);
}

async function refreshStatistics(ctx: Context, { counts }: ImportSummary) {
  const written = counts.created + counts.updated + counts.reopened + counts.closed;
  if (written >= ROWS_PER_LOOK_UP) await analyzeJobs(ctx);
}

/** Loads a CSV of jobs for a recruiter. An interrupted import is finished by running it again. */
export async function importJobs(
  ctx: Context,
  { path, recruiterEmail, closeMissing, force = false, dryRun = false, signal }: ImportOptions,
  onProgress?: (progress: { done: number; total: number }) => void,
) {
  const recruiter = await requireRecruiter(ctx, recruiterEmail);
  const pause = pauser(ctx, signal);
  const file = await openJobFile(path, pause);
  const now = ctx.clock.now();
  const run: ImportRun = {
    db: ctx.db,
    recruiterId: recruiter.id,
    dryRun,
    now,
    today: todayOf(ctx, recruiter),
    readRow: rowReader(now, file.dateOrder),
    listed: new ListedJobs(),
    summary: new ImportSummary(file.ignoredColumns, dryRun),
    pause,
  };
  const openBefore = closeMissing ? await countOpenImportedJobs(run) : 0;

  const rows: CsvRow[] = [];
  let done = 0;
  for await (const row of file.rows()) {
    rows.push(row);
    if (++done % ROWS_PER_LOOK_UP !== 0 && done !== file.rowCount) continue;
    if (!dryRun && ctx.disk.isLow()) {
      throw new Error('The disk is almost full. Free some space and run the import again.');
    }
    await loadRows(run, rows.splice(0));
    await keepLogShort(ctx.database);
    onProgress?.({ done, total: file.rowCount });
  }
  if (done !== file.rowCount) {
    throw new Error('The file changed while it was being read. Run the import again.');
  }

  if (closeMissing) await closeMissingJobs(run, openBefore, force);
  if (!dryRun) await refreshStatistics(ctx, run.summary);
  return run.summary;
}
