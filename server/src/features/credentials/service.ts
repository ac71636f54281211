import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import { endTerm, looksLikeRenewal } from '@hjs/domain/rules/terms';
import {
  credentialInputOn,
  renewalInputOn,
  type Credential,
  type CredentialChanges,
  type CredentialInput,
} from '@hjs/domain/schemas/credential';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { CredentialRow } from '../../db/tables/credentials';
import { limitReached, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';
import { requireOwnFile } from '../files/policy';
import { coursesOf, hoursLogged } from './courses';
import { changeWallet, credentialsOf, requireCredential, type Owner } from './policy';

const NOT_STATED = {
  ...{ number: '', issuer: '', state: null, issuedOn: null, fileId: null },
  ...{ ceHoursRequired: null, ceHoursLogged: 0, renewalUrl: null, notes: '', earlierTerms: [] },
};

/** The driver would send a list as an SQL array. */
const stored = (db: Db, row: CredentialRow) => ({
  ...row,
  earlierTerms: db.raw('?::jsonb', [JSON.stringify(row.earlierTerms)]),
});

export const addCredential = (ctx: Context, owner: Owner, input: CredentialInput) =>
  changeWallet(ctx, owner.id, async (trx) => {
    const today = todayOf(ctx, owner);
    const row: CredentialRow = {
      ...NOT_STATED,
      ...parseInput(credentialInputOn(today), input),
      id: randomUUID(),
      userId: owner.id,
      expirySavedOn: today,
    };
    const held = await credentialsOf(trx, owner.id).pluck('id');
    if (held.length >= LIMITS.credentialsPerUser) {
      throw limitReached(
        `You can keep ${LIMITS.credentialsPerUser} credentials. Delete one first.`,
      );
    }
    if (input.fileId) await requireOwnFile(trx, owner.id, input.fileId);
    await trx('credentials').insert(stored(trx, row));
    return row;
  });

/** A renewal that arrives twice ends one term, since its date is no longer new. */
const renews = (old: CredentialRow, { expiresOn, isRenewal }: CredentialChanges, today: string) =>
  expiresOn !== undefined &&
  expiresOn !== old.expiresOn &&
  (isRenewal ?? looksLikeRenewal(old.expiresOn, expiresOn, today));

export const editCredential = (
  ctx: Context,
  owner: Owner,
  id: string,
  changes: CredentialChanges,
) =>
  changeWallet(ctx, owner.id, async (trx) => {
    const today = todayOf(ctx, owner);
    const old = await requireCredential(trx, owner.id, id);
    const isRenewal = renews(old, changes, today);
    const schema = (isRenewal ? renewalInputOn : credentialInputOn)(today, old);
    const row: CredentialRow = { ...old, ...parseInput(schema, { ...old, ...changes }) };
    if (changes.fileId) await requireOwnFile(trx, owner.id, changes.fileId);

    const courses = await coursesOf(trx, owner.id);
    if (row.expiresOn !== old.expiresOn) row.expirySavedOn = today;
    if (isRenewal) {
      if (old.earlierTerms.length >= LIMITS.earlierTerms) {
        throw limitReached(`A credential keeps ${LIMITS.earlierTerms} terms. Add it as a new one.`);
      }
      row.earlierTerms = [...old.earlierTerms, endTerm(old, row.issuedOn, courses, today)];
    } else if (
      row.expiresOn !== old.expiresOn &&
      row.expiresOn === old.earlierTerms.at(-1)?.expiresOn
    ) {
      // Putting the last date back undoes a renewal that was saved by mistake.
      row.earlierTerms = old.earlierTerms.slice(0, -1);
    }
    row.ceHoursLogged = hoursLogged(row, courses);
    await trx('credentials').where({ id }).update(stored(trx, row));
    return row;
  });

/** Its courses stay, since they may be wanted for another credential or an audit. */
export const deleteCredential = (ctx: Context, userId: string, id: string) =>
  changeWallet(ctx, userId, async (trx) => {
    await requireCredential(trx, userId, id);
    await trx('credentials').where({ id }).delete();
    await trx('courses')
      .where({ userId })
      .whereRaw('? = any(credential_ids)', [id])
      .update({ credentialIds: trx.raw('array_remove(credential_ids, ?)', [id]) });
  });

/** `today` is the date in the owner's time zone, whoever is looking. */
export const presentCredential = (row: CredentialRow, today: string): Credential => ({
  id: row.id,
  userId: row.userId,
  kind: row.kind,
  name: row.name,
  number: row.number,
  issuer: row.issuer,
  state: row.state,
  issuedOn: row.issuedOn,
  expiresOn: row.expiresOn,
  expirySavedOn: row.expirySavedOn,
  fileId: row.fileId,
  ceHoursRequired: row.ceHoursRequired,
  ceHoursLogged: row.ceHoursLogged,
  renewalUrl: row.renewalUrl,
  notes: row.notes,
  earlierTerms: row.earlierTerms,
  status: credentialStatus(row.expiresOn, today),
});
