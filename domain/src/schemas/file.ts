import { z } from 'zod';
import { LIMITS } from '../limits';
import { id } from './fields';

export const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type FileType = (typeof FILE_TYPES)[number];

export const FILE_EXTENSIONS: Record<FileType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export const inMegabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`;

export const FILE_TOO_LARGE = `This file is too large. Choose one of ${inMegabytes(LIMITS.fileBytes)} or less.`;
export const FILE_TYPE_REFUSED = 'This type of file is not accepted. Choose a PDF, JPEG or PNG.';

export const RESUME_NOT_PDF =
  'A resume must be a PDF. In Word, Pages or Google Docs, choose Save As, Export or Download, then PDF.';

export const storedFile = z.object({
  id,
  name: z.string(),
  mime: z.enum(FILE_TYPES),
  bytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFile>;
