import { readField } from '@hjs/domain/catalog/read-title';
import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { readPosting } from '@hjs/domain/reader/read-posting';
import { JOB_FACTS, NO_REQUIREMENTS, type JobFact } from '@hjs/domain/schemas/job';
import { readFacts } from '../jobs/read-facts';
import { digestsOf } from './merge-job';
import { toPlainLine, toPlainText } from './plain-text';
import { readCell } from './read-cells';
import type { Row } from './read-row';
import { RowProblem, type Warn } from './row-problem';
import type { StoredJob } from './write-jobs';

/** A job as its row alone gives it. */
export type ImportedJob = Omit<
  StoredJob,
  'id' | 'recruiterId' | 'importKey' | 'status' | 'closedBy'
>;

/** A title or a name. It is taken for markup only where it closes a tag. */
export const readLine = (cell?: string | null) =>
  toPlainLine(cell && /<\/\w+>|<br/i.test(cell) ? toPlainText(cell) : (cell ?? '')) || null;

/** Readable, and within the limit: one that is too long ends after its last whole word. */
export function readDescription(source: string | null | undefined, warn?: Warn) {
  const text = toPlainText(source ?? '');
  const limit = LIMITS.descriptionLength;
  if (text.length <= limit) return text || null;
  warn?.(new RowProblem(`The description was shortened to ${formatNumber(limit)} characters`));
  return `${text
    .slice(0, limit - 1)
    .replace(/\s\S{0,100}$|[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}

/** The slow part of reading a row. A fact comes from its column, else from the posting's text. */
export function readJob(row: Row): ImportedJob | RowProblem {
  const { cells, place, stated } = row;
  const warn: Warn = (problem) => row.warnings.push(problem);
  const statedRole = cells.profession ? readField(cells.profession).profession() : null;
  if (cells.profession && !statedRole)
    return new RowProblem('Unknown profession', cells.profession);

  const posting = {
    title: readLine(cells.title) ?? '',
    facility: readLine(cells.facility),
    description: readDescription(cells.description, warn),
    state: place.state,
  };
  if (!posting.title) return new RowProblem('No title');
  const reading = readPosting({ ...posting, profession: statedRole });
  const profession = statedRole ?? reading.profession?.value;
  if (!profession) return new RowProblem('No profession in the title or description', cells.title);

  const specialty = readCell(cells, 'specialty', warn, (cell) =>
    readField(toPlainLine(cell)).specialty(profession),
  );
  const given: Partial<Record<JobFact, unknown>> = { ...stated, profession: statedRole, specialty };
  const enteredFacts = JOB_FACTS.filter((fact) => given[fact]);
  const facts = readFacts(
    {
      ...posting,
      profession,
      specialty,
      shifts: stated.shifts ?? [],
      jobType: stated.jobType ?? 'staff',
      level: 'staff',
      requirements: stated.certifications ?? NO_REQUIREMENTS,
      weeks: stated.weeks,
      hoursPerWeek: stated.hoursPerWeek,
    },
    enteredFacts,
    reading,
  );
  const job = {
    ...posting,
    ...facts,
    ...row.pay,
    city: place.name,
    zip: place.zip ?? null,
    lat: place.lat,
    lng: place.lng,
    licenseStateRequired: place.state,
    unit: readLine(cells.unit),
    url: stated.url,
    postedAt: row.postedAt,
    expiresOn: row.expiresOn,
    enteredFacts,
    importHash: row.hash,
  };
  return { ...job, importDigests: digestsOf(job, cells) };
}
