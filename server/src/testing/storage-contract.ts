import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@hjs/domain/limits';
import { expect, test } from 'vitest';
import type { Storage } from '../adapters/storage/storage';

/** The keys of the files that are stored in a data folder. */
export async function keysIn({ dataDir }: { dataDir: string }) {
  const folder = join(dataDir, 'files');
  return existsSync(folder) ? (await readdir(folder)).sort() : [];
}

export async function bytesIn(storage: Storage, key: string) {
  const content = await storage.get(key);
  return content && buffer(content);
}

/** What every storage must do. `emptyStorage` gives a new one for each test. */
export function testStorageContract(
  emptyStorage: () => Promise<{ storage: Storage; keys: () => Promise<string[]> }>,
) {
  test('gives back the bytes of an empty, a small and the largest file', async () => {
    const { storage } = await emptyStorage();
    for (const size of [0, 300, LIMITS.fileBytes]) {
      const bytes = randomBytes(size);
      await storage.put(`Size_-${size}`, bytes);
      expect((await bytesIn(storage, `Size_-${size}`))?.equals(bytes)).toBe(true);
    }
  });

  test('a key that is unknown or deleted holds nothing, and deleting it is no error', async () => {
    const { storage, keys } = await emptyStorage();
    expect(await keys()).toEqual([]);
    await storage.put('kept', Buffer.from('scan'));
    await storage.put('gone', Buffer.from('scan'));
    for (const key of ['gone', 'gone', 'unknown']) {
      await storage.delete(key);
      expect(await storage.get(key)).toBeNull();
    }
    expect(await keys()).toEqual(['kept']);
  });

  test('a key cannot name a path', async () => {
    const { storage } = await emptyStorage();
    for (const key of ['../outside', 'a/b', 'a?acl', '']) {
      await expect(storage.put(key, Buffer.from('x'))).rejects.toThrow('not a storage key');
      await expect(storage.get(key)).rejects.toThrow('not a storage key');
      await expect(storage.delete(key)).rejects.toThrow('not a storage key');
    }
  });
}
