import { markListed } from '../jobs/listings';
import type { ListedJobs } from './close-missing';
import { findUnderOlderKey, ownKey, possibleKeys } from './import-keys';
import type { CsvRow } from './job-file';
import { readJob } from './read-job';
import type { Row } from './read-row';
import { RowProblem } from './row-problem';
import {
  findKnownJobs,
  prepareSave,
  saveJobs,
  statusAfter,
  wasClosedByPerson,
  type ImportTarget,
  type KnownJob,
  type Save,
} from './save-jobs';
import type { ImportSummary } from './summary';
import { WRITE_BATCH } from './write-jobs';

export interface ImportRun extends ImportTarget {
  readRow(row: CsvRow): Row | RowProblem;
  listed: ListedJobs;
  summary: ImportSummary;
  /** Awaited between steps, to let requests in. */
  pause(): Promise<void>;
}

/** The job that the row stands for. It is read in full only if it has changed since it was saved. */
function identify({ listed, today }: ImportRun, row: Row, candidates: KnownJob[]) {
  const same = candidates.find(({ importHash }) => importHash === row.hash);
  if (same && statusAfter(same, row, today).status === same.status) {
    return { known: same, key: same.importKey, job: null };
  }
  const job = readJob(row);
  if (job instanceof RowProblem) return job;
  const key = ownKey(row, job);
  const known =
    same ??
    candidates.find(({ importKey }) => importKey === key) ??
    (row.cells.reference
      ? candidates[0]
      : findUnderOlderKey(job, candidates, (other) => listed.loaded.has(other)));
  return { known, key, job };
}

/** Loads some consecutive rows of the file, and adds what became of each to the summary. */
export async function loadRows(run: ImportRun, csvRows: CsvRow[]) {
  const { db, recruiterId, listed, summary } = run;
  const rows = [];
  for (const csvRow of csvRows) {
    const row = run.readRow(csvRow);
    rows.push({ csvRow, row, keys: row instanceof RowProblem ? [] : possibleKeys(row) });
    await run.pause();
  }
  const stored = await findKnownJobs(
    db,
    recruiterId,
    rows.flatMap(({ keys }) => keys),
  );
  const unchangedIds: string[] = [];
  const saves: Save[] = [];

  async function save() {
    for (const outcome of await saveJobs(run, saves.splice(0))) summary.counts[outcome]++;
  }

  function skip(csvRow: CsvRow, problem: RowProblem) {
    summary.skipped.add(csvRow.line, problem);
    listed.addSkipped(csvRow);
  }

  for (const { csvRow, row, keys } of rows) {
    await run.pause();
    if (row instanceof RowProblem) {
      skip(csvRow, row);
      continue;
    }
    const found = identify(
      run,
      row,
      keys.flatMap((key) => stored.get(key) ?? []),
    );
    if (found instanceof RowProblem) {
      skip(csvRow, found);
      continue;
    }
    const { known, job } = found;
    const key = known?.importKey ?? found.key;
    const earlier = listed.loaded.get(key) ?? listed.loaded.get(found.key);
    if (earlier) {
      const cause = 'Repeats an earlier row';
      summary.skipped.add(row.line, { cause, reason: `${cause}: line ${earlier}` });
      continue;
    }
    listed.loaded.set(key, row.line).set(found.key, row.line);
    if (known && wasClosedByPerson(known) && row.stated.status !== 'closed') {
      row.warnings.push(new RowProblem('Stays closed until its recruiter reopens it'));
    }
    for (const warning of row.warnings) summary.warnings.add(row.line, warning);

    if (job) saves.push(prepareSave(run, row, job, key));
    else unchangedIds.push(known.id);
    if (saves.length === WRITE_BATCH) await save();
  }
  if (saves.length > 0) await save();
  if (unchangedIds.length > 0 && !run.dryRun) await markListed(db, unchangedIds, run.now);
  summary.counts.unchanged += unchangedIds.length;
}
