import fs, { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@hjs/domain/limits';
import { afterEach, expect, test, vi } from 'vitest';
import { migrations } from '../db/migrations/all';
import { applicantsOf, applicationsOf, pdfNamed } from '../testing/applying';
import { contentsOf, schemaOf, scratchArchive, scratchServer } from '../testing/backups';
import { STORY } from '../testing/every-table';
import { keysIn } from '../testing/storage-contract';
import { readArchive, writeArchive } from './archive';
import { backUp } from './back-up';
import { restore } from './restore';

const fixture = (name) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
const FIRST_RELEASE = fixture('0.1.0.tar.gz');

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
  const state = async () => [await contentsOf(ctx), await schemaOf(ctx), await keysIn(ctx.storage)];
  async function expectRefusal(path, message, options?) {
    const before = await state();
    await expect(restore(ctx, path, options)).rejects.toThrow(message);
    expect(await state()).toEqual(before);
  }
  return { server, ctx, expectRefusal };
}

test.each(readdirSync(fixture('')))('the backup of %s restores and carries on', async (name) => {
  const server = await scratchServer();
  await server.runDueWork();
  await restore(server.ctx, fixture(name));
  const nurse = await server.signIn(STORY.nurse);
  const itemsOf = async (path) => (await nurse.get(path).expect(200)).body.items;

  const [{ id: licenseId }] = await itemsOf('/credentials');
  const { body: license } = await nurse.get(`/credentials/${licenseId}`).expect(200);
  expect(license).toMatchObject({ ...STORY.license, status: 'expiring' });
  await nurse.get(`/files/${license.fileId}`).expect(200, pdfNamed('license.pdf'));
  const [{ url }] = await itemsOf('/share-links');
  await server.anonymous.get(new URL(url).pathname).expect(200, /00951234/);
  const [application] = await applicationsOf(nurse);
  expect(application.status).toBe('interviewing');
  const recruiter = await server.signIn(STORY.recruiter);
  expect(await applicantsOf(recruiter, application.jobId)).toHaveLength(1);
  const [conversation] = await itemsOf('/conversations');
  const messages = await itemsOf(`/conversations/${conversation.id}/messages`);
  expect(messages).toMatchObject([{ text: STORY.message }]);
  for (const path of ['/experiences', '/saved-jobs', '/interviews/upcoming']) {
    expect(await itemsOf(path)).toHaveLength(1);
  }

  // What had been sent is not sent again, and what had not is sent once.
  const sentBy = async (moment) => {
    const earlier = server.pushes(STORY.phone).length;
    server.clock.set(moment);
    await server.runDueWork();
    await server.runDueWork();
    const pushes = server.pushes(STORY.phone).slice(earlier);
    return pushes.map(({ payload }) => `${payload.kind}: ${payload.title}: ${payload.body}`).sort();
  };
  const like = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));
  expect(await sentBy(STORY.ends)).toEqual(like(/^message/));
  expect(await server.ctx.db('users').whereNotNull('deletedAt')).toEqual([]);
  expect(await sentBy('2027-01-07T18:00:00Z')).toEqual(
    like(/^brief/, /^saved_search: 1 new job .*ICU Charge Nurse/),
  );
  const titles = (await itemsOf('/feed')).map(({ job }) => job.title);
  expect(titles.sort()).toEqual(['CVICU', STORY.unannouncedJob, 'ICU Float Nurse']);
  expect(await sentBy('2027-01-28T18:00:00Z')).toEqual(
    like(/^brief/, /^credential_expiry.*7 days/),
  );
});

test('a later release loads the old schema and then runs its new migrations on the rows', async () => {
  const { ctx } = await scratchServer();
  const sql = `alter table credentials rename number to digits;
    update credentials set digits = 'No. ' || digits`;
  await restore(ctx, FIRST_RELEASE, { migrations: [...migrations, { name: '999-later', sql }] });
  expect(await ctx.db('credentials').pluck('digits')).toEqual(['No. 00951234']);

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
  await restore(target.ctx, path);
  expect(await contentsOf(target.ctx)).toEqual(await contentsOf(ctx));
});
