import { setTimeout as sleep } from 'node:timers/promises';
import { RETRY_MS, type Opener } from '../db/opener';

/** Says once what it is waiting for, and stops waiting when `signal` is aborted. */
export function createOpener(opener: Omit<Opener, 'waitFor'>, signal: AbortSignal): Opener {
  let awaited: string | undefined;
  return {
    ...opener,
    async waitFor(what) {
      if (what !== awaited) opener.tell(`Waiting for ${what}…`);
      awaited = what;
      await sleep(RETRY_MS);
      signal.throwIfAborted();
    },
  };
}
