import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { UserRow } from '../../db/tables/accounts';
import { found, notFound } from '../../http/api-error';

export type Owner = Pick<UserRow, 'id' | 'timeZone'>;

/** One change to a wallet at a time, so its caps, its dates and its sums of hours always hold. */
export const changeWallet = <Result>(
  ctx: Context,
  userId: string,
  change: (trx: Db) => Promise<Result>,
) => withLock(ctx.db, `credentials:${userId}`, change);

/** A candidate's own credentials, soonest expiry first. */
export const credentialsOf = (db: Db, userId: string) =>
  db('credentials').where({ userId }).orderBy(['expiresOn', 'name', 'id']);

export const requireCredential = async (db: Db, userId: string, id: string) =>
  found(await credentialsOf(db, userId).where({ id }).first(), 'credential');

/** Refuses a choice that names another's credential, or one that is gone. */
export async function requireOwnCredentials(db: Db, userId: string, ids: readonly string[]) {
  const rows = await credentialsOf(db, userId).whereIn('id', ids);
  if (rows.length < new Set(ids).size) throw notFound('credential');
  return rows;
}
