export interface IdentityRow {
  issuer: string;
  subject: string;
  userId: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    identities: IdentityRow;
    usedNonces: { nonceHash: string; expiresAt: Date };
  }
}
