import { randomUUID } from 'node:crypto';
import { formatNumber } from '@hjs/domain/format/words';
import { LIMITS } from '@hjs/domain/limits';
import { coursesByTerm, totalHours } from '@hjs/domain/rules/terms';
import {
  courseInputOn,
  type Course,
  type CourseChanges,
  type CourseInput,
} from '@hjs/domain/schemas/credential';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { CourseRow, CredentialRow } from '../../db/tables/credentials';
import { found, limitReached, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';
import { requireOwnFile } from '../files/policy';
import { changeWallet, credentialsOf, requireOwnCredentials, type Owner } from './policy';

/** A candidate's own courses, newest first. */
export const coursesOf = (db: Db, userId: string) =>
  db('courses').where({ userId }).orderBy('completedOn', 'desc').orderBy(['title', 'id']);

const requireCourse = async (db: Db, userId: string, id: string) =>
  found(await coursesOf(db, userId).where({ id }).first(), 'course');

export const hoursLogged = (credential: CredentialRow, courses: CourseRow[]) =>
  totalHours(coursesByTerm(credential, courses).present);

/** The sums are stored, so that a batch of reminders reads no courses. */
async function recountHours(trx: Db, userId: string, credentialIds: string[]) {
  const courses = await coursesOf(trx, userId);
  for (const credential of await credentialsOf(trx, userId).whereIn('id', credentialIds)) {
    const ceHoursLogged = hoursLogged(credential, courses);
    await trx('credentials').where({ id: credential.id }).update({ ceHoursLogged });
  }
}

async function saveCourse(trx: Db, row: CourseRow, old?: CourseRow) {
  await requireOwnCredentials(trx, row.userId, row.credentialIds);
  if (row.fileId) await requireOwnFile(trx, row.userId, row.fileId);
  await trx('courses').insert(row).onConflict('id').merge();
  await recountHours(trx, row.userId, [...row.credentialIds, ...(old?.credentialIds ?? [])]);
  return row;
}

export const addCourse = (ctx: Context, owner: Owner, input: CourseInput) =>
  changeWallet(ctx, owner.id, async (trx) => {
    const checked = parseInput(courseInputOn(todayOf(ctx, owner)), input);
    if ((await coursesOf(trx, owner.id).pluck('id')).length >= LIMITS.coursesPerUser) {
      const most = formatNumber(LIMITS.coursesPerUser);
      throw limitReached(`You can keep ${most} courses. Delete an old one first.`);
    }
    return saveCourse(trx, { fileId: null, ...checked, id: randomUUID(), userId: owner.id });
  });

export const editCourse = (ctx: Context, owner: Owner, id: string, changes: CourseChanges) =>
  changeWallet(ctx, owner.id, async (trx) => {
    const old = await requireCourse(trx, owner.id, id);
    const checked = parseInput(courseInputOn(todayOf(ctx, owner), old), { ...old, ...changes });
    return saveCourse(trx, { ...old, ...checked }, old);
  });

export const deleteCourse = (ctx: Context, userId: string, id: string) =>
  changeWallet(ctx, userId, async (trx) => {
    const { credentialIds } = await requireCourse(trx, userId, id);
    await trx('courses').where({ id }).delete();
    await recountHours(trx, userId, credentialIds);
  });

export const presentCourse = (row: CourseRow): Course => ({
  id: row.id,
  title: row.title,
  completedOn: row.completedOn,
  hours: row.hours,
  credentialIds: row.credentialIds,
  fileId: row.fileId,
});
