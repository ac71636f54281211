import type { IdentityProof } from '@hjs/domain/schemas/sign-in';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { invalidToken, readIdentity, TOKEN_LIFE_MS } from './identity-token';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

async function useUpNonce(ctx: Context, trx: Db, nonceHash: string) {
  const expiresAt = new Date(ctx.clock.now().getTime() + TOKEN_LIFE_MS);
  const added = await trx('usedNonces')
    .insert({ nonceHash, expiresAt }, 'nonceHash')
    .onConflict()
    .ignore();
  if (added.length === 0) throw invalidToken();
}

/** A known identity keeps its account when its email changes. A new one joins by its email. */
export async function signInWithIdentity(ctx: Context, proof: IdentityProof) {
  const { issuer, subject, email, nonceHash } = await readIdentity(ctx, proof);
  return ctx.db.transaction(async (trx) => {
    await useUpNonce(ctx, trx, nonceHash);
    const known = await trx('identities')
      .join('users', 'users.id', 'userId')
      .where({ issuer, subject, deletedAt: null })
      .first<UserRow | undefined>('users.*');
    if (known) return startSession(ctx, trx, known);

    const user = await findOrCreateUser(ctx, trx, { email, role: 'candidate' });
    await trx('identities')
      .insert({ issuer, subject, userId: user.id })
      .onConflict(['issuer', 'subject'])
      .merge();
    return startSession(ctx, trx, user);
  });
}
