import { existsSync, statSync } from 'node:fs';
import { appendFile, open } from 'node:fs/promises';

/** Appends one record to a local log that only the server's user can read. */
export const appendJsonLine = (path: string, record: object) =>
  appendFile(path, `${JSON.stringify(record)}\n`, { mode: 0o600 });

/** Where the next line will start. Erasing moves no line, so this tells older lines from newer. */
export const endOfLog = (path: string) => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

/**
 * Overwrites each chosen line with `blank`, padded to the line's length. The file is never
 * replaced or shortened, so other processes may append and erase meanwhile, and lose nothing.
 */
export async function eraseLines(
  path: string,
  blank: object,
  isChosen: (line: string, offset: number) => boolean,
) {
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
