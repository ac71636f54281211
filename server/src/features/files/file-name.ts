import { LIMITS } from '@hjs/domain/limits';
import { FILE_EXTENSIONS, type FileType } from '@hjs/domain/schemas/file';

/** A name that is safe in a header and on any disk, and whose extension tells the true type. */
export function safeFileName(given: string, mime: FileType) {
  const words = given
    .replace(/\.[a-z]\w{1,3}$/i, '')
    .replace(/[^\p{L}\p{M}\p{N}_.,()&'+-]+/gu, ' ')
    .replace(/^[ .]+/, '');
  const kept = Array.from(words).slice(0, LIMITS.fileNameLength).join('').trimEnd();
  return `${kept || 'document'}.${FILE_EXTENSIONS[mime]}`;
}
