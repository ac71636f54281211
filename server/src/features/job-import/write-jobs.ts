import { toSnakeCase } from '../../db/column-names';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { ImportRecord, JobRow } from '../../db/tables/jobs';
import { searchTextOf } from '../jobs/terms/job-terms';
import { saveWords } from '../jobs/terms/job-words';

/** What a nurse or a recruiter sees of a job, and a file can change. */
// prettier-ignore
const SHOWN_FIELDS = [
  'title', 'facility', 'city', 'state', 'zip', 'lat', 'lng', 'licenseStateRequired', 'profession',
  'specialty', 'shifts', 'jobType', 'level', 'requirements', 'weeks', 'hoursPerWeek', 'payMin',
  'payMax', 'payUnit', 'unit', 'description', 'url', 'expiresOn',
] as const;
// prettier-ignore
const UPDATED_FIELDS = [
  ...SHOWN_FIELDS, 'status', 'closedBy', 'quotes', 'enteredFacts', 'importHash', 'importDigests',
] as const;
const FIELDS = ['id', 'recruiterId', 'importKey', 'postedAt', ...UPDATED_FIELDS] as const;

export type StoredJob = Pick<JobRow & ImportRecord, (typeof FIELDS)[number]>;

/** Few enough that the embedded database, which blocks the process, is busy only briefly. */
export const WRITE_BATCH = 25;

const WRITTEN_COLUMNS = FIELDS.map(toSnakeCase);

// The database returns an object's keys in an order of its own.
const JSON_KEYS = ['required', 'later', 'preferred', 'experienceMonths'];
const isSame = (one: unknown, other: unknown) =>
  one === other || JSON.stringify(one, JSON_KEYS) === JSON.stringify(other, JSON_KEYS);

export const looksSame = (one: StoredJob, other: StoredJob) =>
  SHOWN_FIELDS.every((field) => isSame(one[field], other[field]));

/** One job's part of a batch, with its search terms. */
export function toRecord(job: StoredJob) {
  const { searchTerms, words } = searchTextOf(job);
  const record: Record<string, unknown> = { search_terms: searchTerms };
  FIELDS.forEach((field, at) => (record[WRITTEN_COLUMNS[at] ?? ''] = job[field]));
  return { id: job.id, json: JSON.stringify(record), words };
}

type JobRecord = ReturnType<typeof toRecord>;

const batchOf = (records: JobRecord[]) => `[${records.map(({ json }) => json).join()}]`;

const columnsOf = (fields: readonly string[], table = '') =>
  [...fields, 'searchTerms'].map((field) => table + toSnakeCase(field)).join();

// A batch travels as one JSON value, which is far quicker to bind than thousands of parameters.
const BATCH = 'json_populate_recordset(null::jobs, :batch::json) as given';

const insert = prepared<{ batch: string }>(
  'insert imported jobs',
  `insert into jobs (${columnsOf(FIELDS)}) select ${columnsOf(FIELDS)} from ${BATCH}`,
);

const update = prepared<{ batch: string; ids: string[] }>(
  'update imported jobs',
  `update jobs set (${columnsOf(UPDATED_FIELDS)}) = (${columnsOf(UPDATED_FIELDS, 'given.')})
   from ${BATCH} where jobs.id = given.id and jobs.id = any(:ids::uuid[])
   and (${columnsOf(UPDATED_FIELDS, 'jobs.')}) is distinct from (${columnsOf(UPDATED_FIELDS, 'given.')})`,
);

/** The jobs, held against other writers until the transaction ends. */
export async function lockJobs(trx: Db, ids: string[]): Promise<StoredJob[]> {
  if (ids.length === 0) return [];
  return trx('jobs')
    .whereIn('id', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .select(...FIELDS);
}

export async function insertJobs(db: Db, records: JobRecord[]) {
  if (records.length === 0) return;
  await insert(db, { batch: batchOf(records) });
  await saveWords(db, records);
}

/** Writes those that differ from what is stored, in any field or in their search terms. */
export async function updateJobs(db: Db, jobs: StoredJob[]) {
  if (jobs.length === 0) return;
  const records = jobs.map(toRecord);
  await update(db, { batch: batchOf(records), ids: jobs.map(({ id }) => id) });
  await saveWords(db, records);
}
