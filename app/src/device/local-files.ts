import type { StoredFile } from '@hjs/domain/schemas/file';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileForm, PickedFile } from './picked-file';

const downloads = () => new Directory(Paths.cache, 'downloads');

export function toFileForm({ uri, name, mime }: PickedFile): Promise<FileForm> {
  const form = new FormData();
  // React Native streams a part of this shape from the disk. Android refuses one without a type.
  form.append('file', { uri, name, type: mime ?? 'application/octet-stream' } as unknown as Blob);
  return Promise.resolve({ form, bytes: new File(uri).size });
}

/** Deletes the app's own copy of a file. An original elsewhere on the phone is left alone. */
export function discardCopy(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

export function clearDownloads() {
  if (downloads().exists) downloads().delete();
}

const readBase64 = (content: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^.*?,/, ''));
    reader.onerror = () => reject(new Error('The download could not be read.'));
    reader.readAsDataURL(content);
  });

/** Gives a download a local address. The phone holds only the latest one. */
export async function keepDownload(content: Blob, { name }: StoredFile): Promise<string> {
  const base64 = await readBase64(content);
  clearDownloads();
  downloads().create();
  const file = new File(downloads(), name);
  file.create();
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

/** Lets the user preview it, print it, save it or open it in another app. */
export const openDownload = (uri: string, { name, mime }: StoredFile) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });
