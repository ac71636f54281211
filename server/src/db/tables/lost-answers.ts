export interface IdempotencyKeyRow {
  userId: string;
  keyHash: string;
  requestHash: string;
  createdAt: Date;
  answer: string | null;
}

/** Why a session was ended from elsewhere. Its device then clears the account's data. */
export type EndCause = 'account_gone' | 'signed_out';

declare module 'knex/types/tables' {
  interface Tables {
    receipts: IdempotencyKeyRow;
    orphanedSessions: { tokenHash: string; lastUsedAt: Date; cause: EndCause };
  }
}
