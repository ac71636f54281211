import { accountApi, type Me } from '@hjs/domain/api/account';
import type { Context } from '../../context';
import { hasChanges } from '../../db/changes';
import type { UserRow } from '../../db/tables/accounts';
import { idempotencyKeyCleanUp } from '../../http/idempotency';
import { route } from '../../http/route';
import { pausedShares, resumeSharing } from '../auth/paused-shares';
import { presentUser } from '../auth/users';
import type { Feature } from '../feature';
import { findProfile } from '../profile/service';
import { deleteAccount } from './deletion';
import { accountPurge } from './purge';

async function readAccount({ db }: Context, user: UserRow): Promise<Me> {
  const paused = [...(await pausedShares(db, [user.id]))];
  return {
    user: presentUser(user),
    profile: await findProfile(db, user.id),
    ...(paused.length > 0 && { pausedShares: paused }),
  };
}

async function updateAccount(
  ctx: Context,
  user: UserRow,
  changes: Partial<Pick<UserRow, 'timeZone' | 'phone'>>,
) {
  if (!hasChanges(changes)) return readAccount(ctx, user);
  const [saved = user] = await ctx.db('users').where({ id: user.id }).update(changes, '*');
  return readAccount(ctx, saved);
}

export const account: Feature = {
  routes: [
    route(accountApi.me, ({ ctx, user }) => readAccount(ctx, user)),
    route(accountApi.update, ({ ctx, user, body }) => updateAccount(ctx, user, body)),
    route(accountApi.resumeSharing, ({ ctx, user }) => resumeSharing(ctx.db, user.id)),
    route(accountApi.remove, ({ ctx, user }) => deleteAccount(ctx, user)),
  ],
  dueWork: [accountPurge, idempotencyKeyCleanUp],
};
