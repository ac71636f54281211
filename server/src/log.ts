import winston from 'winston';
import type { Settings } from './settings';

export type Log = winston.Logger;

/** JSON lines on stderr. Callers log ids and route patterns, never request data. */
export function createLog(level: Settings['logLevel']): Log {
  return winston.createLogger({
    level: level === 'silent' ? 'error' : level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- winston types this class as an interface
    transports: new winston.transports.Stream({ stream: process.stderr }),
  });
}

/** An error's stack alone: its other properties can hold a row or an address. */
export const describeError = (error: unknown) => ({
  error: error instanceof Error ? error.stack : String(error),
});
