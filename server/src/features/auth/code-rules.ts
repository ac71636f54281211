import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import type { SignInCodeRow } from '../../db/tables/accounts';

// No rule here ever refuses an address, since a stranger could then keep its owner out. Abuse
// makes its codes long instead. docs/accounts.md has the arithmetic. Codes come latest first.

const CODE_LIFE_MS = LIMITS.codeMinutes * MINUTE_MS;
const GUESS_MEMORY_MS = LIMITS.wrongGuessDays * DAY_MS;

/** After this long a code counts toward no limit. */
export const CODE_RETENTION_MS = CODE_LIFE_MS + GUESS_MEMORY_MS;

const isWithin = (span: number, moment: Date | null, now: Date) =>
  moment !== null && now.getTime() - moment.getTime() < span;

/** A sign-in ends the codes that were sent before its own. */
function sinceLastUse(codes: SignInCodeRow[]) {
  const used = codes.findIndex(({ usedAt }) => usedAt !== null);
  return used < 0 ? codes : codes.slice(0, used);
}

/** A short code is replaced by any later one. A long one stays, so no request can take it away. */
export const liveCodes = (codes: SignInCodeRow[], now: Date) =>
  sinceLastUse(codes).filter(
    (code, place) =>
      (code.isLong || place === 0) && isWithin(CODE_LIFE_MS, code.renewedAt ?? code.createdAt, now),
  );

/** What a request for a code leads to: an email with a new one, or more time for the last one sent. */
export function nextCode(
  codes: SignInCodeRow[],
  now: Date,
): { isLong: boolean; renew?: SignInCodeRow } {
  const unusedToday = codes.filter(
    ({ usedAt, createdAt }) => usedAt === null && isWithin(DAY_MS, createdAt, now),
  ).length;
  const wrongGuesses = codes
    .filter(({ lastWrongAt }) => isWithin(GUESS_MEMORY_MS, lastWrongAt, now))
    .reduce((sum, code) => sum + code.wrongGuesses, 0);
  const isLong =
    wrongGuesses >= LIMITS.wrongGuessesForLongCodes || unusedToday >= LIMITS.shortCodesPerDay;

  const [latest] = sinceLastUse(codes);
  const isFlooded = unusedToday >= LIMITS.codeEmailsPerDay;
  return isFlooded && latest?.isLong && isWithin(HOUR_MS, latest.createdAt, now)
    ? { isLong, renew: latest }
    : { isLong };
}
