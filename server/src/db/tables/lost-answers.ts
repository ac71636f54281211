export interface IdempotencyKeyRow {
  userId: string;
  keyHash: string;
  requestHash: string;
  createdAt: Date;
  answer: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    receipts: IdempotencyKeyRow;
    orphanedSessions: { tokenHash: string; lastUsedAt: Date };
  }
}
