import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline, type Transform } from 'node:stream';
import { LIMITS } from '@hjs/domain/limits';
import { inMegabytes } from '@hjs/domain/schemas/file';
import UntypedDecoderStream from 'autodetect-decoder-stream';
import Papa from 'papaparse';

interface CsvRecord {
  /** Where the record starts in the file, from 1. */
  line: number;
  record: string[];
  /** The file ends on it, without a line break. */
  isUnterminated: boolean;
}

// A less certain guess takes Windows-1252 for a Central European encoding.
const DECODING = { defaultEncoding: 'win1252', minConfidence: 0.96, consumeSize: 256 * 1024 };

const DecoderStream = UntypedDecoderStream as new (options: typeof DECODING) => Transform;

/** The decoder judges by its first bytes, and ASCII tells it nothing, so it starts where that ends. */
async function* decoded(path: string, end: number) {
  let start = 0;
  for await (const chunk of createReadStream(path, { end }) as AsyncIterable<Buffer>) {
    if (!isAscii(chunk)) {
      const rest = createReadStream(path, { start, end });
      // A failure anywhere in the pipeline reaches the caller through the decoder.
      yield* pipeline(rest, new DecoderStream(DECODING), () => undefined) as AsyncIterable<string>;
      return;
    }
    start += chunk.length;
    yield chunk.toString();
  }
}

/** The file's text, or that of its first `bytes`, with "\n" for every line break. */
export async function* textOf(path: string, bytes = Infinity) {
  let followsReturn = false;
  for await (const chunk of decoded(path, bytes - 1)) {
    const text = followsReturn ? chunk.replace(/^\n/, '') : chunk;
    followsReturn = chunk.endsWith('\r');
    yield text.replace(/\r\n?/g, '\n').replace(/[\0\u200b\ufeff]/g, '');
  }
}

interface ParsedRow {
  record: string[];
  source: string;
  quoteError: Papa.ParseError | undefined;
}

/** In `"Magnet" hospital` the marks are part of the cell, so the text is returned with it quoted. */
function withCellQuoted(text: string, start: number, delimiter: string) {
  const [cell = ''] = new RegExp(`^[^${delimiter}\n]*`).exec(text.slice(start)) ?? [];
  if (!/^(?:"[^"]*"[^"]*)+$/.test(cell) || cell.endsWith('"')) return null;
  return `${text.slice(0, start)}"${cell.replaceAll('"', '""')}"${text.slice(start + cell.length)}`;
}

/** The last row is unfinished unless the file ends with the text. */
export function parseRows(text: string, delimiter: string) {
  const rows: ParsedRow[] = [];
  const unread = [text];
  while (unread.length > 0) {
    const part = unread.pop() ?? '';
    let start = 0;
    Papa.parse<string[]>(part, {
      delimiter,
      newline: '\n',
      step({ data, errors: [quoteError], meta: { cursor } }, parser) {
        const cellStart = (quoteError?.index ?? 0) - 1 - start;
        const mended = quoteError && withCellQuoted(part.slice(start), cellStart, delimiter);
        if (mended) {
          unread.push(mended);
          parser.abort();
          return;
        }
        const record = data.map((cell) => cell.trim());
        rows.push({ record, source: part.slice(start, cursor), quoteError });
        start = cursor;
      },
    });
  }
  return rows;
}

function lineBreaksIn(text: string) {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** Every record, a chunk of the file at a time. */
export async function* recordsOf(path: string, delimiter: string): AsyncGenerator<CsvRecord[]> {
  let line = 1;

  function requireWithinLimit(source: string) {
    if (source.length <= LIMITS.importRowBytes) return;
    throw new Error(
      `The row at line ${line} is over ${inMegabytes(LIMITS.importRowBytes)}. Look for a quotation mark that is not closed.`,
    );
  }

  function numbered({ record, source, quoteError }: ParsedRow): CsvRecord {
    requireWithinLimit(source);
    // Stray marks within one line do no harm, but across lines they swallow other rows.
    if (quoteError?.code === 'MissingQuotes' || (quoteError && source.trimEnd().includes('\n'))) {
      throw new Error(
        `The row at line ${line} opens a quotation mark that it does not close. The file may be cut off.`,
      );
    }
    const start = line;
    line += lineBreaksIn(source);
    return { line: start, record, isUnterminated: !source.endsWith('\n') };
  }

  let unfinished = '';
  for await (const text of textOf(path)) {
    const known = unfinished + text;
    const end = known.lastIndexOf('\n') + 1;
    const rows = parseRows(known.slice(0, end), delimiter);
    unfinished = (rows.pop()?.source ?? '') + known.slice(end);
    yield rows.map(numbered);
    requireWithinLimit(unfinished);
  }
  yield parseRows(unfinished, delimiter).map(numbered);
}
