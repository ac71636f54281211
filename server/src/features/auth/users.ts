import type { User } from '@hjs/domain/schemas/user';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { found } from '../../http/api-error';

/** Neither deleted nor suspended. */
export const findActiveUser = (db: Db, id: string) =>
  db('users').where({ id, deletedAt: null, suspendedAt: null }).first();

export const findUserByEmail = (db: Db, email: string) =>
  db('users').where({ email, deletedAt: null }).first();

/** The account with this address, made from `fields` if there is none. */
export async function findOrCreateUser(
  ctx: Context,
  db: Db,
  fields: Pick<UserRow, 'email' | 'role'> & Partial<UserRow>,
) {
  await db('users')
    .insert({ ...fields, createdAt: ctx.clock.now() })
    .onConflict()
    .ignore();
  return found(await findUserByEmail(db, fields.email), 'account');
}

/** For the account's owner alone: it holds the email and the phone. */
export const presentUser = (row: UserRow): User => ({
  id: row.id,
  role: row.role,
  email: row.email,
  phone: row.phone,
  name: row.name,
  organization: row.organization,
  timeZone: row.timeZone,
  createdAt: row.createdAt.toISOString(),
});
