import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@hjs/domain/limits';
import { expect, test } from 'vitest';
import type { Storage } from '../adapters/storage/storage';

export async function keysIn(storage: Storage) {
  const keys: string[] = [];
  for await (const key of storage.list()) keys.push(key);
  return keys.sort();
}

export async function bytesIn(storage: Storage, key: string) {
  const content = await storage.get(key);
  return content && buffer(content);
}

/** What every storage must do. `emptyStorage` gives a new one for each test. */
export function testStorageContract(emptyStorage: () => Promise<Storage>) {
  test('gives back the bytes of an empty, a small and the largest file', async () => {
    const storage = await emptyStorage();
    for (const size of [0, 300, LIMITS.fileBytes]) {
      const bytes = randomBytes(size);
      await storage.put(`Size_-${size}`, bytes);
      expect((await bytesIn(storage, `Size_-${size}`))?.equals(bytes)).toBe(true);
    }
  });

  test('a key that is unknown or deleted holds nothing, and deleting it is no error', async () => {
    const storage = await emptyStorage();
    expect(await keysIn(storage)).toEqual([]);
    await storage.put('kept', Buffer.from('scan'));
    await storage.put('gone', Buffer.from('scan'));
    for (const key of ['gone', 'gone', 'unknown']) {
      await storage.delete(key);
      expect(await storage.get(key)).toBeNull();
    }
    expect(await keysIn(storage)).toEqual(['kept']);
  });

  test('a key cannot name a path', async () => {
    const storage = await emptyStorage();
    for (const key of ['../outside', 'a/b', 'a?acl', '']) {
      await expect(storage.put(key, Buffer.from('x'))).rejects.toThrow('not a storage key');
      await expect(storage.get(key)).rejects.toThrow('not a storage key');
      await expect(storage.delete(key)).rejects.toThrow('not a storage key');
    }
  });
}
