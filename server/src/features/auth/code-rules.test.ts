import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { CODE_DIGITS } from '@hjs/domain/schemas/sign-in';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { liveCodes, nextCode } from './code-rules';

const SHORT_GUESSES_A_PERIOD = LIMITS.wrongGuessesForLongCodes - 1 + LIMITS.triesPerCode;
const EMAILS_A_DAY = LIMITS.codeEmailsPerDay + 24;

test('a year of guessing opens an account less than once in 1,000', () => {
  const shortGuesses = Math.ceil(366 / LIMITS.wrongGuessDays) * SHORT_GUESSES_A_PERIOD;
  // Long codes have no limit of tries, so this takes more guesses than a server could answer.
  const longGuesses = 10_000 * 366 * 24 * 3600;
  const chance =
    shortGuesses / 10 ** CODE_DIGITS.short + (longGuesses * EMAILS_A_DAY) / 10 ** CODE_DIGITS.long;
  expect(shortGuesses).toBe(742);
  expect(chance).toBeLessThan(1 / 1000);
});

const mostWithin = (span, moments) =>
  Math.max(0, ...moments.map((end) => moments.filter((at) => at <= end && end - at < span).length));

const step = fc.record({
  wait: fc.constantFrom(0, 0, 0, MINUTE_MS, 9 * MINUTE_MS, HOUR_MS, DAY_MS, 6 * DAY_MS),
  requests: fc.constantFrom(0, 1, 1, 1, 30),
  guesses: fc.nat(LIMITS.triesPerCode),
});

test('no order of requests and guesses beats those bounds, or leaves the owner without a code', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      const [codes, shortGuesses] = [[], []];
      let now = new Date(0);
      const usable = () =>
        liveCodes(codes, now).filter(({ wrongGuesses }) => wrongGuesses < LIMITS.triesPerCode);
      for (const { wait, requests, guesses } of steps) {
        now = new Date(now.getTime() + wait);
        for (let count = 0; count < requests; count++) {
          const { isLong, renew } = nextCode(codes, now);
          const fresh = { isLong, createdAt: now, usedAt: null, lastWrongAt: null };
          if (renew) renew.renewedAt = now;
          else codes.unshift({ ...fresh, wrongGuesses: 0 });
          expect(usable()[0]).toBe(codes[0]);
        }
        for (let count = 0; count < guesses; count++) {
          const [code, ...others] = usable().filter(({ isLong }) => !isLong);
          if (!code) break;
          expect(others).toHaveLength(0);
          Object.assign(code, { wrongGuesses: code.wrongGuesses + 1, lastWrongAt: now });
          shortGuesses.push(now);
        }
      }
      const emails = codes.map(({ createdAt }) => createdAt);
      expect(mostWithin(LIMITS.wrongGuessDays * DAY_MS, shortGuesses)).toBeLessThanOrEqual(
        SHORT_GUESSES_A_PERIOD,
      );
      expect(mostWithin(DAY_MS, emails)).toBeLessThanOrEqual(EMAILS_A_DAY);
    }),
  );
});
