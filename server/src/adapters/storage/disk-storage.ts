import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { requireStorageKey, type Storage } from './storage';

const UNFINISHED = '.part';

/** Node has four threads for files and compression, and a write holds one until it is flushed. */
const WRITES_AT_ONCE = 2;

/** A new or renamed entry is durable only once its folder is. Windows cannot sync a folder. */
async function syncFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** One file per key in `folder`, readable by the server's account alone. */
export function createDiskStorage(folder: string): Storage {
  const pathOf = (key: string) => join(folder, requireStorageKey(key));
  const limit = pLimit(WRITES_AT_ONCE);

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(dirname(folder));
      await limit(() => writeFile(path + UNFINISHED, bytes, { mode: 0o600, flush: true }));
      await rename(path + UNFINISHED, path);
      await syncFolder(folder);
    },
    async get(key) {
      try {
        return (await open(pathOf(key), 'r')).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async delete(key) {
      await rm(pathOf(key) + UNFINISHED, { force: true });
      await rm(pathOf(key), { force: true });
    },
  };
}
