import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import {
  credentialInput,
  type Credential,
  type CredentialChanges,
  type CredentialInput,
} from '@hjs/domain/schemas/credential';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { UserRow } from '../../db/tables/accounts';
import type { CredentialRow } from '../../db/tables/credentials';
import { limitReached, parseInput } from '../../http/api-error';
import { todayOf } from '../../today';
import { requireOwnFile } from '../files/policy';
import { credentialsOf, requireCredential } from './policy';

type Owner = Pick<UserRow, 'id' | 'timeZone'>;

const NOT_STATED = { number: '', issuer: '', state: null, issuedOn: null, fileId: null };

/** One change to a wallet at a time, so the cap and the rule between the dates always hold. */
const changeWallet = <Result>(ctx: Context, userId: string, change: (trx: Db) => Promise<Result>) =>
  withLock(ctx.db, `credentials:${userId}`, change);

export const addCredential = (ctx: Context, owner: Owner, input: CredentialInput) =>
  changeWallet(ctx, owner.id, async (trx) => {
    const held = await credentialsOf(trx, owner.id).pluck('id');
    if (held.length >= LIMITS.credentialsPerUser) {
      throw limitReached(
        `You can keep ${LIMITS.credentialsPerUser} credentials. Delete one first.`,
      );
    }
    if (input.fileId) await requireOwnFile(trx, owner.id, input.fileId);
    const row: CredentialRow = {
      ...NOT_STATED,
      ...input,
      id: randomUUID(),
      userId: owner.id,
      expirySavedOn: todayOf(ctx, owner),
    };
    await trx('credentials').insert(row);
    return row;
  });

export const editCredential = (
  ctx: Context,
  owner: Owner,
  id: string,
  changes: CredentialChanges,
) =>
  changeWallet(ctx, owner.id, async (trx) => {
    const old = await requireCredential(trx, owner.id, id);
    const row: CredentialRow = { ...old, ...parseInput(credentialInput, { ...old, ...changes }) };
    if (row.expiresOn !== old.expiresOn) row.expirySavedOn = todayOf(ctx, owner);
    if (changes.fileId) await requireOwnFile(trx, owner.id, changes.fileId);
    await trx('credentials').where({ id }).update(row);
    return row;
  });

export const deleteCredential = (ctx: Context, userId: string, id: string) =>
  changeWallet(ctx, userId, async (trx) => {
    await requireCredential(trx, userId, id);
    await trx('credentials').where({ id }).delete();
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
  status: credentialStatus(row.expiresOn, today),
});
