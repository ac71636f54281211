import type { IncomingMessage } from 'node:http';
import { LIMITS } from '@hjs/domain/limits';
import { ipKeyGenerator } from 'express-rate-limit';
import type { WebSocket } from 'ws';
import type { Context } from '../../context';
import { tooManyRequests, unauthenticated } from '../../http/api-error';
import { perMinuteCounter, SLOW_DOWN } from '../../http/rate-limits';

/** An upgrade bypasses Express, so this is its `req.ip`: the hop before the trusted proxies. */
function addressOf({ headers, socket }: IncomingMessage, proxies: number) {
  const forwarded = String(headers['x-forwarded-for'] ?? '').match(/[^,\s]+/g) ?? [];
  const [address = ''] = [...forwarded, socket.remoteAddress].slice(-1 - proxies);
  return ipKeyGenerator(address);
}

/**
 * Limits, per network address, the sockets that have not signed in. A hospital's staff share an
 * address, so neither limit ever turns away a new socket with a good token.
 */
export function createAdmission({ settings }: Context) {
  const waitingAt = new Map<string, Set<WebSocket>>();
  const failures = perMinuteCounter();

  function admit(socket: WebSocket, request: IncomingMessage) {
    const address = addressOf(request, settings.trustProxy);
    const waiting = waitingAt.get(address) ?? new Set();
    waitingAt.set(address, waiting.add(socket));
    const [oldest] = waiting;
    if (oldest && waiting.size > LIMITS.anonymousSockets) {
      waiting.delete(oldest);
      oldest.terminate();
    }
    const release = () => {
      if (waiting.delete(socket) && waiting.size === 0) waitingAt.delete(address);
    };
    socket.once('close', release);
    return {
      signedIn: release,
      /** Counts a failed sign-in, and gives its error. */
      async refusal() {
        const { totalHits } = await failures.increment(address);
        return totalHits > LIMITS.badTokensPerMinute
          ? tooManyRequests(SLOW_DOWN)
          : unauthenticated();
      },
    };
  }

  return { admit, stop: () => failures.shutdown() };
}

export type Ticket = ReturnType<ReturnType<typeof createAdmission>['admit']>;
