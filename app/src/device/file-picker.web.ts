import { pickDocument } from './pick-document';
import type { FileSource } from './picked-file';

/** A phone's browser offers the camera and the photos in its own chooser. */
export const FILE_SOURCES: readonly FileSource[] = ['document'];

export const pickFile = (_source: FileSource, pdfOnly: boolean) => pickDocument(pdfOnly);
