import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { UserError } from '@/utils/user-error';

import { pickDocument } from './pick-document';
import type { FileSource, PickedFile } from './picked-file';

export const FILE_SOURCES: readonly FileSource[] = ['camera', 'library', 'document'];

/** Null when the user backs out. The system's photo picker needs no permission. */
export async function pickFile(source: FileSource, pdfOnly: boolean): Promise<PickedFile | null> {
  if (source === 'document') return pickDocument(pdfOnly);
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new UserError('Allow the camera in Settings, or choose a photo instead.');
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const photo = (await launch({ mediaTypes: 'images' })).assets?.[0];
  return photo ? { uri: photo.uri, name: 'Photo', mime: photo.mimeType, isPhoto: true } : null;
}
