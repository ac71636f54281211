import winston from 'winston';
import { LOG_BYTES } from './adapters/json-lines';
import type { Settings } from './settings';

export type Log = winston.Logger;

/** JSON lines on stderr or in a rotated file. Callers log ids and route patterns, never request data. */
export function createLog(level: Settings['logLevel'], logFile?: string): Log {
  const { File, Stream } = winston.transports;
  const rotation = { maxsize: LOG_BYTES, maxFiles: 2, tailable: true };
  return winston.createLogger({
    level: level === 'silent' ? 'error' : level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- winston types these classes as interfaces
    transports:
      logFile === undefined
        ? new Stream({ stream: process.stderr })
        : new File({ filename: logFile, options: { flags: 'a', mode: 0o600 }, ...rotation }),
  });
}

/** An error's stack alone: its other properties can hold a row or an address. */
export const describeError = (error: unknown) => ({
  error: error instanceof Error ? error.stack : String(error),
});
