import type { Credential } from '@hjs/domain/schemas/credential';

export type CredentialRow = Omit<Credential, 'status'>;

declare module 'knex/types/tables' {
  interface Tables {
    credentials: CredentialRow;
  }
}
