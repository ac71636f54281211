import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../db/database';
import { yieldToRequests } from '../db/yield-to-requests';
import { limitPerKey } from '../limit-per-key';
import { settlesWithin } from '../settles-within';
import type { Route } from './route';
import type { Session } from './session';

/** Of the embedded engine's one connection, or a server's ten. */
const REQUESTS_AT_ONCE = { embedded: 1, server: 4 };

const COSTLY_MS = 20;

/** A request that waits for something else, such as a mail server, holds up its user no longer. */
const LONGEST_HOLD_MS = 1000;

/** Enough for a connection that arrived during a blocking query to be accepted and read. */
const CATCH_UP_MS = 3;

/**
 * Keeps one user from taking the database. Their requests run a few at a time, in order, and after
 * a costly one their next waits while others need the database, for up to twice as long as it took.
 */
export function withFairShare(database: Database, routes: Route[]): Route[] {
  const limit = limitPerKey(REQUESTS_AT_ONCE[database.embedded ? 'embedded' : 'server']);

  async function holdSlot(answer: Promise<unknown>, startedAt: number) {
    await settlesWithin(LONGEST_HOLD_MS, answer);
    const took = performance.now() - startedAt;
    if (!database.embedded || took < COSTLY_MS) return;
    await sleep(CATCH_UP_MS);
    await yieldToRequests(database, 2 * took);
  }

  const enqueue = (userId: string, handle: () => unknown) =>
    new Promise((resolve) => {
      void limit(userId, () => {
        const startedAt = performance.now();
        const answer = Promise.resolve().then(handle);
        resolve(answer);
        return holdSlot(answer, startedAt);
      });
    });

  // A file's transfer mostly waits for the network, and uploads have limits of their own.
  return routes.map((route) =>
    route.endpoint.access === 'public' || route.endpoint.transfer
      ? route
      : {
          ...route,
          handle: (request: Session) => enqueue(request.user.id, () => route.handle(request)),
        },
  );
}
