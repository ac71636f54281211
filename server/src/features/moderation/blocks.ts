import type { Block } from '@hjs/domain/api/moderation';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { Pair } from '../../db/tables/moderation';
import { found } from '../../http/api-error';
import { announceChange, cutOff } from './effects';

export async function listBlocks(db: Db, candidateId: string): Promise<Block[]> {
  const rows = await db('blocks')
    .join('users', 'users.id', 'recruiterId')
    .where({ candidateId, deletedAt: null })
    .orderByRaw('blocks.created_at desc, recruiter_id')
    .select<Pick<UserRow, 'id' | 'name' | 'organization' | 'createdAt'>[]>(
      'id',
      'name',
      'organization',
      'blocks.createdAt',
    );
  return rows.map(({ id, name, organization, createdAt }) => ({
    recruiterId: id,
    name,
    organization,
    blockedAt: createdAt.toISOString(),
  }));
}

export const blockRecruiter = (ctx: Context, pair: Pair) =>
  ctx.db.transaction(async (trx) => {
    const recruiter = trx('users').where({ id: pair.recruiterId, role: 'recruiter' });
    found(await recruiter.whereNull('deletedAt').first('id'), 'recruiter');
    await trx('blocks')
      .insert({ ...pair, createdAt: ctx.clock.now() })
      .onConflict()
      .ignore();
    await cutOff(ctx, trx, pair);
    await announceChange(ctx, trx, pair);
  });

export const unblockRecruiter = (ctx: Context, pair: Pair) =>
  ctx.db.transaction(async (trx) => {
    if ((await trx('blocks').where(pair).delete()) > 0) await announceChange(ctx, trx, pair);
  });
