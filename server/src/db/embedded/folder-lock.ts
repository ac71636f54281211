import { readFile, rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { z } from 'zod';
import { processMark, processScope } from './process-identity';

const REFRESH_MS = 1000;
const RETRY_MS = 100;
/** How old a lock must be to be taken over, when its owner is known to be dead and when not. */
const STALE_MS = { deadOwner: 2000, unknownOwner: 20_000 };

const ownerSchema = z.object({ pid: z.number(), scope: z.string(), mark: z.string().optional() });
type Owner = z.infer<typeof ownerSchema>;

/**
 * Two engines on one folder silently lose rows. A long query can keep a live server from refreshing
 * its lock, so the owner's process is checked too. Resolves to the function that unlocks.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const ownerFile = `${folder}.owner`;
  const self: Owner = { pid: process.pid, scope: processScope(), mark: processMark(process.pid) };
  const giveUpAt = performance.now() + STALE_MS.unknownOwner + 3 * REFRESH_MS;

  while (performance.now() < giveUpAt) {
    const owner = await readOwner(ownerFile);
    const isVisible = owner?.scope === self.scope;
    if (isVisible && owner.mark !== undefined && processMark(owner.pid) === owner.mark) {
      throw inUse(folder, `process ${owner.pid}`);
    }
    const release = await tryLock(folder, isVisible ? STALE_MS.deadOwner : STALE_MS.unknownOwner);
    if (release) {
      await writeFile(ownerFile, JSON.stringify(self));
      if (owner) await confirmTakeover(folder, ownerFile);
      return async () => {
        await rm(ownerFile, { force: true });
        await release();
      };
    }
    await sleep(RETRY_MS);
  }
  throw inUse(folder, 'on another machine or in another container');
}

/** Two servers that find the same stale lock at one instant can both take it. The last name wins. */
async function confirmTakeover(folder: string, ownerFile: string): Promise<void> {
  await sleep(RETRY_MS);
  const owner = await readOwner(ownerFile);
  if (owner?.pid !== process.pid) throw inUse(folder, 'started at the same moment');
}

async function readOwner(file: string): Promise<Owner | undefined> {
  try {
    return ownerSchema.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch {
    // Missing, or cut short by a crash: the lock's age decides alone.
    return undefined;
  }
}

async function tryLock(folder: string, stale: number): Promise<(() => Promise<void>) | undefined> {
  try {
    return await lockfile.lock(folder, {
      stale,
      update: REFRESH_MS,
      realpath: false,
      onCompromised(cause) {
        throw new Error(`Lost the lock on ${folder}; stopping to protect the data.`, { cause });
      },
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ELOCKED') return undefined;
    throw error;
  }
}

function inUse(folder: string, where: string): Error {
  return new Error(
    `Another server (${where}) is already using ${folder}. Stop it or choose another DATA_DIR. ` +
      'To run several servers, give them one PostgreSQL database with DATABASE_URL.',
  );
}
