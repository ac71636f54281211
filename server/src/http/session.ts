import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { USER_COLUMNS, type UserRow } from '../db/tables/accounts';
import { hashToken } from '../tokens';

export interface Session {
  sessionId: string;
  user: UserRow;
}

/** Use is recorded at most this often, so that reads stay reads. */
const USE_PRECISION_MS = HOUR_MS;

/** Sessions last used at or before this moment have ended. */
export const idleCutOff = (now: Date) => new Date(now.getTime() - LIMITS.sessionIdleDays * DAY_MS);

const findSession = prepared<
  { tokenHash: string; idleCutOff: Date },
  UserRow & { sessionId: string; lastUsedAt: Date }
>(
  'session',
  `select ${USER_COLUMNS}, sessions.id as session_id, last_used_at
   from sessions join users on users.id = user_id
   where token_hash = :tokenHash and last_used_at > :idleCutOff
     and deleted_at is null and suspended_at is null`,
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
