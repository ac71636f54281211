import type { StoredFile } from '@hjs/domain/schemas/file';

export const presentFile = ({ id, name, mime, bytes }: StoredFile): StoredFile => ({
  id,
  name,
  mime,
  bytes,
});
