import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import { HOUR_MS } from '@hjs/domain/rules/calendar';
import { FILE_EXTENSIONS, inMegabytes, type FileType } from '@hjs/domain/schemas/file';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { withLock } from '../../db/locks';
import type { FileRow } from '../../db/tables/files';
import { ApiError } from '../../http/api-error';
import { cleanImage, readFileType } from './inspect-upload';
import type { Upload } from './receive-upload';

async function requireRoom(db: Db, ownerId: string, bytes: number) {
  const held = await db('files').where({ ownerId }).pluck('bytes');
  const total = held.reduce((sum, size) => sum + size, bytes);
  if (held.length < LIMITS.filesPerUser && total <= LIMITS.storedBytesPerUser) return;
  const most = `${LIMITS.filesPerUser} files and ${inMegabytes(LIMITS.storedBytesPerUser)}`;
  const message = `Your storage is full (${most}). Files that you remove free their space in a day.`;
  throw new ApiError(413, 'storage_full', message);
}

/** The bytes are durable before the row is, so a row never names a file that is not there. */
export async function storeFile(ctx: Context, ownerId: string, upload: Upload): Promise<FileRow> {
  const mime = await readFileType(upload.content);
  const content = mime === 'application/pdf' ? upload.content : await cleanImage(upload.content);
  await requireRoom(ctx.db, ownerId, content.length);

  const id = randomUUID();
  const file = {
    id,
    ownerId,
    path: id,
    name: safeFileName(upload.name, mime),
    mime,
    bytes: content.length,
    createdAt: ctx.clock.now(),
    seenAttachedAt: null,
  };
  // Until they have their row the bytes count as trash, so a crash here leaves nothing for good.
  const removeAt = new Date(file.createdAt.getTime() + HOUR_MS);
  await ctx.db('fileTrash').insert({ path: file.path, removeAt });
  await ctx.storage.put(file.path, content);
  await withLock(ctx.db, `files:${ownerId}`, async (trx) => {
    await requireRoom(trx, ownerId, file.bytes);
    await trx('fileTrash').where({ path: file.path }).delete();
    await trx('files').insert(file);
  });
  return file;
}

/** A name that is safe in a header and on any disk, and whose extension tells the true type. */
export function safeFileName(given: string, mime: FileType) {
  const words = given
    .normalize()
    .replace(/\.[a-z]\w{1,3}$/i, '')
    .replace(/[^\p{L}\p{M}\p{N}_.,()&'’‘–—+-]+/gu, ' ')
    .replace(/^[ .]+/, '');
  const kept = Array.from(words).slice(0, LIMITS.fileNameLength).join('').trimEnd();
  return `${kept || 'document'}.${FILE_EXTENSIONS[mime]}`;
}
