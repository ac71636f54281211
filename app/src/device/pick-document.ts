import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './picked-file';

export async function pickDocument(pdfOnly: boolean): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: pdfOnly ? 'application/pdf' : ['application/pdf', 'image/*'],
    base64: false,
  });
  if (!assets?.[0]) return null;
  const { uri, name, mimeType: mime } = assets[0];
  return { uri, name, mime, isPhoto: /^image\/(jpeg|hei[cf]|webp|avif)$/.test(mime ?? '') };
}
