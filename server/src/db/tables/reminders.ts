export interface SentReminderRow {
  credentialId: string;
  expiresOn: string;
  threshold: number;
  sentAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    sentReminders: SentReminderRow;
    reminderChecks: { id: string; userId: string; dueAt: Date };
  }
}
