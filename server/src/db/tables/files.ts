export interface FileRow {
  id: string;
  ownerId: string;
  /** The key in file storage. */
  path: string;
  name: string;
  mime: string;
  bytes: number;
  createdAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    files: FileRow;
  }
}
