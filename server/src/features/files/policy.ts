import type { Db } from '../../db/database';
import { found } from '../../http/api-error';

/** A file that the user may attach. The row lock keeps the clean-up off it until `trx` ends. */
export const requireOwnFile = async (trx: Db, ownerId: string, id: string) =>
  found(await trx('files').where({ id, ownerId }).forShare().first(), 'file');
