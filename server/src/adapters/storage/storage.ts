import type { Readable } from 'node:stream';

/** Where uploaded bytes live. A key is made of letters, digits, `-` and `_`. */
export interface Storage {
  /** Once this resolves the bytes survive a crash; until then the key holds none of them. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when the key holds nothing. */
  get(key: string): Promise<Readable | null>;
  /** Also removes what an interrupted `put` left. A key that holds nothing is no error. */
  delete(key: string): Promise<void>;
}

export function requireStorageKey(key: string) {
  if (!/^[\w-]{1,128}$/.test(key)) throw new Error('This is not a storage key.');
  return key;
}
