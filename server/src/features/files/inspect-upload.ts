import { LIMITS } from '@hjs/domain/limits';
import { FILE_TYPE_REFUSED, FILE_TYPES, type FileType } from '@hjs/domain/schemas/file';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { ApiError } from '../../http/api-error';

/** Enough to tell our three types from all others, and too little for an archive to unpack. */
const SIGNATURE_BYTES = 4100;

const damaged = () =>
  new ApiError(415, 'damaged_file', 'This image is damaged. Take or save it again.');

/** Some programs write blank lines before a PDF's header, and every reader of PDFs accepts them. */
const BLANKS_BEFORE_PDF = /^[\s\0]{0,1024}(?=%PDF-)/;

export async function readFileType(content: Buffer): Promise<FileType> {
  const start = BLANKS_BEFORE_PDF.exec(content.toString('latin1', 0, SIGNATURE_BYTES))?.[0].length;
  // The detector throws on some files that end early; they are of no type that we accept.
  const detected = await fileTypeFromBuffer(content.subarray(start, SIGNATURE_BYTES)).catch(
    () => null,
  );
  const mime = FILE_TYPES.find((type) => type === detected?.mime);
  if (!mime) throw new ApiError(415, 'unsupported_type', FILE_TYPE_REFUSED);
  return mime;
}

/** A large image takes hundreds of megabytes, and one of the four threads that all requests share. */
const oneImageAtATime = pLimit(1);

/** The same picture, upright, on white and with no metadata, which can hold the position of a home. */
export async function cleanImage(content: Buffer) {
  // Loaded here, since it is the slowest import of the server and few requests need it.
  const { default: sharp } = await import('sharp');
  // Its cache would keep decoded images that are never asked for again.
  sharp.cache(false);
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const { width, height, format } = await image.metadata().catch(() => Promise.reject(damaged()));
  if (width * height > LIMITS.imagePixels) {
    const most = `${LIMITS.imagePixels / 1e6} megapixels`;
    throw new ApiError(413, 'image_too_large', `This image is too large. Use at most ${most}.`);
  }
  const side = LIMITS.imageSidePixels;
  image.rotate().resize(side, side, { fit: 'inside', withoutEnlargement: true });
  image.flatten({ background: 'white' });
  if (format === 'jpeg') image.jpeg({ quality: 90 });
  return oneImageAtATime(() => image.toBuffer()).catch(() => Promise.reject(damaged()));
}
