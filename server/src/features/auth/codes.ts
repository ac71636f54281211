import { randomInt } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { HOUR_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { acquireLock } from '../../db/locks';
import type { SignInCodeRow } from '../../db/tables/accounts';
import { ApiError, tooManyRequests } from '../../http/api-error';
import { describeError } from '../../log';
import { keyedHash } from '../../tokens';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

const CODE_LIFE_MS = LIMITS.codeMinutes * MINUTE_MS;

/** After this long a code counts toward no limit. */
export const CODE_RETENTION_MS = CODE_LIFE_MS + HOUR_MS;

const isWithin = (span: number, moment: Date | null, now: Date) =>
  moment !== null && now.getTime() - moment.getTime() < span;

/** An address's codes, latest first, held against parallel requests until the transaction ends. */
async function holdCodes(trx: Db, emailHash: string) {
  await acquireLock(trx, `sign-in:${emailHash}`);
  return trx('signInCodes').where({ emailHash }).orderBy('serial', 'desc');
}

function refuseAfterTooManyGuesses(codes: SignInCodeRow[], now: Date) {
  const guesses = codes
    .filter((code) => isWithin(HOUR_MS, code.lastWrongAt, now))
    .reduce((sum, code) => sum + code.wrongGuesses, 0);
  if (guesses >= LIMITS.wrongGuessesPerHour) {
    throw tooManyRequests('Too many wrong codes for this address. Try again in an hour.');
  }
}

export async function sendCode(ctx: Context, email: string) {
  const now = ctx.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailHash = await keyedHash(ctx, 'email', email);
  const codeHash = await keyedHash(ctx, 'code', email, code);

  const serial = await ctx.db.transaction(async (trx) => {
    const codes = await holdCodes(trx, emailHash);
    const lastHour = codes.filter(({ createdAt }) => isWithin(HOUR_MS, createdAt, now));
    if (lastHour.length >= LIMITS.codesPerHour) {
      throw tooManyRequests('Too many codes were sent to this address. Try again in an hour.');
    }
    const next = (codes[0]?.serial ?? 0) + 1;
    await trx('signInCodes').insert({ emailHash, codeHash, serial: next, createdAt: now });
    return next;
  });

  // Sent directly, not queued: the user is waiting, and the queue would store the code as text.
  try {
    await ctx.mailer.send({
      to: email,
      subject: 'Your Healthcare Job Search sign-in code',
      text:
        `Your sign-in code is ${code}\n\n` +
        `It works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this email.`,
    });
  } catch (error) {
    ctx.log.error('A sign-in code was not sent', describeError(error));
    await ctx.db('signInCodes').where({ emailHash, serial, wrongGuesses: 0 }).delete();
    throw new ApiError(503, 'mail_failed', 'We could not send the email. Try again in a minute.');
  }
}

export async function signInWithCode(ctx: Context, email: string, typed: string) {
  const now = ctx.clock.now();
  const emailHash = await keyedHash(ctx, 'email', email);
  const typedHash = await keyedHash(ctx, 'code', email, typed.replace(/[\s-]/g, ''));

  const signedIn = await ctx.db.transaction(async (trx) => {
    const codes = await holdCodes(trx, emailHash);
    refuseAfterTooManyGuesses(codes, now);
    const [code] = codes;
    if (code?.usedAt !== null || !isWithin(CODE_LIFE_MS, code.createdAt, now)) {
      throw new ApiError(401, 'code_expired', 'That code has expired. Ask for a new one.');
    }
    if (code.wrongGuesses >= LIMITS.triesPerCode) {
      throw new ApiError(401, 'code_expired', 'Too many wrong tries. Ask for a new code.');
    }
    const stored = trx('signInCodes').where({ id: code.id });
    if (code.codeHash !== typedHash) {
      // Returned, not thrown, so that the count is committed.
      await stored.update({ wrongGuesses: code.wrongGuesses + 1, lastWrongAt: now });
      return null;
    }
    await stored.update({ usedAt: now });
    return startSession(ctx, trx, await findOrCreateUser(ctx, trx, { email, role: 'candidate' }));
  });
  if (!signedIn) {
    throw new ApiError(
      401,
      'wrong_code',
      'That code is not right. Use the one in the latest email.',
    );
  }
  return signedIn;
}
