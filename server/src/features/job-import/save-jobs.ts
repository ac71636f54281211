import { isDeepStrictEqual } from 'node:util';
import { toSnakeCase } from '../../db/column-names';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { JobRow } from '../../db/tables/jobs';
import { searchTermsOf } from '../jobs/terms/job-terms';
import type { Column } from './columns';
import type { ImportedJob } from './read-row';

export interface ImportTarget {
  db: Db;
  recruiterId: string;
  dryRun: boolean;
}

/** All that a later import may change: never the posted date or the status. */
const UPDATED_FIELDS = [
  'title',
  'facility',
  'city',
  'state',
  'lat',
  'lng',
  'licenseStateRequired',
  'profession',
  'specialty',
  'shifts',
  'jobType',
  'payMin',
  'payMax',
  'payUnit',
  'unit',
  'description',
] as const;
const FIELDS = ['importKey', 'postedAt', ...UPDATED_FIELDS] as const;

const listOf = (fields: readonly string[], table: string) =>
  fields.map((field) => `${table}${toSnakeCase(field)}`).join();

// The batch travels as one JSON value, which is far quicker to bind than thousands of parameters.
const UPSERT = `
  insert into jobs (recruiter_id, search_terms, ${listOf(FIELDS, '')})
  select ?, search_terms, ${listOf(FIELDS, '')} from json_populate_recordset(null::jobs, ?)
  on conflict (recruiter_id, import_key) do update
  set (search_terms, ${listOf(UPDATED_FIELDS, '')})
    = (excluded.search_terms, ${listOf(UPDATED_FIELDS, 'excluded.')})`;

// The lateral join makes each key an index look-up, even before the table has statistics.
const SAVED = `
  select saved.* from unnest(?::text[]) as wanted (key), lateral (
    select status, ${listOf(FIELDS, '')} from jobs
    where import_key = wanted.key and recruiter_id = ? limit 1
  ) as saved`;

const COLUMN_NAMES = FIELDS.map((field) => [field, toSnakeCase(field)] as const);
const toRecord = (job: ImportedJob) => ({
  ...Object.fromEntries(COLUMN_NAMES.map(([field, name]) => [name, job[field]])),
  search_terms: searchTermsOf(job),
});

/** Keeps what the file has no column for, which the recruiter may have filled in by hand. */
function merge(job: ImportedJob, old: JobRow, columns: ReadonlySet<Column>): ImportedJob {
  const lacks = (column: Column) => !columns.has(column);
  const isSameRole = job.title === old.title && job.profession === old.profession;
  return {
    ...job,
    ...(lacks('facility') && { facility: old.facility }),
    ...(lacks('unit') && { unit: old.unit }),
    ...(lacks('description') && { description: old.description }),
    ...(lacks('specialty') && isSameRole && { specialty: old.specialty ?? job.specialty }),
    ...(lacks('shift') && isSameRole && old.shifts.length > 0 && { shifts: old.shifts }),
    ...(lacks('job_type') && isSameRole && { jobType: old.jobType }),
    ...(lacks('pay_min') &&
      lacks('pay_max') && { payMin: old.payMin, payMax: old.payMax, payUnit: old.payUnit }),
    ...(job.state === old.state && { licenseStateRequired: old.licenseStateRequired }),
  };
}

/** Saves one batch in a short transaction, writing only the jobs that are new or changed. */
export const saveJobs = (
  { db, recruiterId, dryRun }: ImportTarget,
  jobs: ImportedJob[],
  columns: ReadonlySet<Column>,
) =>
  withLock(db, `import-jobs:${recruiterId}`, async (trx) => {
    const keys = jobs.map((job) => job.importKey);
    const { rows } = await trx.raw<{ rows: JobRow[] }>(SAVED, [keys, recruiterId]);
    const saved = new Map(rows.map((row) => [row.importKey, row]));

    const changed = jobs.flatMap((job) => {
      const old = saved.get(job.importKey);
      if (!old) return job;
      const merged = merge(job, old, columns);
      return UPDATED_FIELDS.some((field) => !isDeepStrictEqual(merged[field], old[field]))
        ? merged
        : [];
    });
    if (!dryRun && changed.length > 0) {
      await trx.raw(UPSERT, [recruiterId, JSON.stringify(changed.map(toRecord))]);
    }
    const created = jobs.length - saved.size;
    return {
      created,
      updated: changed.length - created,
      unchanged: jobs.length - changed.length,
      stillClosed: rows.filter((row) => row.status === 'closed').length,
    };
  });
