// In place of the limits, for tests that call faster than any user: a 429 would hide the answer.
import { vi } from 'vitest';

const real = await vi.importActual<typeof import('@hjs/domain/limits')>('@hjs/domain/limits');

export const LIMITS = {
  ...real.LIMITS,
  userCallsPerMinute: 1e9,
  badTokensPerMinute: 1e9,
  reportsPerDay: 1e9,
  anonymousCallsPerMinute: 1e9,
  signInCallsPerQuarterHour: 1e9,
};
