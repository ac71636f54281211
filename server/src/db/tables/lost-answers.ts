export interface ReceiptRow {
  userId: string;
  keyHash: string;
  requestHash: string;
  createdAt: Date;
  answer: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    receipts: ReceiptRow;
    orphanedSessions: { tokenHash: string; lastUsedAt: Date };
  }
}
