import fs from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@hjs/domain/limits';
import { afterEach, expect, test, vi } from 'vitest';
import { migrations } from '../db/migrations/all';
import { contentsOf, schemaOf, scratchArchive, scratchServer } from '../testing/backups';
import { backupOf } from '../testing/releases';
import { keysIn } from '../testing/storage-contract';
import { readArchive, writeArchive } from './archive';
import { backUp } from './back-up';
import { restore } from './restore';

const FIRST_RELEASE = backupOf('0.1.0');

afterEach(() => vi.restoreAllMocks());

async function rewritten(change) {
  const path = await scratchArchive();
  await writeArchive(path, async (add) => {
    for await (const { name, content } of readArchive(FIRST_RELEASE)) {
      await add(name, change(name, content.toString()));
    }
  });
  return path;
}

/** Checks that each refusal leaves the installation exactly as it was. */
async function refusing() {
  const server = await scratchServer();
  const { ctx } = server;
  const state = async () => [
    await contentsOf(ctx),
    await schemaOf(ctx),
    await keysIn(ctx.settings),
  ];
  async function expectRefusal(path, message, options?) {
    const before = await state();
    await expect(restore(ctx, path, options)).rejects.toThrow(message);
    expect(await state()).toEqual(before);
  }
  return { server, ctx, expectRefusal };
}

test('a later release loads the old schema and then runs its new migrations on the rows', async () => {
  const { ctx } = await scratchServer();
  const sql = `alter table credentials rename number to digits;
    update credentials set digits = 'No. ' || digits`;
  await restore(ctx, FIRST_RELEASE, { migrations: [...migrations, { name: '999-later', sql }] });
  expect(await ctx.db('credentials').pluck('digits')).toContain('No. 00951234');

  const newer = await scratchArchive();
  await backUp(ctx, newer);
  const { expectRefusal } = await refusing();
  await expectRefusal(newer, 'made by a newer release');
  const laterFormat = await rewritten((_name, text) => text.replace('"format":1', '"format":99'));
  await expectRefusal(laterFormat, 'made by a newer release');
});

test('an archive that is cut off, damaged or no backup is refused and changes nothing', async () => {
  const { ctx, expectRefusal } = await refusing();
  const [whole, path] = [await readFile(FIRST_RELEASE), await scratchArchive()];
  const tar = gunzipSync(whole);
  const flipped = Buffer.from(whole);
  flipped[whole.length - 6] ^= 1;
  const broken = [
    ...[0, 5, 600, whole.length >> 1, whole.length - 9, whole.length - 1].map((length) =>
      whole.subarray(0, length),
    ),
    flipped,
    gzipSync(tar.subarray(0, tar.indexOf('summary.json'))),
    gzipSync('title,city\n'.repeat(200)),
    Buffer.from('title,city\n'),
  ];
  for (const bytes of broken) {
    await writeFile(path, bytes);
    await expectRefusal(path, /is cut off|is not a backup/);
  }
  await expectRefusal(`${path}.missing`, 'no such file');
  expect(await restore(ctx, FIRST_RELEASE)).toMatchObject({ files: 2 });
});

test('a restore that fails half way, or would destroy something, changes nothing', async () => {
  const { server, ctx, expectRefusal } = await refusing();
  const orphans = await rewritten((name, text) => (name.startsWith('tables/users/') ? '[]' : text));
  await expectRefusal(orphans, 'foreign key');
  const failing = [...migrations, { name: '999-later', sql: 'select 1 / 0' }];
  await expectRefusal(FIRST_RELEASE, 'division by zero', { migrations: failing });

  await ctx.db.raw(`create table notes as select 'mine' as text`);
  await expectRefusal(FIRST_RELEASE, 'holds table notes');
  await server.candidate();
  await expectRefusal(FIRST_RELEASE, 'already has accounts');

  const path = await scratchArchive();
  await backUp(ctx, path);
  expect(await restore((await scratchServer()).ctx, path)).toMatchObject({ leftOut: ['notes'] });
});

test('a nearly full disk refuses a restore, and still allows a backup that fits', async () => {
  const { server, ctx, expectRefusal } = await refusing();
  const isLow = vi.spyOn(ctx.disk, 'isLow').mockReturnValue(false);
  const { put } = ctx.storage;
  vi.spyOn(ctx.storage, 'put').mockImplementationOnce((key, bytes) => {
    isLow.mockReturnValueOnce(true);
    return put(key, bytes);
  });
  await expectRefusal(FIRST_RELEASE, 'not enough room');

  const statfs = vi.spyOn(fs, 'statfsSync');
  statfs.mockReturnValue({ bsize: 1, bavail: LIMITS.freeDiskBytes + 10 });
  await expectRefusal(FIRST_RELEASE, 'not enough room');

  await server.candidate();
  const path = await scratchArchive();
  await backUp(ctx, path);
  statfs.mockRestore();
  const target = await scratchServer();
  await restore(target.ctx, path, { resumeSharing: true });
  expect(await contentsOf(target.ctx)).toEqual(await contentsOf(ctx));
});
