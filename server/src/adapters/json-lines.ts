import { existsSync, renameSync, statSync } from 'node:fs';
import { appendFile, open } from 'node:fs/promises';
import { LOG_BYTES } from '../log';

const olderPart = (path: string) => `${path}.1`;

/** Where the next line will start. Erasing moves no line, so this tells older lines from newer. */
export const endOfLog = (path: string) => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

/** Appends one record to a log that only the server's user can read. A full log replaces `PATH.1`. */
export async function appendJsonLine(path: string, record: object) {
  // Synchronous, so that no other append of this process finds the log full as well.
  if (endOfLog(path) >= LOG_BYTES) renameSync(path, olderPart(path));
  await appendFile(path, `${JSON.stringify(record)}\n`, { mode: 0o600 });
}

type LineTest = (line: string, offset: number) => boolean;

/** Erases in both parts of a log. Every line of the older part counts as being at its start. */
export async function eraseLines(path: string, blank: object, isChosen: LineTest) {
  // In this order, so that a part that is renamed meanwhile is not missed.
  await eraseInFile(path, blank, isChosen);
  await eraseInFile(olderPart(path), blank, (line) => isChosen(line, 0));
}

/**
 * Overwrites each chosen line with `blank`, padded to the line's length. The file is never
 * replaced or shortened, so other processes may append and erase meanwhile, and lose nothing.
 */
async function eraseInFile(path: string, blank: object, isChosen: LineTest) {
  if (!existsSync(path)) return;
  const file = await open(path, 'r+');
  try {
    let offset = 0;
    // Read one character per byte, so that offsets hold even in a line that a crash cut short.
    for await (const raw of file.readLines({ encoding: 'latin1', autoClose: false })) {
      if (isChosen(Buffer.from(raw, 'latin1').toString(), offset)) {
        await file.write(JSON.stringify(blank).padEnd(raw.length).slice(0, raw.length), offset);
      }
      offset += raw.length + 1;
    }
    await file.sync();
  } finally {
    await file.close();
  }
}
