import type { Db } from '../../db/database';

export const findActiveUser = (db: Db, id: string) =>
  db('users').where({ id, deletedAt: null }).first();
