import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from './picked-file';

/** Small print stays legible, and the upload takes seconds on a poor connection. */
const AS_JPEG = { format: SaveFormat.JPEG, longestSide: 2560 };

/**
 * As a JPEG, what is transparent would turn black, and a phone cannot paint behind it. So it goes as
 * a PNG, which the server puts on white, at a size where a photo fits the limit uncompressed.
 */
const AS_PNG = { format: SaveFormat.PNG, longestSide: 1800 };

const MAY_BE_TRANSPARENT = /^image\/(png|webp|avif|gif|tiff)$/;

/** A new image of the same pixels: an iPhone's HEIC becomes readable, and its position is dropped. */
export async function reencodePhoto({ uri, name, mime = '' }: PickedFile): Promise<PickedFile> {
  const { format, longestSide } = MAY_BE_TRANSPARENT.test(mime) ? AS_PNG : AS_JPEG;
  const editor = ImageManipulator.manipulate(uri);
  let image = await editor.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > longestSide) {
      const original = image;
      image = await editor
        .resize(width > height ? { width: longestSide } : { height: longestSide })
        .renderAsync();
      original.release();
    }
    const saved = await image.saveAsync({ format, compress: 0.85 });
    return { uri: saved.uri, name, mime: `image/${format}`, isPhoto: false };
  } finally {
    image.release();
    editor.release();
  }
}
