import { setImmediate } from 'node:timers/promises';
import { email } from '@hjs/domain/schemas/fields';
import type { Context } from '../../context';
import { findUserByEmail } from '../auth/users';
import { closeMissingJobs, ListedJobs } from './close-missing';
import { openJobFile } from './job-file';
import { rowReader, type ImportedJob } from './read-row';
import { RowProblem } from './row-problem';
import { saveJobs } from './save-jobs';

export interface ImportOptions {
  path: string;
  recruiterEmail: string;
  closeMissing?: boolean;
  dryRun?: boolean;
  signal?: AbortSignal;
}

export interface ImportSummary {
  created: number;
  updated: number;
  unchanged: number;
  closed: number;
  skipped: { line: number; reason: string }[];
  skippedByCause: Record<string, number>;
  /** For rows that did load: how many had each warning. */
  warnings: Record<string, number>;
  ignoredColumns: string[];
  /** The line that kept `closeMissing` from closing anything. */
  closingHeldByLine: number | null;
}

/** Small enough that the embedded database, which blocks the process, is busy only briefly. */
const BATCH_ROWS = 200;

async function requireRecruiter(ctx: Context, address: string) {
  const user = await findUserByEmail(ctx.db, email.safeParse(address).data ?? '');
  if (user?.role === 'recruiter') return user;
  throw new Error(`There is no recruiter ${address}. Create one with add-recruiter.`);
}

function count(counts: Record<string, number>, name: string, more = 1) {
  if (more > 0) counts[name] = (counts[name] ?? 0) + more;
}

/** Loads a CSV of jobs for a recruiter. An interrupted import is finished by running it again. */
export async function importJobs(
  ctx: Context,
  { path, recruiterEmail, closeMissing = false, dryRun = false, signal }: ImportOptions,
  onProgress?: (progress: { done: number; total: number }) => void,
): Promise<ImportSummary> {
  const recruiter = await requireRecruiter(ctx, recruiterEmail);
  const file = await openJobFile(path, signal);
  const target = { db: ctx.db, recruiterId: recruiter.id, dryRun };
  const readRow = rowReader(ctx.clock.now());
  const listed = new ListedJobs();
  const summary: ImportSummary = {
    created: 0,
    updated: 0,
    unchanged: 0,
    closed: 0,
    skipped: [],
    skippedByCause: {},
    warnings: {},
    ignoredColumns: file.ignoredColumns,
    closingHeldByLine: null,
  };

  function skip(line: number, { cause, reason }: Pick<RowProblem, 'cause' | 'reason'>) {
    summary.skipped.push({ line, reason });
    count(summary.skippedByCause, cause);
  }

  async function save(jobs: ImportedJob[]) {
    if (!dryRun && ctx.disk.isLow()) {
      throw new Error('The disk is almost full. Free some space and run the import again.');
    }
    const saved = await saveJobs(target, jobs, file.columns);
    summary.created += saved.created;
    summary.updated += saved.updated;
    summary.unchanged += saved.unchanged;
    count(summary.warnings, 'Closed earlier, and stays closed', saved.stillClosed);
    await setImmediate();
  }

  const batch: ImportedJob[] = [];
  let done = 0;
  for await (const row of file.rows()) {
    const warnings: string[] = [];
    const job = readRow(row, (warning) => warnings.push(warning));
    if (job instanceof RowProblem) {
      skip(row.line, job);
      listed.addSkipped(row);
    } else if (listed.loaded.has(job.importKey)) {
      const cause = 'Repeats an earlier row';
      skip(row.line, { cause, reason: `${cause}: line ${listed.loaded.get(job.importKey)}` });
    } else {
      listed.loaded.set(job.importKey, row.line);
      batch.push(job);
      for (const warning of warnings) count(summary.warnings, warning);
    }
    if (++done % BATCH_ROWS === 0 || done === file.rowCount) {
      await save(batch.splice(0));
      onProgress?.({ done, total: file.rowCount });
    }
  }

  // Prepared queries would keep the plans that they made for a much smaller table.
  if (!dryRun && summary.created >= BATCH_ROWS) await ctx.db.raw('analyze jobs (id)');

  if (closeMissing) {
    summary.closingHeldByLine = listed.unidentifiedLine;
    if (listed.unidentifiedLine === null)
      summary.closed = await closeMissingJobs(target, listed, signal);
  }
  return summary;
}
