export interface IdempotencyKeyRow {
  userId: string;
  keyHash: string;
  requestHash: string;
  createdAt: Date;
  answer: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    /** The idempotency keys, under the name that released backups have for them. */
    receipts: IdempotencyKeyRow;
  }
}
