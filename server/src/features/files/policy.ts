import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { found, notFound } from '../../http/api-error';
import { findActiveUser } from '../auth/users';
import { FILE_GRANTS } from './grants';

/** A file that the user may attach. The row lock keeps the clean-up off it until `trx` ends. */
export const requireOwnFile = async (trx: Db, ownerId: string, id: string) =>
  found(await trx('files').where({ id, ownerId }).forShare().first(), 'file');

export async function requireReadableFile(db: Db, viewer: UserRow, id: string) {
  const file = found(await db('files').where({ id }).first(), 'file');
  if (file.ownerId === viewer.id) return file;
  found(await findActiveUser(db, file.ownerId), 'file');
  for (const grants of FILE_GRANTS) if (await grants(db, viewer, file)) return file;
  throw notFound('file');
}
