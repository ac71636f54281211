import { stat } from 'node:fs/promises';
import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { fileTypeFromFile } from 'file-type';
import { cellsOf, headerProblem, readHeader, type Cells } from './columns';
import { parseRows, recordsOf, textOf } from './csv-records';
import { DateOrder } from './read-date';

export interface CsvRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: Cells;
  /** Its cells may stand under the wrong columns, or the last of them may be half there. */
  damage: 'too wide' | 'cut off' | null;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { bytes: 32 * 1024, rows: 30 };

async function requireFile(path: string) {
  const info = await stat(path).catch((error: unknown) => {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isMissing ? new Error(`There is no file at ${path}.`) : error;
  });
  if (!info.isFile()) throw new Error(`${path} is not a file.`);
  if (info.size > LIMITS.importBytes) {
    throw new Error(`The file is over ${LIMITS.importBytes / 1024 ** 3} GB. Import it in parts.`);
  }
  if (info.size === 0) throw new Error('The file is empty.');
}

/** The header is the early row that names the most columns, under whichever delimiter does best. */
async function findHeader(path: string) {
  let start = '';
  for await (const text of textOf(path, HEADER_SEARCH.bytes)) start += text;
  const [best] = DELIMITERS.flatMap((delimiter) =>
    parseRows(start, delimiter)
      .slice(0, HEADER_SEARCH.rows)
      .map(({ record }, index) => ({ header: readHeader(record), index, delimiter })),
  ).sort((a, b) => b.header.positions.size - a.header.positions.size);

  if (!best || best.header.positions.size === 0) {
    const type = await fileTypeFromFile(path);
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

/**
 * Reads the whole file once, so that one which is refused is refused before anything is saved.
 * `pause` is awaited between chunks.
 */
export async function openJobFile(path: string, pause: () => Promise<void>) {
  await requireFile(path);
  const { header, index, delimiter } = await findHeader(path);

  async function* rows(): AsyncGenerator<CsvRow> {
    let position = 0;
    // Some programs leave out every row's empty last cells, and then a short row is no sign.
    let narrowest: number | undefined;
    for await (const records of recordsOf(path, delimiter)) {
      for (const { line, record, isUnterminated } of records) {
        if (position++ <= index || !record.some(Boolean)) continue;
        const isShort = record.length < header.width && (narrowest ?? 0) >= header.width;
        narrowest = Math.min(narrowest ?? Infinity, record.length);
        const isTooWide = record.slice(header.width).some(Boolean);
        const damage = isTooWide ? 'too wide' : isShort && isUnterminated ? 'cut off' : null;
        yield { line, cells: cellsOf(header, record), damage };
      }
      if (position - index - 1 > LIMITS.importRows) {
        throw new Error(
          `The file has over ${formatNumber(LIMITS.importRows)} rows. Import it in parts.`,
        );
      }
      await pause();
    }
  }

  let rowCount = 0;
  const dateOrder = new DateOrder();
  for await (const row of rows()) {
    dateOrder.see(row);
    rowCount++;
  }
  dateOrder.refuseDayFirst();
  return { ignoredColumns: header.ignored, rowCount, dateOrder, rows };
}
