import winston from 'winston';
import type { Settings } from './settings';

export type Log = winston.Logger;

/** A log is rotated at this size, and one older part is kept. */
export const LOG_BYTES = 10 * 1024 * 1024;

/** JSON lines on stderr or in a rotated file. Callers log ids and route patterns, never request data. */
export function createLog(level: Settings['logLevel'], logFile?: string): Log {
  const { File, Stream } = winston.transports;
  const rotation = { maxsize: LOG_BYTES, maxFiles: 2, tailable: true };
  const file = logFile && { filename: logFile, options: { flags: 'a', mode: 0o600 }, ...rotation };
  return winston.createLogger({
    level: level === 'silent' ? 'error' : level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- winston types these classes as interfaces
    transports: file ? new File(file) : new Stream({ stream: process.stderr }),
  });
}

/** An error's stack alone: its other properties can hold a row or an address. */
export const describeError = (error: unknown) => ({
  error: error instanceof Error ? error.stack : String(error),
});
