import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import { LIMITS } from '@hjs/domain/limits';
import { FILE_TOO_LARGE } from '@hjs/domain/schemas/file';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../../http/api-error';

export interface Upload {
  name: string;
  content: Buffer;
}

const readForm = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: LIMITS.fileBytes, files: 1, parts: 10, fieldSize: 1024 },
  }).single('file'),
);

/** A sender that is answered early may never read the answer, so only a hopeless one is. */
const MOST_BYTES_WAITED_FOR = 5 * LIMITS.fileBytes;

const tooLarge = () => new ApiError(413, 'file_too_large', FILE_TOO_LARGE);
const malformed = () =>
  new ApiError(400, 'invalid_request', 'Send one file, in the multipart field "file".');

/** A sender that stalls gives up its turn. */
const LONGEST_SILENCE_MS = 30_000;

/** The most that the request can hold, as far as its headers tell. */
export function statedBytes(req: Request) {
  const bytes = Number(req.headers['content-length'] ?? LIMITS.fileBytes);
  if (bytes > MOST_BYTES_WAITED_FOR) throw tooLarge();
  return bytes;
}

/** The form is read into memory alone, so whatever goes wrong here is the sender's doing. */
export async function receiveUpload(req: Request, res: Response): Promise<Upload> {
  // A sender that left before its turn will raise no more events to wait for.
  if (req.destroyed) throw malformed();
  req.setTimeout(LONGEST_SILENCE_MS);
  try {
    await readForm(req, res);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge()
      : malformed();
  } finally {
    req.setTimeout(0);
  }
  if (!req.file) throw malformed();
  // React Native percent-encodes a file's name.
  return { name: unescape(req.file.originalname), content: req.file.buffer };
}
