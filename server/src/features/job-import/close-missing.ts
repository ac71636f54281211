import { setImmediate } from 'node:timers/promises';
import type { JobRow } from '../../db/tables/jobs';
import type { CsvRow } from './job-file';
import { comparable, referenceKey } from './read-row';
import type { ImportTarget } from './save-jobs';

const PAGE_SIZE = 1000;

/** The jobs that a file lists, whether or not their rows could be loaded. */
export class ListedJobs {
  /** The first line of each loaded job, by its key. */
  readonly loaded = new Map<string, number>();
  /** A skipped row that could stand for any job, so that none is known to be missing. */
  unidentifiedLine: number | null = null;
  private readonly skippedKeys = new Set<string>();
  private readonly skippedTitles = new Set<string>();

  addSkipped({ line, cells: { reference, title }, isTooWide }: CsvRow) {
    if (isTooWide || !(reference || title)) this.unidentifiedLine ??= line;
    else if (reference) this.skippedKeys.add(referenceKey(reference));
    else if (title) this.skippedTitles.add(comparable(title));
  }

  includes({ importKey, title }: Pick<JobRow, 'importKey' | 'title'>) {
    const key = importKey ?? '';
    return (
      this.loaded.has(key) || this.skippedKeys.has(key) || this.skippedTitles.has(comparable(title))
    );
  }
}

/** Closes the recruiter's open imported jobs that are not listed, and returns how many. */
export async function closeMissingJobs(
  { db, recruiterId, dryRun }: ImportTarget,
  listed: ListedJobs,
  signal?: AbortSignal,
) {
  let closed = 0;
  for (let after: string | null | undefined = ''; typeof after === 'string';) {
    signal?.throwIfAborted();
    const page: Pick<JobRow, 'id' | 'importKey' | 'title' | 'status'>[] = await db('jobs')
      .where({ recruiterId })
      .where('importKey', '>', after)
      .orderBy('importKey')
      .limit(PAGE_SIZE)
      .select('id', 'importKey', 'title', 'status');
    const ids = page
      .filter((job) => job.status === 'open' && !listed.includes(job))
      .map((job) => job.id);
    if (!dryRun && ids.length > 0) await db('jobs').whereIn('id', ids).update({ status: 'closed' });
    closed += ids.length;
    after = page.at(-1)?.importKey;
    await setImmediate();
  }
  return closed;
}
