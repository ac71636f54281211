import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { AwsClient } from 'aws4fetch';
import { afterAll, expect, test } from 'vitest';
import { backUp } from '../../backup/back-up';
import { restore } from '../../backup/restore';
import { readSettings } from '../../settings';
import { contentsOf, scratchArchive, scratchServer } from '../../testing/backups';
import { pdfOf, uploaded } from '../../testing/files';
import { startSeaweed } from '../../testing/seaweed';
import { testStorageContract } from '../../testing/storage-contract';
import { via } from '../../testing/write-load';
import { createS3Storage } from './s3-storage';

const store = await startSeaweed();
afterAll(() => store.stop());

const storageFor = (env) => createS3Storage(readSettings(env).s3);

async function keysInBucket(env) {
  const { url, ...credentials } = readSettings(env).s3;
  const listing = await new AwsClient({ ...credentials, service: 's3' }).fetch(`${url}/`);
  expect(listing.status).toBe(200);
  return Array.from((await listing.text()).matchAll(/<Key>([^<]+)/g), ([, key]) => key).sort();
}

testStorageContract(async () => {
  const env = await store.createBucket();
  return { storage: storageFor(env), keys: () => keysInBucket(env) };
});

test('a wrong secret or bucket is an error, never a missing file', async () => {
  const env = await store.createBucket();
  const wrongSecret = storageFor({ ...env, S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(wrongSecret.get('one')).rejects.toThrow('403 SignatureDoesNotMatch');
  await expect(wrongSecret.put('one', Buffer.from('x'))).rejects.toThrow('403');
  const wrongBucket = storageFor({ ...env, S3_URL: `${env.S3_URL}-other` });
  await expect(wrongBucket.get('one')).rejects.toThrow('404 NoSuchBucket');
});

test('a server keeps uploads in the bucket, and a backup moves them in and out', async () => {
  const [onDisk, path] = [await scratchServer(), await scratchArchive()];
  const owner = await onDisk.candidate();
  const earlier = await uploaded(owner, pdfOf(300));
  await backUp(onDisk.ctx, path);

  const env = await store.createBucket();
  const server = await scratchServer({ env });
  await restore(server.ctx, path, { resumeSharing: true });
  const user = via(server.url, owner);
  const later = await uploaded(user, pdfOf(3_000_000));
  await user.get(`/files/${earlier.id}`).expect(200, pdfOf(300));
  expect((await user.get(`/files/${later.id}`)).body.equals(pdfOf(3_000_000))).toBe(true);
  expect(await keysInBucket(env)).toEqual([earlier.id, later.id].sort());
  expect(existsSync(join(server.ctx.settings.dataDir, 'files'))).toBe(false);
  expect((await fetch(`${env.S3_URL}/${later.id}`)).status).toBe(403);

  await backUp(server.ctx, path);
  const backOnDisk = await scratchServer();
  await restore(backOnDisk.ctx, path, { resumeSharing: true });
  expect(await contentsOf(backOnDisk.ctx)).toEqual(await contentsOf(server.ctx));

  server.clock.advance(3 * DAY_MS);
  await server.runDueWork();
  expect(await keysInBucket(env)).toEqual([]);
});
