import { pipeline, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';
import { analyse } from 'chardet';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import iconv from 'iconv-lite';

const CHUNK_BYTES = 64 * 1024;
const HEADER_SEARCH_ROWS = 30;
const MAX_ROW = inMegabytes(LIMITS.importRowBytes);

/** Spreadsheets in the US save Unicode or Windows-1252, and plain ASCII does not tell them apart. */
export function encodingOf(bytes: Buffer) {
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const matches = analyse(bytes.subarray(start, start + CHUNK_BYTES));
  return matches.find(({ name }) => name.startsWith('UTF'))?.name ?? 'windows-1252';
}

/** Pauses between chunks, so that the server keeps answering. */
async function* textOf(bytes: Buffer, encoding: string) {
  const decoder = iconv.getDecoder(encoding);
  let unbrokenBytes = 0;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const text = decoder.write(bytes.subarray(start, start + CHUNK_BYTES));
    // The parser's own limit counts what cells hold, so it misses a row of countless empty ones.
    unbrokenBytes = /[\r\n]/.test(text) ? 0 : unbrokenBytes + CHUNK_BYTES;
    if (unbrokenBytes > LIMITS.importRowBytes) throw new Error(`A row is over ${MAX_ROW}.`);
    yield text;
    await setImmediate();
  }
  yield decoder.end() ?? '';
}

const cleaned = (cell: string) =>
  cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();

const dialect = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
});

/** The records of the file's first lines, as one delimiter divides them. */
export const firstRecords = (bytes: Buffer, encoding: string, delimiter: string) =>
  parseAll(iconv.decode(bytes.subarray(0, CHUNK_BYTES), encoding), {
    ...dialect(delimiter),
    skip_records_with_error: true,
    to: HEADER_SEARCH_ROWS,
  }).map((record) => record.map(cleaned));

/** Every record, with the line that it starts on. */
export async function* recordsOf(bytes: Buffer, encoding: string, delimiter: string) {
  const parser = parse({
    ...dialect(delimiter),
    max_record_size: LIMITS.importRowBytes,
    info: true,
  });
  // A failure anywhere in the pipeline reaches the loop below through the parser.
  pipeline(Readable.from(textOf(bytes, encoding)), parser, () => undefined);
  // Counted here, since the parser gives the line that a record ends on.
  let linesRead = 0;
  try {
    for await (const { record, info } of parser as AsyncIterable<{
      record: string[];
      info: Info;
    }>) {
      const line = 1 + linesRead + info.empty_lines;
      // The parser passes over a stray quotation mark, but one that opens a cell swallows rows.
      if (record.some((cell) => /^"[^"]*[\r\n]/.test(cell))) throw unclosedQuote(line);
      yield { line, record: record.map(cleaned) };
      linesRead += 1 + (record.join().match(/\r\n?|\n/g)?.length ?? 0);
    }
  } catch (error) {
    throw error instanceof CsvError ? explain(error) : error;
  }
}

const unclosedQuote = (line: number) =>
  new Error(`The row at line ${line} opens a quotation mark that it does not close.`);

function explain({ code, lines, records, empty_lines }: CsvError) {
  const row = `Row ${Number(records) + Number(empty_lines) + 1}`;
  if (code === 'CSV_QUOTE_NOT_CLOSED')
    return new Error(`${row} opens a quotation mark that it does not close.`);
  if (code === 'CSV_MAX_RECORD_SIZE') {
    return new Error(`${row} is over ${MAX_ROW}. Look for a quotation mark that is not closed.`);
  }
  return new Error(`The file is not valid CSV at line ${Number(lines)}.`);
}
