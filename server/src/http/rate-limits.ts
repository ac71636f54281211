import { LIMITS } from '@hjs/domain/limits';
import { MINUTE_MS } from '@hjs/domain/rules/calendar';
import { ipKeyGenerator, MemoryStore, rateLimit, type Options } from 'express-rate-limit';
import type { Context } from '../context';
import { tooManyRequests } from './api-error';
import { sessionOf } from './authenticate';
import { sharedRateStore } from './shared-rate-store';

const limiter = (message: string, options: Partial<Options>) =>
  rateLimit({
    legacyHeaders: false,
    // Its checks print advice about proxies, which TRUST_PROXY has settled.
    validate: false,
    handler: (_req, res, next, { windowMs }) => {
      res.setHeader('Retry-After', windowMs / 1000);
      next(tooManyRequests(message));
    },
    ...options,
  });

export const SLOW_DOWN = 'Too many requests. Wait a minute and try again.';

/** For what does not pass through Express. Call its `shutdown` when done. */
export function perMinuteCounter() {
  const store = new MemoryStore();
  store.init({ windowMs: MINUTE_MS } as Options);
  return store;
}

/**
 * Per user, or without a session per network address, so that bad tokens never use up the calls
 * of signed-in colleagues. Counted in each process.
 */
export const callerLimit = () =>
  limiter(SLOW_DOWN, {
    windowMs: MINUTE_MS,
    limit: (req) => (sessionOf(req) ? LIMITS.userCallsPerMinute : LIMITS.badTokensPerMinute),
    keyGenerator: (req) => sessionOf(req)?.user.id ?? ipKeyGenerator(req.ip ?? ''),
  });

/** Per network address, counted in each process. */
export const anonymousLimit = () =>
  limiter(SLOW_DOWN, {
    windowMs: MINUTE_MS,
    limit: LIMITS.anonymousCallsPerMinute,
    skip: (req) => req.path === '/health',
  });

/** Per network address, counted in the database so that all processes share it. */
export const signInLimit = (ctx: Context) =>
  limiter('Too many sign-ins from this network. Try again in 15 minutes.', {
    windowMs: 15 * MINUTE_MS,
    limit: LIMITS.signInCallsPerQuarterHour,
    store: sharedRateStore(ctx),
  });
