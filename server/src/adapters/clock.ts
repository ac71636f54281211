import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';

export interface Clock {
  now(): Date;
  /** The machine's clock has leapt ahead, and may yet be corrected. Background work waits. */
  isInDoubt?(): boolean;
  /** It is earlier than the time last recorded, by this process or one before it. */
  hasGoneBack?(): boolean;
  record?(): void;
}

const SMALLEST_JUMP_MS = MINUTE_MS;
const BELIEVE_JUMP_AFTER_MS = 2 * MINUTE_MS;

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
 */
export function createClock(dataDir: string, { wallMs, elapsedMs } = machine): Required<Clock> {
  const recordPath = join(dataDir, 'last-run');
  let recordedMs = readRecord(recordPath);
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
    return jumpSeenAt !== undefined;
  }

  function record() {
    recordedMs = now().getTime();
    try {
      writeFileSync(recordPath, new Date(recordedMs).toISOString(), { mode: 0o600 });
    } catch {
      // A full disk must not stop the server.
    }
  }

  const hasGoneBack = () => recordedMs - now().getTime() >= SMALLEST_JUMP_MS;
  return { now, isInDoubt, hasGoneBack, record };
}
