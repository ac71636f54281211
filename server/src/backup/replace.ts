import type { Db } from '../db/database';
import { readArchive } from './archive';
import { parseJson, type TextRow } from './format';

/** An installation is known by its hash key, which is made with it and survives a restore. */
async function holdsOtherAccounts(path: string, hashKey: unknown) {
  // Tables come in the order of their names, so the secrets are read before the users.
  for await (const { name, content } of readArchive(path)) {
    if (name.startsWith('tables/users/')) return true;
    if (!name.startsWith('tables/secrets/')) continue;
    if ((parseJson(content) as TextRow[]).flat().some((value) => value === hashKey)) break;
  }
  return false;
}

/** Settings that name the wrong installation must not cost the right one its backup. */
export async function requireReplaceable(db: Db, path: string) {
  const secret = await db('secrets').where({ name: 'hash_key' }).first();
  // What is missing, damaged or no backup has nothing to lose.
  if (!(await holdsOtherAccounts(path, secret?.value).catch(() => false))) return;
  throw new Error(
    `${path} is the backup of another installation. ` +
      'Check DATA_DIR and DATABASE_URL, or name another file.',
  );
}
