export interface PurgeRow {
  userId: string;
  mailLogEnd: number;
}

declare module 'knex/types/tables' {
  interface Tables {
    purges: PurgeRow;
    jobRemovals: { singleton: true; count: number };
  }
}
