import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { pdfOf, upload, uploaded } from '../../testing/files';
import { keysIn } from '../../testing/storage-contract';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer({ now: '2027-03-01T18:00:00Z', env: { LOG_LEVEL: 'silent' } });
});
afterEach(() => server.stop());

async function storedAfter(ms) {
  server.clock.advance(ms);
  await server.runDueWork();
  return keysIn(server.ctx.settings);
}

test('a file that nothing refers to goes after a day, and attached ones stay', async () => {
  const user = await server.candidate();
  const [loose, resume, scan] = [await uploaded(user), await uploaded(user), await uploaded(user)];
  await user.patch('/profile', { resumeFileId: resume.id }).expect(200);
  const card = { kind: 'certification', name: 'BLS', expiresOn: '2030-01-31', fileId: scan.id };
  const { body: credential } = await user.post('/credentials', card).expect(201);

  expect(await storedAfter(23 * HOUR_MS)).toHaveLength(3);
  expect(await storedAfter(HOUR_MS)).toEqual([resume.id, scan.id].sort());
  await user.get(`/files/${loose.id}`).expect(404);

  await user.delete(`/credentials/${credential.id}`).expect(204);
  expect(await storedAfter(DAY_MS)).toEqual([resume.id]);
  await user.get(`/files/${resume.id}`).expect(200);
});

test('bytes that never got their row are removed', async () => {
  const user = await server.candidate();
  const { storage } = server.ctx;
  const { put } = storage;
  vi.spyOn(storage, 'put').mockImplementationOnce(async (key, bytes) => {
    await put(key, bytes);
    throw new Error('The process ends here.');
  });
  await upload(user, pdfOf()).expect(500);
  expect(await storedAfter(0)).toHaveLength(1);
  expect(await storedAfter(HOUR_MS)).toEqual([]);
  expect(await server.ctx.db('fileTrash')).toEqual([]);
});

test("the bytes go with their owner's row", async () => {
  const user = await server.candidate();
  await user.patch('/profile', { resumeFileId: (await uploaded(user)).id }).expect(200);
  await server.ctx.db('users').where({ id: user.id }).delete();
  expect(await storedAfter(0)).toEqual([]);
});
