import { createHash } from 'node:crypto';
import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { isStorable } from '@hjs/domain/schemas/fields';
import type { JobRow } from '../../db/tables/jobs';
import type { Cells, Column } from './columns';
import type { CsvRow } from './job-file';
import { readPay } from './read-pay';
import { readPlace } from './read-place';
import { postedReader } from './read-posted';
import { readRole } from './read-role';
import { RowProblem, type Warn } from './row-problem';

export type ImportedJob = Pick<
  JobRow,
  | 'title'
  | 'facility'
  | 'city'
  | 'state'
  | 'lat'
  | 'lng'
  | 'licenseStateRequired'
  | 'profession'
  | 'specialty'
  | 'shifts'
  | 'jobType'
  | 'payMin'
  | 'payMax'
  | 'payUnit'
  | 'unit'
  | 'description'
  | 'postedAt'
> & {
  importKey: string;
};

/** Ignores case, spacing and punctuation, which change as a file passes between programs. */
export const comparable = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const referenceKey = (reference: string) => `ref:${reference}`;

function contentKey({ title, facility, city, state, shifts }: Omit<ImportedJob, 'importKey'>) {
  const identity = [title, facility, city, state, shifts[0]].map((part) => comparable(part ?? ''));
  return `row:${createHash('sha256').update(identity.join()).digest('base64url')}`;
}

function textProblem(cells: Cells) {
  for (const [column, cell] of Object.entries(cells) as [Column, string][]) {
    const max = column === 'description' ? LIMITS.descriptionLength : LIMITS.titleLength;
    if (cell.length > max) {
      return new RowProblem(`The ${column} is over ${formatNumber(max)} characters`);
    }
    if (!isStorable(cell))
      return new RowProblem(`The ${column} has characters that cannot be saved`);
  }
  return cells.title ? null : new RowProblem('No title');
}

const oneLine = (cell = '') => cell.replace(/\s+/g, ' ');

/** Turns rows into jobs, as of `now`. */
export function rowReader(now: Date) {
  const readPosted = postedReader(now);

  return ({ cells, isTooWide }: CsvRow, warn: Warn): ImportedJob | RowProblem => {
    if (isTooWide) return new RowProblem('More cells than the header has columns');
    const place = textProblem(cells) ?? readPlace(cells);
    if (place instanceof RowProblem) return place;
    const role = readRole(cells, place.state, warn);
    if (role instanceof RowProblem) return role;
    const pay = readPay(cells, warn);
    if (pay instanceof RowProblem) return pay;
    const postedAt = readPosted(cells.posted);
    if (postedAt instanceof RowProblem) return postedAt;

    const job = {
      title: oneLine(cells.title),
      facility: oneLine(cells.facility) || null,
      city: place.name,
      state: place.state,
      lat: place.lat,
      lng: place.lng,
      licenseStateRequired: place.state,
      unit: oneLine(cells.unit) || null,
      description: cells.description || null,
      postedAt,
      ...role,
      ...pay,
    };
    return { importKey: cells.reference ? referenceKey(cells.reference) : contentKey(job), ...job };
  };
}
