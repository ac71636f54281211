import { readFile, stat } from 'node:fs/promises';
import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';
import { fileTypeFromBuffer } from 'file-type';
import { cellsOf, headerProblem, readHeader, type Cells, type Column } from './columns';
import { encodingOf, firstRecords, recordsOf } from './csv-records';
import { DateOrderCheck } from './date-order';

export interface CsvRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: Cells;
  /** It runs past the header, so its cells may stand under the wrong columns. */
  isTooWide: boolean;
}

interface JobFile {
  columns: ReadonlySet<Column>;
  ignoredColumns: string[];
  rowCount: number;
  rows(): AsyncGenerator<CsvRow>;
}

const DELIMITERS = [',', ';', '\t', '|'];

async function readBytes(path: string) {
  const info = await stat(path).catch((error: unknown) => {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isMissing ? new Error(`There is no file at ${path}.`) : error;
  });
  if (!info.isFile()) throw new Error(`${path} is not a file.`);
  if (info.size > LIMITS.importBytes) {
    throw new Error(`The file is over ${inMegabytes(LIMITS.importBytes)}. Import it in parts.`);
  }
  if (info.size === 0) throw new Error('The file is empty.');
  return readFile(path);
}

/** The header is the early row that names the most columns, under whichever delimiter does best. */
async function findHeader(bytes: Buffer, encoding: string) {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    firstRecords(bytes, encoding, delimiter).map((names, index) => ({
      header: readHeader(names),
      index,
      delimiter,
    })),
  ).sort((a, b) => b.header.positions.size - a.header.positions.size);

  if (!best || best.header.positions.size === 0) {
    const type = await fileTypeFromBuffer(bytes);
    throw new Error(
      type
        ? `This is a .${type.ext} file, not a CSV. Save it as CSV and try again.`
        : 'This is not a CSV of jobs: it has no header row with columns such as "title" and "location".',
    );
  }
  const problem = headerProblem(best.header);
  if (problem) throw new Error(problem);
  return best;
}

/** Reads the whole file once, so that one which is refused is refused before anything is saved. */
export async function openJobFile(path: string, signal?: AbortSignal): Promise<JobFile> {
  const bytes = await readBytes(path);
  const encoding = encodingOf(bytes);
  const { header, index, delimiter } = await findHeader(bytes, encoding);

  async function* rows() {
    let position = 0;
    for await (const { line, record } of recordsOf(bytes, encoding, delimiter)) {
      signal?.throwIfAborted();
      if (position > LIMITS.importRows) {
        throw new Error(
          `The file has over ${formatNumber(LIMITS.importRows)} rows. Import it in parts.`,
        );
      }
      if (position++ <= index || !record.some(Boolean)) continue;
      const isTooWide = record.slice(header.width).some(Boolean);
      yield { line, cells: cellsOf(header, record), isTooWide };
    }
  }

  let rowCount = 0;
  const dateOrder = new DateOrderCheck();
  for await (const row of rows()) {
    dateOrder.see(row);
    rowCount++;
  }
  const problem = dateOrder.problem();
  if (problem) throw new Error(problem);
  return {
    columns: new Set(header.positions.keys()),
    ignoredColumns: header.ignored,
    rowCount,
    rows,
  };
}
