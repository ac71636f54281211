import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { keysIn, testStorageContract } from '../../testing/storage-contract';
import { createDiskStorage } from './disk-storage';

async function freshStorage() {
  const parent = await mkdtemp(join(tmpdir(), 'storage-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  const folder = join(parent, 'files');
  const storage = createDiskStorage(folder);
  return { folder, storage, keys: () => keysIn({ dataDir: parent }) };
}

test('keeps bytes where only its own account can read them', async () => {
  const { folder, storage, keys } = await freshStorage();
  expect(await keys()).toEqual([]);
  await storage.put('one', Buffer.from('scan'));
  expect(await text((await storage.get('one'))!)).toBe('scan');
  expect(await keys()).toEqual(['one']);
  expect((await stat(folder)).mode & 0o777).toBe(0o700);
  expect((await stat(join(folder, 'one'))).mode & 0o777).toBe(0o600);
});

test('an interrupted write is never read, and goes with its key', async () => {
  const { folder, storage, keys } = await freshStorage();
  await storage.put('one', Buffer.from('scan'));
  await writeFile(join(folder, 'two.part'), 'sc');
  expect(await storage.get('two')).toBeNull();
  expect(await keys()).toEqual(['one', 'two.part']);
  for (const key of ['one', 'two', 'three']) await storage.delete(key);
  expect(await readdir(folder)).toEqual([]);
});

testStorageContract(freshStorage);
