import { FIRST_PREFERENCES, rememberChoices } from '@hjs/domain/rules/apply-choices';
import type { ApplyInput } from '@hjs/domain/schemas/application';
import type { Db } from '../../db/database';
import { credentialsOf } from '../credentials/policy';

export const readPreferences = async (db: Db, userId: string) =>
  (await db('applyPreferences')
    .where({ userId })
    .first('includeExperience', 'includeResume', 'declinedCredentialIds')) ?? FIRST_PREFERENCES;

export async function savePreferences(trx: Db, userId: string, sent: ApplyInput, today: string) {
  const last = await readPreferences(trx, userId);
  const preferences = rememberChoices(last, sent, await credentialsOf(trx, userId), today);
  await trx('applyPreferences')
    .insert({ userId, ...preferences })
    .onConflict('userId')
    .merge();
}
