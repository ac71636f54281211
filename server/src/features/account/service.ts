import type { Me } from '@hjs/domain/api/account';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import type { UserRow } from '../../db/tables/accounts';
import { findProfile } from '../profile/service';
import { presentUser } from './presenter';

export const readAccount = async ({ db }: Context, user: UserRow): Promise<Me> => ({
  user: presentUser(user),
  profile: await findProfile(db, user.id),
});

export async function updateAccount(
  ctx: Context,
  user: UserRow,
  changes: Partial<Pick<UserRow, 'timeZone' | 'phone'>>,
) {
  if (!hasChanges(changes)) return readAccount(ctx, user);
  const [saved = user] = await ctx.db('users').where({ id: user.id }).update(changes, '*');
  return readAccount(ctx, saved);
}
