import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';

export interface Clock {
  now(): Date;
  /** The machine's clock has leapt ahead, and may yet be corrected. Background work waits. */
  isInDoubt?(): boolean;
  /** Notes the time, so that the next start can tell how far it has moved. */
  record?(): void;
}

const SMALLEST_JUMP_MS = MINUTE_MS;
const BELIEVE_JUMP_AFTER_MS = 2 * MINUTE_MS;

const LONG_ABSENCE_MS = HOUR_MS;
/** Ends before the second look for due work, a minute after the start. */
const DOUBT_AT_START_MS = 55_000;

const machine = { wallMs: () => Date.now(), elapsedMs: () => performance.now() };

function readRecord(path: string) {
  try {
    return Date.parse(readFileSync(path, 'utf8'));
  } catch {
    return NaN;
  }
}

/**
 * The machine's time, except that a jump ahead is followed only once it has lasted. Until then time
 * goes on as before, since what is sent, closed or deleted at a false date cannot be taken back.
 *
 * A start long after the last run cannot tell downtime from a clock that is wrong after booting.
 * It gives the machine's time, and is in doubt for a while.
 */
export function createClock(dataDir: string, { wallMs, elapsedMs } = machine): Required<Clock> {
  const recordPath = join(dataDir, 'last-run');
  const wasAway = wallMs() - readRecord(recordPath) > LONG_ABSENCE_MS;
  const doubtUntil = wasAway ? elapsedMs() + DOUBT_AT_START_MS : -Infinity;
  let offset = wallMs() - elapsedMs();
  let jumpSeenAt: number | undefined;

  function now() {
    const [wall, elapsed] = [wallMs(), elapsedMs()];
    if (wall - elapsed - offset >= SMALLEST_JUMP_MS) {
      jumpSeenAt ??= elapsed;
      if (elapsed - jumpSeenAt < BELIEVE_JUMP_AFTER_MS) return new Date(elapsed + offset);
    }
    jumpSeenAt = undefined;
    offset = wall - elapsed;
    return new Date(wall);
  }

  function isInDoubt() {
    now();
    return jumpSeenAt !== undefined || elapsedMs() < doubtUntil;
  }

  function record() {
    if (isInDoubt()) return;
    try {
      writeFileSync(recordPath, now().toISOString(), { mode: 0o600 });
    } catch {
      // A full disk must not stop the server.
    }
  }
  return { now, isInDoubt, record };
}
