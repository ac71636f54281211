import { credentialStatus } from '@hjs/domain/rules/credential-status';
import type { Credential } from '@hjs/domain/schemas/credential';
import type { CredentialRow } from '../../db/tables/credentials';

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
