import type { Credential } from '@hjs/domain/schemas/credential';

export interface CredentialRow extends Omit<Credential, 'status' | 'expirySavedAt'> {
  expirySavedAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    credentials: CredentialRow;
  }
}
