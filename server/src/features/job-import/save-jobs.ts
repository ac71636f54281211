import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import { prepared } from '../../db/prepared';
import type { JobRow } from '../../db/tables/jobs';
import { markListed } from '../jobs/listings';
import { mergeJob } from './merge-job';
import { readAgain, upgraded } from './read-again';
import type { ImportedJob } from './read-job';
import type { Row } from './read-row';
import {
  insertJobs,
  lockJobs,
  looksSame,
  toRecord,
  updateJobs,
  type StoredJob,
} from './write-jobs';

export interface ImportTarget {
  db: Db;
  recruiterId: string;
  dryRun: boolean;
  now: Date;
  /** The recruiter's date. */
  today: string;
}

type Outcome = 'created' | 'updated' | 'unchanged' | 'reopened' | 'closed';

type Listing = Pick<JobRow, 'status' | 'closedBy' | 'expiresOn'>;

export type KnownJob = Listing &
  Pick<StoredJob, 'id' | 'importHash' | 'shifts' | 'enteredFacts'> & { importKey: string };

// The lateral join makes each key an index look-up, even before the table has statistics.
const knownJobs = prepared<{ keys: string[]; recruiterId: string }, KnownJob>(
  'imported jobs by key',
  `select known.* from unnest(:keys::text[]) as wanted (key), lateral (
     select id, import_key, import_hash, status, closed_by, expires_on, shifts, entered_facts
     from jobs where import_key = wanted.key and recruiter_id = :recruiterId limit 1
   ) as known`,
);

export async function findKnownJobs(db: Db, recruiterId: string, keys: string[]) {
  const jobs = await knownJobs(db, { keys, recruiterId });
  return new Map(jobs.map((job) => [job.importKey, job]));
}

/** Nothing tells who closed a job under release 0.1.0, so it may have been a person. */
export const wasClosedByPerson = ({ status, closedBy }: Listing) =>
  status === 'closed' && (closedBy ?? 'person') === 'person';

/** Whether the job is open once `row` has named it. */
export function statusAfter(job: Listing, row: Row, today: string): Omit<Listing, 'expiresOn'> {
  if (wasClosedByPerson(job)) return { status: 'closed', closedBy: job.closedBy };
  if (row.stated.status === 'closed') return { status: 'closed', closedBy: 'import' };
  if (job.expiresOn && job.expiresOn < today) return { status: 'closed', closedBy: 'expiry' };
  return { status: 'open', closedBy: null };
}

/** All that can be worked out before the transaction, which holds up every other request. */
export function prepareSave(
  { recruiterId, today }: ImportTarget,
  row: Row,
  job: ImportedJob,
  importKey: string,
) {
  const status = statusAfter({ ...job, status: 'open', closedBy: null }, row, today);
  const id = randomUUID();
  return {
    id,
    row,
    job,
    importKey,
    record: toRecord({ ...job, ...status, id, recruiterId, importKey }),
  };
}

export type Save = ReturnType<typeof prepareSave>;

function outcomeOf(old: StoredJob, job: StoredJob): Outcome {
  if (job.status !== old.status) return job.status === 'open' ? 'reopened' : 'closed';
  return looksSame(old, job) ? 'unchanged' : 'updated';
}

/** Saves a few jobs in one short transaction, and lists them again. */
export const saveJobs = ({ db, recruiterId, dryRun, now, today }: ImportTarget, saves: Save[]) =>
  withLock(db, `import-jobs:${recruiterId}`, async (trx) => {
    const known = await findKnownJobs(
      trx,
      recruiterId,
      saves.map((save) => save.importKey),
    );
    const stored = await lockJobs(
      trx,
      [...known.values()].map(({ id }) => id),
    );
    const created: Save[] = [];
    const updated: StoredJob[] = [];
    const outcomes = saves.map((save): Outcome => {
      const old = stored.find(({ importKey }) => importKey === save.importKey);
      if (!old) {
        created.push(save);
        return 'created';
      }
      const merged = readAgain(mergeJob(upgraded(old), save.job));
      const job = { ...merged, ...statusAfter(merged, save.row, today) };
      updated.push(job);
      return outcomeOf(old, job);
    });
    if (dryRun) return outcomes;

    await insertJobs(
      trx,
      created.map(({ record }) => record),
    );
    await updateJobs(trx, updated);
    await markListed(
      trx,
      [...created, ...updated].map(({ id }) => id),
      now,
    );
    return outcomes;
  });
