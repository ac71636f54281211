import { LIMITS } from '@hjs/domain/limits';
import {
  experienceInput,
  type Experience,
  type ExperienceChanges,
  type ExperienceInput,
} from '@hjs/domain/schemas/experience';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { ExperienceRow } from '../../db/tables/experiences';
import { found, limitReached, parseInput } from '../../http/api-error';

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

export const addExperience = (db: Db, userId: string, input: ExperienceInput) =>
  withLock(db, `experiences:${userId}`, async (trx) => {
    const existing = await trx('experiences').where({ userId }).pluck('id');
    if (existing.length >= LIMITS.experiences) {
      throw limitReached(`You can list up to ${LIMITS.experiences} positions. Delete one first.`);
    }
    const [row] = await trx('experiences').insert({ ...input, userId }, '*');
    return found(row, 'position');
  });

export const editExperience = (db: Db, userId: string, id: string, changes: ExperienceChanges) =>
  db.transaction(async (trx) => {
    const old = found(
      await trx('experiences').where({ id, userId }).forUpdate().first(),
      'position',
    );
    const edited = parseInput(experienceInput, { ...old, ...changes });
    const [row] = await trx('experiences').where({ id }).update(edited, '*');
    return found(row, 'position');
  });

export async function deleteExperience(db: Db, userId: string, id: string) {
  const [row] = await db('experiences').where({ id, userId }).delete('id');
  found(row, 'position');
}
