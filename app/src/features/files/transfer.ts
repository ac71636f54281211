import { filesApi } from '@hjs/domain/api/files';
import { LIMITS } from '@hjs/domain/limits';
import { FILE_TOO_LARGE, FILE_TYPE_REFUSED, RESUME_NOT_PDF } from '@hjs/domain/schemas/file';

import { call } from '@/api/client';
import { hasCode } from '@/api/errors';
import { discardCopy, keepDownload, toFileForm } from '@/device/local-files';
import { reencodePhoto } from '@/device/photo';
import type { PickedFile } from '@/device/picked-file';
import { UserError } from '@/utils/user-error';

interface UploadOptions {
  pdfOnly: boolean;
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

const refuseType = () => Promise.reject(new UserError(FILE_TYPE_REFUSED));

/** Sends a picked file, and leaves no copy of it on the phone. The server decides its type. */
export async function uploadFile(picked: PickedFile, { pdfOnly, ...options }: UploadOptions) {
  let file = picked;
  try {
    if (picked.isPhoto) file = await reencodePhoto(picked).catch(refuseType);
    const { form, bytes } = await toFileForm(file);
    if (bytes > LIMITS.fileBytes) throw new UserError(FILE_TOO_LARGE);
    const stored = await call(filesApi.upload, { body: form, ...options });
    if (pdfOnly && stored.mime !== 'application/pdf') throw new UserError(RESUME_NOT_PDF);
    return stored;
  } catch (error) {
    // The server's own refusal also offers the image types.
    throw pdfOnly && hasCode(error, 'unsupported_type') ? new UserError(RESUME_NOT_PDF) : error;
  } finally {
    discardCopy(picked.uri);
    discardCopy(file.uri);
  }
}

export async function downloadFile(id: string) {
  const file = await call(filesApi.describe, { params: { id } });
  const content = await call(filesApi.download, { params: { id } });
  return { file, uri: await keepDownload(content, file) };
}
