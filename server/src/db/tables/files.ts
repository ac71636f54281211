import type { StoredFile } from '@hjs/domain/schemas/file';

export interface FileRow extends StoredFile {
  ownerId: string;
  /** The key in file storage. */
  path: string;
  createdAt: Date;
  /** When the clean-up last found something that refers to it. */
  seenAttachedAt: Date | null;
}

interface FileTrashRow {
  path: string;
  removeAt: Date;
}

declare module 'knex/types/tables' {
  interface Tables {
    files: FileRow;
    fileTrash: FileTrashRow;
  }
}
