import { LIMITS } from '@hjs/domain/limits';
import type { SignedIn } from '@hjs/domain/schemas/sign-in';
import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { EndCause, UserRow } from '../../db/tables/accounts';
import { ApiError } from '../../http/api-error';
import { hashToken, randomToken } from '../../tokens';
import { presentUser } from './users';

/** Some or all of this user's sessions have ended, so their sockets must be checked. */
export const sessionsEnded = defineTopic<{ userId: string; cause?: EndCause }>('sessions_ended');

/** Past the limit, the session unused for longest ends as if it had expired. */
export async function startSession(ctx: Context, db: Db, user: UserRow): Promise<SignedIn> {
  if (user.suspendedAt) {
    const message = 'This account is suspended. Ask whoever gave you the account.';
    throw new ApiError(403, 'account_suspended', message);
  }
  const token = randomToken(256);
  const lastUsedAt = ctx.clock.now();
  const surplus = db('sessions')
    .where({ userId: user.id })
    .orderBy('lastUsedAt', 'desc')
    .offset(LIMITS.sessionsPerUser - 1);
  if ((await db('sessions').whereIn('id', surplus.select('id')).delete()) > 0) {
    await ctx.events.publish(db, sessionsEnded, { userId: user.id });
  }
  await db('sessions').insert({ userId: user.id, tokenHash: hashToken(token), lastUsedAt });
  return { token, user: presentUser(user) };
}

/** All of the user's sessions, or `only` one, or all `except` one. */
interface SessionsOf {
  userId: string;
  only?: string;
  except?: string;
}

/** Ends sessions with their sockets and push tokens. Their devices are told the `cause`, if any. */
export async function endSessions(ctx: Context, trx: Db, which: SessionsOf, cause?: EndCause) {
  const { userId, only, except } = which;
  // A device whose session has expired has none, and is among the others.
  const chosen = (column: string) => {
    if (only) return trx.raw('?? = ?', [column, only]);
    return except ? trx.raw('?? is distinct from ?', [column, except]) : trx.raw('true');
  };
  await trx('devices').where({ userId }).where(chosen('sessionId')).delete();
  const ended = await trx('sessions')
    .where({ userId })
    .where(chosen('id'))
    .delete(['tokenHash', 'lastUsedAt']);
  if (cause && ended.length > 0) {
    await trx('orphanedSessions').insert(ended.map((session) => ({ ...session, cause })));
  }
  await ctx.events.publish(trx, sessionsEnded, { userId, cause });
}
