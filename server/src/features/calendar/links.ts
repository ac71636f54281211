import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { found } from '../../http/api-error';
import { isLinkToken, randomToken } from '../../tokens';
import { pausedShares } from '../auth/paused-shares';
import { findActiveUser } from '../auth/users';

export async function findLink({ db, settings }: Context, userId: string) {
  const link = await db('calendarLinks').where({ userId }).first();
  return link ? { id: link.id, url: `${settings.publicUrl}/calendar/${link.token}.ics` } : null;
}

/** A candidate has one link, so asking again, or from another phone, ends no subscription. */
export async function ensureLink(ctx: Context, userId: string) {
  const link = { userId, token: randomToken(128) };
  await ctx.db('calendarLinks').insert(link).onConflict('userId').ignore();
  return found(await findLink(ctx, userId), 'link');
}

export async function revokeLink(db: Db, userId: string) {
  await db('calendarLinks').where({ userId }).delete();
}

/** Whose calendar a token opens at this moment, if anyone's. */
export async function findLinkOwner(db: Db, token: string) {
  const link = isLinkToken(token) ? await db('calendarLinks').where({ token }).first() : undefined;
  if (!link || (await pausedShares(db, [link.userId])).has(link.id)) return undefined;
  return findActiveUser(db, link.userId);
}
