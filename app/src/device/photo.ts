import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from './picked-file';

/** Small print stays legible, and the upload takes seconds on a poor connection. */
const LONGEST_SIDE = 2560;

/** A new JPEG of the same pixels: an iPhone's HEIC becomes readable, and its position is dropped. */
export async function reencodePhoto({ uri, name }: PickedFile): Promise<PickedFile> {
  const editor = ImageManipulator.manipulate(uri);
  let image = await editor.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > LONGEST_SIDE) {
      const original = image;
      image = await editor
        .resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
        .renderAsync();
      original.release();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri: saved.uri, name, mime: 'image/jpeg', isPhoto: false };
  } finally {
    image.release();
    editor.release();
  }
}
