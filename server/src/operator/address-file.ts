import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { folderId } from '../db/embedded/process-identity';
import type { Settings } from '../settings';

/** Whoever can read this file in the data folder may run operator commands. */
const addressFile = z.object({
  port: z.number(),
  key: z.string(),
  database: z.string(),
  folder: z.string().optional(),
});
export type OperatorAddress = Pick<z.infer<typeof addressFile>, 'port' | 'key'>;

const pathIn = ({ dataDir }: Settings) => join(dataDir, 'operator.json');

/** Hashed, because the URL holds a password. */
const databaseOf = ({ databaseUrl }: Settings) =>
  createHash('sha256')
    .update(databaseUrl ?? '')
    .digest('hex');

export async function writeAddress(settings: Settings, address: OperatorAddress) {
  const draft = `${pathIn(settings)}.${address.port}`;
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  await rm(draft, { force: true });
  const serves = { database: databaseOf(settings), folder: folderId(settings.dataDir) };
  await writeFile(draft, JSON.stringify({ ...address, ...serves }), { mode: 0o600, flush: true });
  await rename(draft, pathIn(settings));
}

/** Null when no server left one, or its server has another database, or the folder is a copy. */
export async function readAddress(settings: Settings): Promise<OperatorAddress | null> {
  let text;
  try {
    text = await readFile(pathIn(settings), 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
  const { database, folder, ...address } = addressFile.parse(JSON.parse(text));
  if (folder !== folderId(settings.dataDir)) return null;
  return settings.databaseUrl && database !== databaseOf(settings) ? null : address;
}

/** Servers on PostgreSQL may share a data folder, so one removes only the file that it wrote. */
export async function removeAddress(settings: Settings, { key }: OperatorAddress) {
  const current = await readAddress(settings);
  if (current?.key === key) await rm(pathIn(settings), { force: true });
}
