import type { StoredFile } from '@hjs/domain/schemas/file';
import type { Client } from './client';

/** A PDF by its signature, of exactly this size. */
export const pdfOf = (bytes = 200) => Buffer.from('%PDF-1.7\n'.padEnd(bytes, ' '));

export const upload = (user: Client, content: Buffer, filename = 'scan.pdf') =>
  user.post('/files').attach('file', content, { filename });

export const uploaded = async (user: Client, content = pdfOf(), filename?: string) =>
  (await upload(user, content, filename).expect(201)).body as StoredFile;
