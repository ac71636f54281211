import type { Db } from '../../db/database';
import { found } from '../../http/api-error';

export const searchesOf = (db: Db, userId: string) => db('savedSearches').where({ userId });

export const requireSavedSearch = async (db: Db, userId: string, id: string) =>
  found(await searchesOf(db, userId).where({ id }).first(), 'saved search');
