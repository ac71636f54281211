import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { READER_VERSION } from '@hjs/domain/reader/version';
import { isStorable } from '@hjs/domain/schemas/fields';
import { STORED_AS_WRITTEN, type Cells } from './columns';
import { digest } from './digest';
import type { CsvRow } from './job-file';
import { readCells } from './read-cells';
import { dateReader, type DateOrder } from './read-date';
import { readPay } from './read-pay';
import { readPlace } from './read-place';
import { RowProblem, type Warn } from './row-problem';

const DAMAGE = {
  'too wide': 'More cells than the header has columns',
  'cut off': 'The file ends in the middle of this row',
};

function textProblem(cells: Cells) {
  for (const column of STORED_AS_WRITTEN) {
    const cell = cells[column] ?? '';
    if (column !== 'description' && cell.length > LIMITS.titleLength) {
      return new RowProblem(`The ${column} is over ${formatNumber(LIMITS.titleLength)} characters`);
    }
    if (!isStorable(cell))
      return new RowProblem(`The ${column} has characters that cannot be saved`);
  }
  return cells.title ? null : new RowProblem('No title');
}

/** Reads, as of `now`, all of a row that is quick to read: everything but its description. */
export function rowReader(now: Date, dateOrder: DateOrder) {
  const { readPosted, readExpires } = dateReader(now, dateOrder);

  return ({ line, cells, damage }: CsvRow) => {
    if (damage) return new RowProblem(DAMAGE[damage]);
    const warnings: RowProblem[] = [];
    const warn: Warn = (problem) => warnings.push(problem);
    const place = textProblem(cells) ?? readPlace(cells, warn);
    if (place instanceof RowProblem) return place;
    const postedAt = readPosted(cells.posted);
    if (postedAt instanceof RowProblem) return postedAt;
    const expires = readExpires(cells.expires);
    if (expires instanceof RowProblem) warn(expires);
    const expiresOn = expires instanceof RowProblem ? null : expires;

    return {
      line,
      cells,
      /** While it stays the same, so does all that the row gives. */
      hash: digest(READER_VERSION, expiresOn ?? '', ...Object.entries(cells).flat()),
      place,
      postedAt,
      expiresOn,
      pay: readPay(cells, warn),
      stated: readCells(cells, warn),
      warnings,
    };
  };
}

export type Row = Exclude<ReturnType<ReturnType<typeof rowReader>>, RowProblem>;
