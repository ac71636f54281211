import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import type { JobRow } from '../../db/tables/jobs';
import { comparable, referenceKeys } from './import-keys';
import type { CsvRow } from './job-file';
import { readLine } from './read-job';
import type { ImportTarget } from './save-jobs';
import { WRITE_BATCH } from './write-jobs';

const PAGE_SIZE = 1000;

/** The jobs that a file lists, whether or not their rows could be loaded. */
export class ListedJobs {
  /** The first line of each loaded job, by its key. */
  readonly loaded = new Map<string, number>();
  /** A skipped row that could stand for any job, so that none is known to be missing. */
  unidentifiedLine: number | null = null;
  isCutOff = false;
  private readonly skippedKeys = new Set<string>();
  private readonly skippedTitles = new Set<string>();

  addSkipped({ line, cells: { reference, title }, damage }: CsvRow) {
    if (damage === 'cut off') this.isCutOff = true;
    else if (damage || !(reference || title)) this.unidentifiedLine ??= line;
    else if (reference) for (const key of referenceKeys(reference)) this.skippedKeys.add(key);
    else if (title) this.skippedTitles.add(comparable(readLine(title) ?? ''));
  }

  includes({ importKey, title }: Pick<JobRow, 'importKey' | 'title'>) {
    const key = importKey ?? '';
    return (
      this.loaded.has(key) || this.skippedKeys.has(key) || this.skippedTitles.has(comparable(title))
    );
  }
}

interface Closing extends ImportTarget {
  listed: ListedJobs;
  pause(): Promise<void>;
}

export async function countOpenImportedJobs({ db, recruiterId }: ImportTarget) {
  const [row] = await db('jobs')
    .where({ recruiterId, status: 'open' })
    .whereNotNull('importKey')
    .count();
  return Number(row?.count);
}

/** The ids of the recruiter's open imported jobs that are not listed. */
export async function findMissingJobs(run: Closing) {
  const ids: string[] = [];
  for (let after: string | null | undefined = ''; typeof after === 'string';) {
    const page: Pick<JobRow, 'id' | 'importKey' | 'title' | 'status'>[] = await run
      .db('jobs')
      .where({ recruiterId: run.recruiterId })
      .where('importKey', '>', after)
      .orderBy('importKey')
      .limit(PAGE_SIZE)
      .select('id', 'importKey', 'title', 'status');
    for (const job of page)
      if (job.status === 'open' && !run.listed.includes(job)) ids.push(job.id);
    after = page.at(-1)?.importKey;
    await run.pause();
  }
  return ids;
}

/** Why the file looks more like a failed export than a full list of jobs, if it does. */
export function reasonToDoubt({ loaded, isCutOff }: ListedJobs, missing: number, open: number) {
  if (loaded.size === 0) return 'the file has no usable row';
  if (isCutOff) return 'the file ends in the middle of a row';
  return missing > LIMITS.importClosesUnasked && missing > open / 3
    ? `the file leaves out ${formatNumber(missing)} of the ${formatNumber(open)} open imported jobs`
    : null;
}

export async function closeJobs(run: Closing, ids: string[]) {
  for (let start = 0; start < ids.length && !run.dryRun; start += WRITE_BATCH) {
    await run
      .db('jobs')
      .whereIn('id', ids.slice(start, start + WRITE_BATCH))
      .where({ status: 'open' })
      .update({ status: 'closed', closedBy: 'import' });
    await run.pause();
  }
}
