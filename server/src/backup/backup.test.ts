import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { expect, test, vi } from 'vitest';
import { emptyFileTrash } from '../features/files/clean-up';
import {
  contentsOf,
  embeddedSettings,
  schemaOf,
  scratchArchive,
  scratchServer,
} from '../testing/backups';
import { fillEveryTable, STORY } from '../testing/every-table';
import { pdfOf, uploaded } from '../testing/files';
import { runCli } from '../testing/server-process';
import { keysIn } from '../testing/storage-contract';
import { createWriteLoad, signInTo } from '../testing/write-load';
import { backUp } from './back-up';
import { restore } from './restore';

// Under `test:postgres` the usual installation is on PostgreSQL, so the first case is the move.
test.each(['embedded', 'usual'])(
  'a backup of the %s engine under load restores to what it held at one moment',
  async (engine) => {
    const env = engine === 'embedded' ? await embeddedSettings() : {};
    const source = await scratchServer({ now: STORY.begins, env });
    const inviteToken = await fillEveryTable(source);
    const recruiter = await source.recruiter();
    const load = createWriteLoad(recruiter, (await source.postJob(recruiter)).id);
    const writers = load.start({ url: source.url, dataDir: source.ctx.settings.dataDir });
    await expect.poll(load.count).toBeGreaterThan(30);

    // The backup is held up half way, and the server must go on taking writes.
    const { get } = source.ctx.storage;
    vi.spyOn(source.ctx.storage, 'get').mockImplementationOnce(async (key) => {
      await expect.poll(load.count).toBeGreaterThan(load.count() + 20);
      return get(key);
    });
    const [underLoad, atRest] = [await scratchArchive(), await scratchArchive()];
    const before = load.count();
    await backUp(source.ctx, underLoad);
    expect(await writers.stop()).toEqual([]);
    expect((await stat(underLoad)).mode & 0o777).toBe(0o600);

    const first = await scratchServer();
    await restore(first.ctx, underLoad, { resumeSharing: true });
    await load.verify(first.url, before);
    await expect(load.verify(first.url)).rejects.toThrow();
    const { rows: torn } = await first.ctx.db.raw(`select id from conversations
      where last_seq <> (select count(*) from messages where conversation_id = conversations.id)`);
    expect(torn).toEqual([]);

    // A server that was asked for a code before the restore must take up the backup's hash key.
    const second = await scratchServer();
    await second.anonymous.post('/auth/code', { email: STORY.invitee }).expect(200);
    const schema = await schemaOf(second.ctx);
    await expect.poll(() => source.ctx.db('openConversations')).toHaveLength(1);
    await backUp(source.ctx, atRest);
    await restore(second.ctx, atRest, { resumeSharing: true });
    expect(await contentsOf(second.ctx)).toEqual(await contentsOf(source.ctx));
    expect(await schemaOf(second.ctx)).toEqual(schema);
    const target = { url: second.url, dataDir: second.ctx.settings.dataDir };
    const invitee = await signInTo(target, STORY.invitee);
    await invitee.post(`/invites/${inviteToken}/accept`).expect(200);
  },
);

test('rows beyond one batch and a file deleted meanwhile are in the backup', async () => {
  const [source, target, path] = [
    await scratchServer(),
    await scratchServer(),
    await scratchArchive(),
  ];
  const { db, storage } = source.ctx;
  const user = await source.candidate();
  await Promise.all([uploaded(user, pdfOf(300)), uploaded(user, pdfOf(400))]);
  await db.raw(
    `insert into rate_counters select n::text, n, now() from generate_series(1, 1500) n`,
  );
  const before = await contentsOf(source.ctx);

  const { get } = storage;
  vi.spyOn(storage, 'get').mockImplementationOnce(async (key) => {
    await db('files').delete();
    await emptyFileTrash(source.ctx);
    return get(key);
  });
  expect(await backUp(source.ctx, path)).toMatchObject({ accounts: 1, files: 2 });
  await restore(target.ctx, path, { resumeSharing: true });
  expect(await contentsOf(target.ctx)).toEqual(before);

  await emptyFileTrash(source.ctx);
  expect(await keysIn(source.ctx.settings)).toEqual([]);
});

test('a backup that cannot finish says why and leaves the earlier one in place', async () => {
  const [server, path] = [await scratchServer(), await scratchArchive()];
  const { ctx } = server;
  const file = await uploaded(await server.candidate());
  await writeFile(path, 'earlier');

  const isLow = vi.spyOn(ctx.disk, 'isLow').mockReturnValueOnce(false).mockReturnValueOnce(true);
  await expect(backUp(ctx, path)).rejects.toThrow('not enough room');
  isLow.mockRestore();
  await expect(backUp(ctx, path, AbortSignal.abort(new Error('Stop')))).rejects.toThrow('Stop');
  await expect(backUp(ctx, dirname(path))).rejects.toThrow('is not a file');
  await expect(backUp(ctx, `${path}.d/a`)).rejects.toThrow('There is no folder');
  expect(await readdir(dirname(path))).toEqual(['backup.tar.gz']);
  expect(await ctx.db('pg_cursors').where({ isHoldable: true })).toEqual([]);

  await ctx.storage.delete(file.id);
  await expect(backUp(ctx, path)).rejects.toThrow(
    `lacks 1 of the uploaded files, such as ${file.id}`,
  );
  expect(await readFile(path, 'utf8')).toBe('earlier');
  const target = await scratchServer();
  expect(await restore(target.ctx, `${path}.incomplete`)).toMatchObject({ accounts: 1, files: 0 });
});

test('the schema has no sequence, whose position a backup would not keep', async () => {
  const { db } = (await scratchServer()).ctx;
  const { rows } = await db.raw(
    `select sequencename from pg_sequences where not starts_with(sequencename, 'knex_migrations')`,
  );
  expect(rows).toEqual([]);
});

test('the commands take relative paths and work with no server running', async () => {
  const cwd = dirname(await scratchArchive());
  const from = { cwd, env: await embeddedSettings() };
  const to = { cwd, env: await embeddedSettings() };
  await runCli(['add-recruiter', '--email', 'pat@example.com', '--name', 'Pat'], from);

  expect((await runCli(['backup', 'a.tar.gz'], from)).stdout).toMatch(/^Backed up 1 account, /);
  expect((await runCli(['restore', 'a.tar.gz'], to)).stdout).toMatch(/^Restored 1 account, /);
  expect(await runCli(['restore', 'a.tar.gz'], to)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: This installation already has accounts/),
  });
});
