import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { FileRow } from '../../db/tables/files';
import { found, notFound } from '../../http/api-error';
import { findActiveUser } from '../auth/users';

/** Whether a file's owner has, at this moment, shared it with the viewer. */
export type FileGrant = (db: Db, viewer: UserRow, file: FileRow) => Promise<boolean>;

/** A file that the user may attach. The row lock keeps the clean-up off it until `trx` ends. */
export const requireOwnFile = async (trx: Db, ownerId: string, id: string) =>
  found(await trx('files').where({ id, ownerId }).forShare().first(), 'file');

export async function requireReadableFile(
  db: Db,
  viewer: UserRow,
  id: string,
  isGranted: FileGrant,
) {
  const file = found(await db('files').where({ id }).first(), 'file');
  if (file.ownerId === viewer.id) return file;
  found(await findActiveUser(db, file.ownerId), 'file');
  if (await isGranted(db, viewer, file)) return file;
  throw notFound('file');
}
