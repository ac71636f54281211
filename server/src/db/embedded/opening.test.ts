import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { scratchDatabase } from '../../testing/scratch-database';
import { databaseFolder } from './engine';

const embedded = () => scratchDatabase({ clusterUrl: undefined });

test('a full disk is named as the reason, and the database opens once there is room', async () => {
  const { open } = await embedded();
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bsize: 4096, bavail: 10 });
  await expect(open()).rejects.toThrow('is full. Free some space');
  statfs.mockRestore();
  expect((await open()).embedded).toBe(true);
});

test('rows that a crashed backup had set aside are removed', async () => {
  const { open, dataDir } = await embedded();
  const { knex, close } = await open();
  await knex.raw('declare rows cursor with hold for select generate_series(1, 300000)');
  const setAside = join(databaseFolder(dataDir), 'base', 'pgsql_tmp');
  expect(fs.readdirSync(setAside)).not.toEqual([]);
  await close();

  fs.writeFileSync(join(setAside, 'pgsql_tmp1.0'), 'left by a crash');
  await open();
  expect(fs.existsSync(setAside)).toBe(false);
});
