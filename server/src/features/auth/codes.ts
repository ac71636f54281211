import { randomInt } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { CODE_DIGITS, type SentCode } from '@hjs/domain/schemas/sign-in';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { acquireLock } from '../../db/locks';
import { ApiError } from '../../http/api-error';
import { describeError } from '../../log';
import { keyedHash } from '../../tokens';
import { liveCodes, nextCode } from './code-rules';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

/** An address's codes, latest first, locked against parallel requests until the transaction ends. */
async function lockCodes(trx: Db, emailHash: string) {
  await acquireLock(trx, `sign-in:${emailHash}`);
  return trx('signInCodes').where({ emailHash }).orderBy('serial', 'desc');
}

async function drawCode(ctx: Context, email: string, digits: number) {
  const code = Array.from({ length: digits }, () => randomInt(10)).join('');
  return { code, codeHash: await keyedHash(ctx, 'code', email, code) };
}

const codeMail = (to: string, code: string) => ({
  to,
  subject: 'Your Healthcare Job Search sign-in code',
  text: [
    `Your sign-in code is ${code}`,
    code.length === CODE_DIGITS.long &&
      'It is longer than usual, to keep your account safe after many tries with your address. ' +
        `Paste it, or type it in threes: ${code.replace(/\d{3}\B/g, '$& ')}`,
    `It works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this email.`,
  ]
    .filter(Boolean)
    .join('\n\n'),
});

export async function sendCode(ctx: Context, email: string): Promise<SentCode> {
  const now = ctx.clock.now();
  const emailHash = await keyedHash(ctx, 'email', email);
  // Both are drawn ahead, because hashing cannot be done inside the transaction.
  const short = await drawCode(ctx, email, CODE_DIGITS.short);
  const long = await drawCode(ctx, email, CODE_DIGITS.long);
  const expiresInMinutes = LIMITS.codeMinutes;

  const drawn = await ctx.db.transaction(async (trx) => {
    const codes = await lockCodes(trx, emailHash);
    const { isLong, renew } = nextCode(codes, now);
    if (renew) {
      await trx('signInCodes').where({ id: renew.id }).update({ renewedAt: now });
      return null;
    }
    const { code, codeHash } = isLong ? long : short;
    const serial = (codes[0]?.serial ?? 0) + 1;
    await trx('signInCodes').insert({ emailHash, codeHash, serial, isLong, createdAt: now });
    return { code, serial };
  });
  if (!drawn) return { expiresInMinutes, digits: CODE_DIGITS.long, emailed: false };

  // Sent directly, not queued: the user is waiting, and the queue would store the code as text.
  const { code, serial } = drawn;
  try {
    await ctx.mailer.send(codeMail(email, code));
  } catch (error) {
    ctx.log.error('A sign-in code was not sent', describeError(error));
    await ctx.db('signInCodes').where({ emailHash, serial, wrongGuesses: 0 }).delete();
    throw new ApiError(503, 'mail_failed', 'We could not send the email. Try again in a minute.');
  }
  return { expiresInMinutes, digits: code.length, emailed: true };
}

export async function signInWithCode(ctx: Context, email: string, typed: string) {
  const now = ctx.clock.now();
  const emailHash = await keyedHash(ctx, 'email', email);
  const typedHash = await keyedHash(ctx, 'code', email, typed.replace(/[\s-]/g, ''));

  const signedIn = await ctx.db.transaction(async (trx) => {
    const live = liveCodes(await lockCodes(trx, emailHash), now);
    const open = live.filter(({ wrongGuesses }) => wrongGuesses < LIMITS.triesPerCode);
    const [latest] = open;
    if (!latest) {
      const cause = live.length > 0 ? 'Too many wrong tries.' : 'That code has expired.';
      throw new ApiError(401, 'code_expired', `${cause} Ask for a new code.`);
    }
    const latestRow = trx('signInCodes').where({ id: latest.id });
    if (!open.some(({ codeHash }) => codeHash === typedHash)) {
      // Only a short code runs out of tries. The refusal is returned, so that the count commits.
      if (!latest.isLong) {
        await latestRow.update({ wrongGuesses: latest.wrongGuesses + 1, lastWrongAt: now });
      }
      return null;
    }
    // Whichever code was typed, marking the latest ends them all.
    await latestRow.update({ usedAt: now });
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
