import { createHash } from 'node:crypto';

/** A short stand-in for texts, to tell later whether they have changed. */
export function digest(...texts: string[]) {
  const hash = createHash('sha256');
  for (const text of texts) hash.update(text).update('\0');
  return hash.digest('base64url').slice(0, 12);
}
