import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import type { SignedIn } from '@hjs/domain/schemas/sign-in';
import { defineTopic } from '../../adapters/events';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { USER_COLUMNS, type UserRow } from '../../db/tables/accounts';
import { presentUser } from '../account/presenter';
import { removeDevices } from '../notifications/devices';
import { hashToken, randomToken } from './tokens';

export interface Session {
  sessionId: string;
  user: UserRow;
}

/** Without `sessionId`, all of the user's sessions. */
interface SessionsOf {
  userId: string;
  sessionId?: string;
}

export const sessionsEnded = defineTopic<SessionsOf>('sessions_ended');

/** Use is recorded at most this often, so that reads stay reads. */
const USE_PRECISION_MS = HOUR_MS;

/** Sessions last used at or before this moment have ended. */
export const idleCutOff = (now: Date) => new Date(now.getTime() - LIMITS.sessionIdleDays * DAY_MS);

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

const findSession = prepared<
  { tokenHash: string; idleCutOff: Date },
  UserRow & { sessionId: string; lastUsedAt: Date }
>(
  'session',
  `select ${USER_COLUMNS}, sessions.id as session_id, last_used_at
   from sessions join users on users.id = user_id
   where token_hash = :tokenHash and last_used_at > :idleCutOff and deleted_at is null`,
);

export async function resumeSession(ctx: Context, token: string): Promise<Session | null> {
  const now = ctx.clock.now();
  const [row] = await findSession(ctx.db, {
    tokenHash: hashToken(token),
    idleCutOff: idleCutOff(now),
  });
  if (!row) return null;
  const { sessionId, lastUsedAt, ...user } = row;
  if (now.getTime() - lastUsedAt.getTime() > USE_PRECISION_MS && !ctx.disk.isLow()) {
    await ctx.db('sessions').where({ id: sessionId }).update({ lastUsedAt: now });
  }
  return { sessionId, user };
}

export async function endSessions(ctx: Context, db: Db, { userId, sessionId }: SessionsOf) {
  await removeDevices(db, { userId, ...(sessionId !== undefined && { sessionId }) });
  await db('sessions')
    .where({ userId, ...(sessionId !== undefined && { id: sessionId }) })
    .delete();
  await ctx.events.publish(db, sessionsEnded, { userId, sessionId });
}
