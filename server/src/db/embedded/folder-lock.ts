import { readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { z } from 'zod';
import { RETRY_MS, SILENT_SERVER } from '../opener';
import { folderId, processMark, processScope } from './process-identity';

const REFRESH_MS = 1000;
/** How old a lock must be to be taken over, when its owner is known to be dead and when not. */
const STALE_MS = { deadOwner: 2000, unknownOwner: 20_000 };

const ELSEWHERE = 'on another machine or in another container';

const ownerSchema = z.object({
  pid: z.number(),
  scope: z.string(),
  mark: z.string().optional(),
  folderId: z.string().optional(),
  command: z.string().optional(),
});
type Owner = z.infer<typeof ownerSchema>;

/** A server of this machine has the folder, so a command can run there once it takes commands. */
export class HeldByServer extends Error {
  constructor(
    folder: string,
    readonly pid: number,
  ) {
    super(inUse(folder, `process ${pid}`));
  }
}

/** False for the dead, and for an owner whose files came here with a copy of its folder. */
const holdsFolder = (owner: Owner, self: Owner) =>
  owner.mark !== undefined &&
  processMark(owner.pid) === owner.mark &&
  (owner.folderId ?? self.folderId) === self.folderId;

/**
 * Two engines on one folder silently lose rows. A long query can keep a live server from refreshing
 * its lock, so the owner's process is checked too. Waits for a command, which ends, but not for a
 * server. Resolves to the function that unlocks.
 */
export async function lockFolder(folder: string, opener = SILENT_SERVER) {
  const ownerFile = `${folder}.owner`;
  const self: Owner = {
    pid: process.pid,
    scope: processScope(),
    mark: processMark(process.pid),
    folderId: folderId(dirname(folder)),
    command: opener.command,
  };
  const deadline = () => performance.now() + STALE_MS.unknownOwner + 3 * REFRESH_MS;

  for (let giveUpAt = deadline(); performance.now() < giveUpAt;) {
    const owner = await readOwner(ownerFile);
    const isVisible = owner?.scope === self.scope;
    const isHeld = isVisible && holdsFolder(owner, self);
    if (isHeld && !owner.command) {
      // A server of 0.1.0 names no folder, and takes no commands from later releases.
      if (!owner.folderId) throw new Error(inUse(folder, `process ${owner.pid}`));
      throw new HeldByServer(folder, owner.pid);
    }
    const stale = isVisible ? STALE_MS.deadOwner : STALE_MS.unknownOwner;
    const release = !isHeld && (await tryLock(folder, stale));
    if (release) {
      await writeFile(ownerFile, JSON.stringify(self));
      if (owner) await confirmTakeover(folder, ownerFile);
      return async () => {
        await rm(ownerFile, { force: true });
        await release();
      };
    }
    if (!owner || (isVisible && !isHeld)) await sleep(RETRY_MS);
    else if (!owner.command) await opener.waitFor(`the lock of a server ${ELSEWHERE} to end`);
    else {
      const where = isVisible ? `process ${owner.pid}` : ELSEWHERE;
      await opener.waitFor(`the "${owner.command}" command (${where}) to finish`);
      giveUpAt = deadline();
    }
  }
  throw new Error(inUse(folder, ELSEWHERE));
}

/** Two servers that find the same stale lock at one instant can both take it. The last name wins. */
async function confirmTakeover(folder: string, ownerFile: string): Promise<void> {
  await sleep(RETRY_MS);
  const owner = await readOwner(ownerFile);
  if (owner?.pid !== process.pid) throw new Error(inUse(folder, 'started at the same moment'));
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

function inUse(folder: string, where: string) {
  return (
    `Another server (${where}) is already using ${folder}. Stop it or choose another DATA_DIR. ` +
    'To run several servers, give them one PostgreSQL database with DATABASE_URL.'
  );
}
