import { LIMITS } from '@hjs/domain/limits';
import type { SignedIn } from '@hjs/domain/schemas/sign-in';
import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { hashToken, randomToken } from '../../tokens';
import { presentUser } from './users';

/** Without `sessionId`, all of the user's sessions. */
interface SessionsOf {
  userId: string;
  sessionId?: string;
}

export const sessionsEnded = defineTopic<SessionsOf>('sessions_ended');

/** Past the limit, the session unused for longest ends as if it had expired. */
export async function startSession(ctx: Context, db: Db, user: UserRow): Promise<SignedIn> {
  const token = randomToken(256);
  const lastUsedAt = ctx.clock.now();
  const surplus = db('sessions')
    .where({ userId: user.id })
    .orderBy('lastUsedAt', 'desc')
    .offset(LIMITS.sessionsPerUser - 1);
  await db('sessions').whereIn('id', surplus.select('id')).delete();
  await db('sessions').insert({ userId: user.id, tokenHash: hashToken(token), lastUsedAt });
  return { token, user: presentUser(user) };
}

export async function endSessions(ctx: Context, db: Db, { userId, sessionId }: SessionsOf) {
  await db('devices')
    .where({ userId, ...(sessionId !== undefined && { sessionId }) })
    .delete();
  await db('sessions')
    .where({ userId, ...(sessionId !== undefined && { id: sessionId }) })
    .delete();
  await ctx.events.publish(db, sessionsEnded, { userId, sessionId });
}
