import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from './database';

/** Under constant traffic, long work still takes a step this often. */
const LONGEST_WAIT_MS = 100;

interface Pool {
  numUsed(): number;
  numPendingAcquires(): number;
}

/**
 * For the steps of long work: lets requests run. On the embedded engine's one connection, each of
 * a request's queries would otherwise queue behind another step, so it waits until that is free.
 */
export async function yieldToRequests({ knex, embedded }: Database, longestMs = LONGEST_WAIT_MS) {
  const { pool } = knex.client as { pool?: Pool };
  const isWanted = () => pool !== undefined && pool.numUsed() + pool.numPendingAcquires() > 0;
  const deadline = performance.now() + longestMs;
  // The first turn only finishes this round of the event loop; the second takes new requests in.
  await nextTurn();
  do await nextTurn();
  while (embedded && isWanted() && performance.now() < deadline);
}
