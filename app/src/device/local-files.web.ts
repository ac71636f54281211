import type { StoredFile } from '@hjs/domain/schemas/file';

import type { FileForm, PickedFile } from './picked-file';

let latestDownload: string | undefined;

/** In a browser, a picked file's address is that of a blob. */
export async function toFileForm({ uri, name }: PickedFile): Promise<FileForm> {
  const content = await (await fetch(uri)).blob();
  const form = new FormData();
  form.append('file', content, name);
  return { form, bytes: content.size };
}

export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);

export function clearDownloads() {
  if (latestDownload) discardCopy(latestDownload);
}

export function keepDownload(content: Blob, _file: StoredFile): Promise<string> {
  clearDownloads();
  latestDownload = URL.createObjectURL(content);
  return Promise.resolve(latestDownload);
}

/** Saves it, since a browser would block a tab that opens this long after the tap. */
export function openDownload(uri: string, { name }: StoredFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}
