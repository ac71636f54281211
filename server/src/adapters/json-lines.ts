import { appendFile } from 'node:fs/promises';

/** Appends one record to a local log that only the server's user can read. */
export const appendJsonLine = (path: string, record: object) =>
  appendFile(path, `${JSON.stringify(record)}\n`, { mode: 0o600 });
