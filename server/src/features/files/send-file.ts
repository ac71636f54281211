import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { Context } from '../../context';
import type { FileRow } from '../../db/tables/files';

/** Streams a file that the caller has already found the viewer may read. */
export async function sendFile(ctx: Context, res: Response, file: FileRow) {
  const content = await ctx.storage.get(file.path);
  if (!content) throw new Error(`File ${file.id} is missing from storage.`);
  // Express encodes the name. Inline lets a browser show the file, and still names it for saving.
  const disposition = res.attachment(file.name).get('Content-Disposition');
  res.set({
    'Content-Disposition': disposition?.replace(/^attachment/, 'inline'),
    'Content-Type': file.mime,
    'Content-Length': file.bytes,
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  try {
    await pipeline(content, res);
  } catch (error) {
    // A viewer who leaves before the end is no fault.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
