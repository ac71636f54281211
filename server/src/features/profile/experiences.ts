import { LIMITS } from '@hjs/domain/limits';
import {
  experienceInputOn,
  type Experience,
  type ExperienceChanges,
  type ExperienceInput,
} from '@hjs/domain/schemas/profile';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { UserRow } from '../../db/tables/accounts';
import type { ExperienceRow } from '../../db/tables/experiences';
import { found, limitReached, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';

export const presentExperience = (row: ExperienceRow): Experience => ({
  id: row.id,
  employer: row.employer,
  title: row.title,
  unit: row.unit,
  startDate: row.startDate,
  endDate: row.endDate,
});

/** Current positions first, then the most recently ended. */
export const experiencesOf = (db: Db, userIds: string[]) =>
  db('experiences')
    .whereIn('userId', userIds)
    .orderByRaw('end_date desc nulls first, start_date desc, id');

const checked = (ctx: Context, user: UserRow, position: unknown) =>
  parseInput(experienceInputOn(todayOf(ctx, user)), position);

export const addExperience = (ctx: Context, user: UserRow, input: ExperienceInput) =>
  withLock(ctx.db, `experiences:${user.id}`, async (trx) => {
    const userId = user.id;
    const existing = await trx('experiences').where({ userId }).pluck('id');
    if (existing.length >= LIMITS.experiences) {
      throw limitReached(`You can list up to ${LIMITS.experiences} positions. Delete one first.`);
    }
    const [row] = await trx('experiences').insert({ ...checked(ctx, user, input), userId }, '*');
    return found(row, 'position');
  });

export const editExperience = (
  ctx: Context,
  user: UserRow,
  id: string,
  changes: ExperienceChanges,
) =>
  ctx.db.transaction(async (trx) => {
    const old = found(
      await trx('experiences').where({ id, userId: user.id }).forUpdate().first(),
      'position',
    );
    const edited = checked(ctx, user, { ...old, ...changes });
    const [row] = await trx('experiences').where({ id }).update(edited, '*');
    return found(row, 'position');
  });

export async function deleteExperience(db: Db, userId: string, id: string) {
  const [row] = await db('experiences').where({ id, userId }).delete('id');
  found(row, 'position');
}
